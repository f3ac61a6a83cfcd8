import { useCallback, useEffect } from 'react';

import { useAppStateListener, useIsScreenVisible } from '@/hooks';

/** Calls autosave on an interval, and whenever the screen is covered, unmounted or inactive. */
export function useAutosave(autosave: () => Promise<void>, intervalMs: number): void {
  const isScreenVisible = useIsScreenVisible();
  // The form's state reports a failure, and the next interval retries.
  const startAutosave = useCallback(() => void Promise.allSettled([autosave()]), [autosave]);

  useEffect(() => {
    const interval = setInterval(startAutosave, intervalMs);
    return () => {
      clearInterval(interval);
      startAutosave();
    };
  }, [startAutosave, intervalMs]);

  useEffect(() => {
    if (!isScreenVisible) startAutosave();
  }, [startAutosave, isScreenVisible]);

  useAppStateListener((appState) => {
    if (appState !== 'active') startAutosave();
  });
}
