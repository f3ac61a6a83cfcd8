import { MIN_TEXT_SCALE, type Backup } from '@linden/shared';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { presentToast, useAsyncAction, useIsScreenVisible, useProfile } from '@/hooks';
import { useRecordStore } from '@/store';
import { useAppTheme } from '@/theme';

import { useProgress } from './useProgress';
import { useStackReset } from './useStackReset';

/** A restore without conflicts closes the screen. After one with conflicts, closeRestore does. */
export function useRestore() {
  const restore = useRecordStore((state) => state.restore);
  const { profile } = useProfile();
  const { textScale } = useAppTheme();
  const resetStack = useStackReset();
  const { progress, trackProgress } = useProgress();
  const [outcome, setOutcome] = useState<{ conflictCount: number } | null>(null);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const conflictCount = outcome?.conflictCount ?? 0;
  const isFinished =
    progress === null && outcome !== null && (conflictCount === 0 || isAcknowledged);
  const closeRestore = () => setIsAcknowledged(true);

  // A restored profile removes Welcome from the stack, so this screen must stay to add Home.
  usePreventRemove(progress !== null || (outcome !== null && !isFinished), () => {
    if (outcome) closeRestore();
    else presentToast('Still restoring. One moment.');
  });

  /** Until Begin, a text size chosen on Welcome is in no record, so the merge cannot keep it. */
  function keepWelcomeTextScale(records: Backup['records']) {
    if (profile?.onboardingDone || textScale === MIN_TEXT_SCALE) return records;
    return { ...records, profile: records.profile.map((record) => ({ ...record, textScale })) };
  }

  const restoreBackup = useAsyncAction(
    ({ records }: Backup) =>
      trackProgress(async (onProgress) =>
        setOutcome(await restore(keepWelcomeTextScale(records), onProgress))
      ),
    'That could not be restored. Nothing has been changed. Please try again.'
  );

  // Waits while Help now or the lock screen covers this screen.
  const canClose = useIsScreenVisible() && isFinished;
  const finishRestore = useEffectEvent(() => {
    if (conflictCount === 0) presentToast('Your backup has been restored.');
    resetStack();
  });
  useEffect(() => {
    if (canClose) finishRestore();
  }, [canClose]);

  return { progress: outcome ? 1 : progress, conflictCount, restoreBackup, closeRestore };
}
