import { createExerciseSession, type ExerciseTimer } from '@linden/shared';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { presentSessionRetry, useAccessMode, useCommit } from '@/hooks';

/** Keeps one ExerciseSession up to date: on each pause, on finishing and on unmount. */
export function useSessionCheckpoints(timer: ExerciseTimer, stepId: string | null): void {
  const commit = useCommit();
  const isRestricted = useAccessMode() === 'restricted';
  const [session] = useState(() => createExerciseSession({ kind: 'breathing', stepId }));
  const savedDurationSec = useRef(-1);

  async function saveSession() {
    // The comparison also stops a late retry from overwriting a newer checkpoint.
    if (isRestricted || timer.elapsedSec <= savedDurationSec.current) return;

    const record = {
      ...session,
      durationSec: timer.elapsedSec,
      completed: timer.status === 'finished',
      updatedAt: new Date().toISOString(),
    };
    try {
      await commit([{ operation: 'save', type: 'exerciseSession', record }]);
      savedDurationSec.current = record.durationSec;
    } catch {
      presentSessionRetry(() => void saveSession());
    }
  }

  const saveCheckpoint = useEffectEvent(() => void saveSession());
  useEffect(() => {
    if (timer.status !== 'running') saveCheckpoint();
  }, [timer.status]);
  useEffect(() => () => saveCheckpoint(), []);
}
