import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { presentToast, usePreferences, useSharing } from '@/hooks';
import { useServices } from '@/store';

import { createBackupFile } from './createBackupFile';
import { useProgress } from './useProgress';

/** A backup counts only once the share sheet, or else the user, has confirmed that it was sent. */
export function useBackupSaving() {
  const navigation = useNavigation();
  const { repository } = useServices();
  const { updatePreferences } = usePreferences();
  const { shareFile } = useSharing();
  const { progress, trackProgress } = useProgress();
  const [status, setStatus] = useState<'unsent' | 'unconfirmed' | 'sent'>('unsent');
  const [damagedCount, setDamagedCount] = useState(0);

  async function prepareFile() {
    const result = await trackProgress((onProgress) => createBackupFile(repository, onProgress));
    setDamagedCount(result.damagedCount);
    if (!result.file) {
      presentToast('This is too much for one backup. Use Export journal to keep your entries.');
    }
    // The share sheet must not open over Help now.
    return navigation.isFocused() ? result.file : null;
  }

  function markSent() {
    setStatus('sent');
    // If this write fails, the next offer only comes sooner.
    void Promise.allSettled([updatePreferences({ backupPromptedAt: new Date().toISOString() })]);
  }

  async function shareBackup() {
    const outcome = await shareFile(prepareFile);
    if (outcome === 'shared') markSent();
    if (outcome === 'unknown') setStatus('unconfirmed');
  }

  return {
    status,
    progress,
    damagedCount,
    saveBackup: () => void shareBackup(),
    markSent,
    markUnsent: () => setStatus('unsent'),
  };
}
