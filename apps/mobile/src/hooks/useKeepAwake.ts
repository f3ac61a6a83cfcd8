import { useEffect } from 'react';
import { create } from 'zustand';

import { useServices } from '@/store';

// KeepAwake is not reference-counted, and two mounted screens can overlap during a transition.
const useRequestCount = create(() => 0);

export function useKeepAwake(isActive: boolean): void {
  const { keepAwake } = useServices();

  useEffect(() => {
    if (!isActive) return undefined;
    useRequestCount.setState((count) => count + 1);
    keepAwake.setEnabled(true);
    return () => {
      useRequestCount.setState((count) => count - 1);
      keepAwake.setEnabled(useRequestCount.getState() > 0);
    };
  }, [isActive, keepAwake]);
}

/** True while a practice or a recording runs, or a note is shown to a doctor. */
export function useIsKeptAwake(): boolean {
  return useRequestCount((count) => count > 0);
}
