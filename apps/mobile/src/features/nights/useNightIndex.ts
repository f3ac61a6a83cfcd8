import { useRef, useState } from 'react';

import { useAppStateListener } from '@/hooks';

const MAX_PAUSE_MS = 3_600_000;

/** Increases on each return to the app after more than MAX_PAUSE_MS, which starts a new night. */
export function useNightIndex(): number {
  const [nightIndex, setNightIndex] = useState(0);
  const exitTimeMs = useRef<number>(null);

  useAppStateListener((appState) => {
    if (appState === 'background') exitTimeMs.current ??= Date.now();
    if (appState !== 'active' || exitTimeMs.current === null) return;
    if (Date.now() - exitTimeMs.current > MAX_PAUSE_MS) setNightIndex(nightIndex + 1);
    exitTimeMs.current = null;
  });

  return nightIndex;
}
