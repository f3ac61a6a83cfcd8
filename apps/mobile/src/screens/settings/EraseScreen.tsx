import { MAX_LENGTH } from '@linden/shared';
import { useState } from 'react';

import { AppButton, Page, Paragraphs, TextField } from '@/components/ui';
import { useAsyncAction } from '@/hooks';
import { useRecordStore, useServices } from '@/store';

const CONFIRMATION_WORD = 'ERASE';

const EXPLANATION = `This deletes everything in Linden: your journal, check-ins, contacts, safety plan, progress and reminders. It cannot be undone.

A backup or export that you saved somewhere else stays where it is.`;

function useEraseAllData() {
  const { files, notifications, settingsCache } = useServices();
  const eraseAll = useRecordStore((state) => state.eraseAll);

  const eraseExternalData = () =>
    Promise.all([
      notifications.cancelPending(),
      notifications.dismissDisplayed(),
      files.deleteSharedFiles(),
      settingsCache.clear(),
    ]);

  return useAsyncAction(
    () => eraseAll(eraseExternalData),
    'Your data could not be erased. Please try again.'
  );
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
