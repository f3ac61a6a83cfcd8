import type { ProgressListener } from '@linden/shared';
import { useState } from 'react';

/** Limits an operation to this many renders. */
const STEP_COUNT = 50;

/** progress is a fraction from 0 to 1 while a tracked operation runs, and otherwise null. */
export function useProgress() {
  const [progress, setProgress] = useState<number | null>(null);

  async function trackProgress<Result>(
    runOperation: (onProgress: ProgressListener) => Promise<Result>
  ): Promise<Result> {
    setProgress(0);
    return runOperation((fraction) =>
      setProgress(Math.floor(fraction * STEP_COUNT) / STEP_COUNT)
    ).finally(() => setProgress(null));
  }

  return { progress, trackProgress };
}
