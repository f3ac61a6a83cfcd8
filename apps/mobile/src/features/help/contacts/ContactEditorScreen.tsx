import { MAX_LENGTH } from '@linden/shared';

import { AppButton, DeleteButton, Page, TextField } from '@/components/ui';
import type { ScreenProps } from '@/types/routes';

import { PhoneField } from '../phone/PhoneField';

import { useContactForm } from './useContactForm';

export function ContactEditorScreen({ route }: ScreenProps<'ContactEditor'>) {
  const isNew = route.params === undefined;
  const form = useContactForm(route.params?.contactId);

  return (
    <Page
      title={isNew ? 'Add a contact' : 'Edit contact'}
      subtitle="A friend, someone in your family, your doctor or a helpline."
      background="card"
      footer={<AppButton label="Save" onPress={form.saveContact} />}
    >
      {form.notices}
      <TextField
        label="Name"
        maxLength={MAX_LENGTH.label}
        autoCapitalize="words"
        autoCorrect={false}
        {...form.bindText('label')}
      />
      <PhoneField label="Phone number" {...form.bindText('phone')} />
      {!isNew && (
        <DeleteButton
          recordName="contact"
          message="This contact will no longer be in Help now, or in your safety plan."
          onDelete={form.deleteContact}
        />
      )}
    </Page>
  );
}
