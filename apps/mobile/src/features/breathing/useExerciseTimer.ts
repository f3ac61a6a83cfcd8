import { advanceTimer, pauseTimer, resumeTimer, startTimer } from '@linden/shared';
import { useEffect, useState } from 'react';

import { useAppStateListener, useIsScreenVisible } from '@/hooks';

// React Native provides this monotonic clock, but its type definitions omit it.
declare const performance: { now(): number };

const POLL_INTERVAL_MS = 50;

/** Starts on mount and changes once a second. Pauses when the screen is covered or backgrounded. */
export function useExerciseTimer(durationSec: number) {
  const [timer, setTimer] = useState(() => startTimer(durationSec, performance.now()));
  const isScreenVisible = useIsScreenVisible();
  const isRunning = timer.status === 'running';

  function pauseExercise() {
    setTimer(pauseTimer);
  }

  function resumeExercise() {
    const nowMs = performance.now();
    setTimer((current) => resumeTimer(current, nowMs));
  }

  if (isRunning && !isScreenVisible) pauseExercise();
  useAppStateListener((appState) => {
    if (appState !== 'active') pauseExercise();
  });

  useEffect(() => {
    if (!isRunning) return undefined;
    const interval = setInterval(() => {
      const nowMs = performance.now();
      setTimer((current) => advanceTimer(current, nowMs));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRunning]);

  return { timer, pauseExercise, resumeExercise };
}
