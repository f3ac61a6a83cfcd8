/** Counts whole active seconds. Every nowMs must come from the same monotonic clock. */
export interface ExerciseTimer {
  status: 'running' | 'paused' | 'finished';
  durationSec: number;
  elapsedSec: number;
  /** The clock reading that corresponds to an elapsedSec of 0. Resuming moves it forward. */
  originMs: number;
}

export function startTimer(durationSec: number, nowMs: number): ExerciseTimer {
  return { status: 'running', durationSec, elapsedSec: 0, originMs: nowMs };
}

/** Returns the same object until another whole second has elapsed. */
export function advanceTimer(timer: ExerciseTimer, nowMs: number): ExerciseTimer {
  if (timer.status !== 'running') return timer;

  const elapsedSec = Math.min(Math.floor((nowMs - timer.originMs) / 1000), timer.durationSec);
  if (elapsedSec <= timer.elapsedSec) return timer;
  return { ...timer, elapsedSec, status: elapsedSec < timer.durationSec ? 'running' : 'finished' };
}

export function pauseTimer(timer: ExerciseTimer): ExerciseTimer {
  return timer.status === 'running' ? { ...timer, status: 'paused' } : timer;
}

export function resumeTimer(timer: ExerciseTimer, nowMs: number): ExerciseTimer {
  if (timer.status !== 'paused') return timer;
  return { ...timer, status: 'running', originMs: nowMs - timer.elapsedSec * 1000 };
}
