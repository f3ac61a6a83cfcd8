import { mergeBackup, type Backup } from '@linden/shared';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { presentToast, useAsyncAction, useIsScreenVisible } from '@/hooks';
import { listAllRecords } from '@/services/repository/listAllRecords';
import { useRecordStore, useServices } from '@/store';

import { useStackReset } from './useStackReset';

export function useRestore() {
  const { repository } = useServices();
  // Not useCommit, which would run the phrase check on every restored entry.
  const commit = useRecordStore((state) => state.commit);
  const resetStack = useStackReset();
  const [status, setStatus] = useState<'idle' | 'restoring' | 'restored'>('idle');

  // A restored profile removes Welcome from the stack, so this screen must stay to add Home.
  usePreventRemove(status === 'restoring', () => presentToast('Still restoring. One moment.'));

  const restoreBackup = useAsyncAction(async ({ records }: Backup) => {
    setStatus('restoring');
    try {
      await commit(
        async () =>
          (await mergeBackup(await listAllRecords(repository), records, new Date())).changes
      );
      setStatus('restored');
    } catch (error) {
      setStatus('idle');
      throw error;
    }
  }, 'That could not be restored. Nothing has been changed. Please try again.');

  // Waits while Help now or the lock screen covers this screen.
  const canFinish = useIsScreenVisible() && status === 'restored';
  const finishRestore = useEffectEvent(() => {
    presentToast('Your backup has been restored.');
    resetStack();
  });
  useEffect(() => {
    if (canFinish) finishRestore();
  }, [canFinish]);

  return { isRestoring: status !== 'idle', restoreBackup };
}
