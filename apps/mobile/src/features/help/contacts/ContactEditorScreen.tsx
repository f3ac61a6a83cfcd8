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
      <TextField
        label="Name"
        value={form.label}
        onChangeText={form.setLabel}
        maxLength={MAX_LENGTH.label}
        error={form.errors.label}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PhoneField
        label="Phone number"
        value={form.phone}
        onChangeText={form.setPhone}
        error={form.errors.phone}
      />
      {!isNew && (
        <DeleteButton
          recordName="contact"
          message="The number will no longer be in Help now."
          onDelete={form.deleteContact}
        />
      )}
      {form.discardDialog}
    </Page>
  );
}
