import {
  getFieldError,
  type CrisisContact,
  type RecordChange,
  type SafetyPlanItem,
} from '@linden/shared';
import { useState } from 'react';

import { useRecordForm } from '@/components/ui';
import { useRecords } from '@/hooks';

/** Keeps the safety plan's copies of a contact in step, so that it never dials an old number. */
function createPlanChanges(
  planItems: SafetyPlanItem[],
  previous: CrisisContact,
  { label, phone, updatedAt }: CrisisContact
): RecordChange[] {
  return planItems
    .filter((item) => item.text === previous.label && item.phone === previous.phone)
    .map((item) => ({
      operation: 'save',
      type: 'safetyPlanItem',
      record: { ...item, text: label, phone, updatedAt },
    }));
}

export function useContactForm(contactId: string | undefined) {
  const storedContact = useRecords('crisisContact').find((contact) => contact.id === contactId);
  const [label, setLabel] = useState(storedContact?.label ?? '');
  const [phone, setPhone] = useState(storedContact?.phone ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { id, saveRecord, deleteRecord, discardDialog } = useRecordForm(
    'crisisContact',
    contactId,
    label !== (storedContact?.label ?? '') || phone !== (storedContact?.phone ?? '')
  );
  const errors = {
    label: getFieldError('contactLabel', label),
    phone: getFieldError('phone', phone),
  };

  function saveContact() {
    setIsSubmitted(true);
    if (errors.label !== null || errors.phone !== null) return;

    const updatedAt = new Date().toISOString();
    const record = {
      id,
      label,
      phone,
      createdAt: storedContact?.createdAt ?? updatedAt,
      updatedAt,
    };
    saveRecord(({ safetyPlanItem }) => [
      { operation: 'save', type: 'crisisContact', record },
      ...(storedContact ? createPlanChanges(safetyPlanItem, storedContact, record) : []),
    ]);
  }

  return {
    label,
    setLabel,
    phone,
    setPhone,
    errors: isSubmitted ? errors : { label: null, phone: null },
    saveContact,
    deleteContact: deleteRecord,
    discardDialog,
  };
}
