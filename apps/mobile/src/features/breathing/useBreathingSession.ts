import type { ExerciseTimer } from '@linden/shared';
import { useEffect, useEffectEvent } from 'react';

import { useSessionRecorder } from '@/features/sessions';

/** Records the session whenever the timer stops running, including on unmount. */
export function useBreathingSession(timer: ExerciseTimer, stepId: string | null): void {
  const { updateSession } = useSessionRecorder({ kind: 'breathing', stepId });
  const isRunning = timer.status === 'running';

  const recordProgress = useEffectEvent(() =>
    updateSession({ durationSec: timer.elapsedSec, completed: timer.status === 'finished' })
  );
  useEffect(() => (isRunning ? () => recordProgress() : undefined), [isRunning]);
}
