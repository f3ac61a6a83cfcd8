import type { Preferences } from '../records';
import type { ExerciseTimer } from './exerciseTimer';

const PATTERN_TIMINGS = {
  '4-4': { inhaleSec: 4, exhaleSec: 4 },
  '4-6': { inhaleSec: 4, exhaleSec: 6 },
};

export interface BreathingPhase {
  name: 'inhale' | 'exhale' | 'rest';
  durationSec: number;
  /** Seconds since this phase began. */
  elapsedSec: number;
}

/** Seconds left over after the last whole cycle are rest, so no exercise ends on an inhale. */
export function getBreathingPhase(
  pattern: Preferences['breathingPattern'],
  timer: Pick<ExerciseTimer, 'durationSec' | 'elapsedSec'>
): BreathingPhase {
  const { inhaleSec, exhaleSec } = PATTERN_TIMINGS[pattern];
  const cycleSec = inhaleSec + exhaleSec;
  const restSec = timer.durationSec % cycleSec;
  const cycleOffsetSec = timer.elapsedSec % cycleSec;

  if (timer.elapsedSec >= timer.durationSec - restSec) {
    return { name: 'rest', durationSec: restSec, elapsedSec: cycleOffsetSec };
  }
  if (cycleOffsetSec < inhaleSec) {
    return { name: 'inhale', durationSec: inhaleSec, elapsedSec: cycleOffsetSec };
  }
  return { name: 'exhale', durationSec: exhaleSec, elapsedSec: cycleOffsetSec - inhaleSec };
}
