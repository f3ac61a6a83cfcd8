import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AppButton, ConfirmDialog } from '@/components/ui';

export function DeleteEntryButton({ onDelete }: { onDelete: () => void }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openDialog() {
    Keyboard.dismiss();
    setIsDialogOpen(true);
  }

  return (
    <>
      <AppButton
        label="Delete entry"
        icon="trash-can-outline"
        variant="plain"
        onPress={openDialog}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Delete this entry?"
        message="It will be gone from this phone. This cannot be undone."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={onDelete}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
