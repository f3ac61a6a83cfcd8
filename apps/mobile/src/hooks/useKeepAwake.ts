import { useEffect } from 'react';

import { useServices } from '@/store';

// KeepAwake is not reference-counted, and two mounted screens can overlap during a transition.
let activeRequestCount = 0;

export function useKeepAwake(isActive: boolean): void {
  const { keepAwake } = useServices();

  useEffect(() => {
    if (!isActive) return undefined;
    activeRequestCount += 1;
    keepAwake.setEnabled(true);
    return () => {
      activeRequestCount -= 1;
      keepAwake.setEnabled(activeRequestCount > 0);
    };
  }, [isActive, keepAwake]);
}
