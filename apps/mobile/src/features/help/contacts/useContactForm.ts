import { createContactDeleteChanges, createContactSaveChanges, fieldSchemas } from '@linden/shared';

import { useForm } from '@/components/forms';
import { useRecords } from '@/hooks';

const SCHEMAS = { label: fieldSchemas.contactLabel, phone: fieldSchemas.phone };

/** contactId is undefined for a new contact. */
export function useContactForm(contactId: string | undefined) {
  const storedContact = useRecords('crisisContact').find((contact) => contact.id === contactId);
  const form = useForm({
    draftKey: { form: 'crisisContact', subject: contactId ?? '' },
    schemas: SCHEMAS,
    initialValues: { label: storedContact?.label ?? '', phone: storedContact?.phone ?? '' },
  });
  const id = contactId ?? form.newRecordId;

  const saveContact = () =>
    void form.save((fields, records) => {
      const updatedAt = new Date().toISOString();
      const createdAt = storedContact?.createdAt ?? updatedAt;
      return createContactSaveChanges(records, { ...fields, id, createdAt, updatedAt });
    });

  const deleteContact = () =>
    void form.remove((records) => createContactDeleteChanges(records, id));

  return { ...form, saveContact, deleteContact };
}
