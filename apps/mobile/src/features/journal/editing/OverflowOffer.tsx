import { formatCount, MAX_LENGTH, splitOverflow } from '@linden/shared';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { AppButton, ConfirmDialog, FieldError } from '@/components/ui';
import { presentToast, useAsyncAction } from '@/hooks';

import type { Refusal } from './useRefusedInput';

const OFFER_MESSAGE = `An entry holds ${formatCount(MAX_LENGTH.journalText)} characters. What you just added can start a new one.`;
const RETRY_MESSAGE = 'Your words are still here. Please try again.';
const CONTINUE_LABEL = 'Go on in a new entry';
const MAX_QUOTED_LENGTH = 30;

interface OverflowOfferProps {
  acceptedText: string;
  refusal: Refusal | null;
  onContinue: (refusedText: string) => Promise<void>;
  onClose: () => void;
}

/**
 * Offers a new entry for refused input. Within a word the offer is inline, because a dialog would
 * dismiss the keyboard before the word's remaining letters.
 */
export function OverflowOffer({ acceptedText, refusal, onContinue, onClose }: OverflowOfferProps) {
  // The dialog reopens after a failed write, because this text is not in the field.
  const [failedText, setFailedText] = useState<string | null>(null);
  const pendingText = refusal?.text ?? failedText;
  const isOpen = pendingText !== null && !refusal?.isMidWord;

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  const continueInNewEntry = useAsyncAction(async () => {
    if (pendingText === null) return;
    try {
      await onContinue(pendingText);
      presentToast('It is all saved. You are now in a new entry.');
    } catch {
      onClose();
      setFailedText(pendingText);
    }
  });

  function closeDialog() {
    onClose();
    setFailedText(null);
  }

  if (refusal?.isMidWord) {
    const word = splitOverflow(acceptedText, refusal.text).movedText.slice(-MAX_QUOTED_LENGTH);
    return (
      <FieldError message={`This entry is too full for "${word.toWellFormed()}".`}>
        <AppButton label={CONTINUE_LABEL} variant="secondary" onPress={continueInNewEntry} />
      </FieldError>
    );
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={failedText === null ? 'That would not fit' : 'That could not be saved'}
      message={failedText === null ? OFFER_MESSAGE : RETRY_MESSAGE}
      confirmLabel={CONTINUE_LABEL}
      cancelLabel="Leave those words out"
      onConfirm={continueInNewEntry}
      onClose={closeDialog}
    />
  );
}
