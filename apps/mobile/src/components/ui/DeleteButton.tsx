import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AppButton } from './AppButton';
import type { ButtonEmphasis } from './buttonColors';
import { ConfirmDialog } from './ConfirmDialog';

interface DeleteButtonProps {
  /** What the user calls the record, such as "entry". */
  recordName: string;
  message?: string;
  variant?: ButtonEmphasis;
  onDelete: () => void;
}

/** Calls onDelete after confirmation. */
export function DeleteButton({
  recordName,
  message = 'It will be gone from this phone. This cannot be undone.',
  variant = 'destructive',
  onDelete,
}: DeleteButtonProps) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openDialog() {
    Keyboard.dismiss();
    setIsDialogOpen(true);
  }

  return (
    <>
      <AppButton
        label={`Delete ${recordName}`}
        icon="trash-can-outline"
        variant={variant}
        onPress={openDialog}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={`Delete this ${recordName}?`}
        message={message}
        confirmLabel="Delete"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={onDelete}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
