import type { ExerciseTimer } from '@linden/shared';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useSessionRecorder } from '@/features/sessions';

/** Records the session whenever the timer stops running, including on unmount. */
export function useBreathingSession(timer: ExerciseTimer, stepId: string | null): void {
  const { addProgress } = useSessionRecorder({ kind: 'breathing', stepId });
  const isRunning = timer.status === 'running';
  const recordedSec = useRef(0);

  // Adds to the session, because a new day starts another one while the timer goes on.
  const recordProgress = useEffectEvent(() => {
    addProgress(timer.elapsedSec - recordedSec.current, timer.status === 'finished');
    recordedSec.current = timer.elapsedSec;
  });
  useEffect(() => (isRunning ? () => recordProgress() : undefined), [isRunning]);
}
