import { MAX_LENGTH } from '@linden/shared';
import { useState } from 'react';

import { AppButton, Page, Paragraphs, TextField } from '@/components/ui';
import { useReminders } from '@/features/reminders';
import { useAsyncAction } from '@/hooks';
import { useRecordStore, useServices } from '@/store';

const CONFIRMATION_WORD = 'ERASE';

const EXPLANATION = `This deletes everything in Linden: your journal, check-ins, contacts, safety plan, progress and reminders. It cannot be undone.

A backup or export that you saved somewhere else stays where it is.`;

function useEraseAllData() {
  const { files, notifications, settingsCache } = useServices();
  const eraseAll = useRecordStore((state) => state.eraseAll);
  const { renewReminders } = useReminders();

  // In sequence, so that nothing is still being cancelled when a failure renews the reminders.
  async function eraseExternalData() {
    await files.deleteSharedFiles();
    await settingsCache.clear();
    await notifications.dismissDisplayed();
    await notifications.cancelPending();
  }

  return useAsyncAction(async () => {
    try {
      await eraseAll(eraseExternalData);
    } catch (error) {
      await renewReminders();
      throw error;
    }
  }, 'Your data could not be erased. Please try again.');
}

export function EraseScreen() {
  const [confirmation, setConfirmation] = useState('');
  const [error, setError] = useState<string | null>(null);
  const eraseAllData = useEraseAllData();

  function confirmErase() {
    const isConfirmed = confirmation.trim() === CONFIRMATION_WORD;
    setError(isConfirmed ? null : `Please type ${CONFIRMATION_WORD} in capital letters.`);
    if (isConfirmed) eraseAllData();
  }

  return (
    <Page
      title="Erase all data"
      background="card"
      footer={<AppButton label="Erase everything" variant="destructive" onPress={confirmErase} />}
    >
      <Paragraphs template={EXPLANATION} />
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={confirmation}
        onChangeText={setConfirmation}
        maxLength={MAX_LENGTH.label}
        error={error}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Page>
  );
}
