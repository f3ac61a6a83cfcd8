import { formatCount, MAX_LENGTH } from '@linden/shared';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/ui';
import { presentToast, useAsyncAction } from '@/hooks';

import type { EditorStore } from './editorStore';

const OFFER_MESSAGE = `An entry holds ${formatCount(MAX_LENGTH.journalText)} characters. What you just added can start a new one.`;
const RETRY_MESSAGE = 'Your words are still here. Please try again.';

export function OverflowDialog({ store }: { store: EditorStore }) {
  const overflowText = useStore(store, (state) => state.overflowText);
  // The dialog reopens after a failed write, because this text is not in the field.
  const [failedText, setFailedText] = useState<string | null>(null);
  const pendingText = overflowText ?? failedText;
  const isOpen = pendingText !== null;

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  const continueInNewEntry = useAsyncAction(async () => {
    if (pendingText === null) return;
    try {
      await store.getState().continueInNewEntry(pendingText);
      presentToast('It is all saved. You are now in a new entry.');
    } catch {
      setFailedText(pendingText);
    }
  });

  function closeDialog() {
    store.getState().clearOverflow();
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
