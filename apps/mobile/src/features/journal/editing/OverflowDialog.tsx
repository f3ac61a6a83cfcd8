import { formatCount, MAX_LENGTH } from '@linden/shared';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '@/components/ui';
import { presentToast, useAsyncAction } from '@/hooks';

const OFFER_MESSAGE = `An entry holds ${formatCount(MAX_LENGTH.journalText)} characters. What you just added can start a new one.`;
const RETRY_MESSAGE = 'Your words are still here. Please try again.';

interface OverflowDialogProps {
  /** Input that was refused for exceeding the length limit. */
  refusedText: string | null;
  onContinue: (refusedText: string) => Promise<void>;
  onClose: () => void;
}

export function OverflowDialog({ refusedText, onContinue, onClose }: OverflowDialogProps) {
  // The dialog reopens after a failed write, because this text is not in the field.
  const [failedText, setFailedText] = useState<string | null>(null);
  const pendingText = refusedText ?? failedText;
  const isOpen = pendingText !== null;

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  const continueInNewEntry = useAsyncAction(async () => {
    if (pendingText === null) return;
    try {
      await onContinue(pendingText);
      presentToast('It is all saved. You are now in a new entry.');
    } catch {
      setFailedText(pendingText);
    }
  });

  function closeDialog() {
    onClose();
    setFailedText(null);
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={failedText === null ? 'That would not fit' : 'That could not be saved'}
      message={failedText === null ? OFFER_MESSAGE : RETRY_MESSAGE}
      confirmLabel="Go on in a new entry"
      cancelLabel="Leave those words out"
      onConfirm={continueInNewEntry}
      onClose={closeDialog}
    />
  );
}
