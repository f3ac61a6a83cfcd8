import type { Value } from '@linden/shared';

import { ConfirmDialog } from '@/components/ui';
import { useAsyncAction } from '@/hooks';

import { useValueWriter } from './useValueWriter';

interface DeleteValueDialogProps {
  value: Value;
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteValueDialog({ value, isOpen, onClose }: DeleteValueDialogProps) {
  const { deleteValue } = useValueWriter();
  const handleConfirm = useAsyncAction(
    () => deleteValue(value),
    'That value could not be deleted. Please try again.'
  );

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={`Delete ${value.label}?`}
      message="Any actions under it will be deleted too. This cannot be undone."
      confirmLabel="Delete"
      cancelLabel="Keep it"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
