import { MAX_LENGTH } from '@linden/shared';
import { useState } from 'react';

import { AppButton, ConfirmDialog, Page, TextField } from '@/components/ui';
import type { ScreenProps } from '@/types/routes';

import { PhoneField } from './PhoneField';
import { useContactForm } from './useContactForm';

export function ContactEditorScreen({ route }: ScreenProps<'ContactEditor'>) {
  const isNew = route.params === undefined;
  const form = useContactForm(route.params?.contactId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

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
        <AppButton
          label="Delete contact"
          icon="trash-can-outline"
          variant="destructive"
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirmingDelete}
        title="Delete this contact?"
        message="The number will no longer be in Help now."
        confirmLabel="Delete"
        isDestructive
        onConfirm={form.deleteContact}
        onClose={() => setIsConfirmingDelete(false)}
      />
      {form.discardDialog}
    </Page>
  );
}
