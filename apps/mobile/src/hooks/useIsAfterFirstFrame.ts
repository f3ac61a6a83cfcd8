import { useDeferredValue } from 'react';

/** False in the first render. The second has low priority, so that a tap can interrupt it. */
export function useIsAfterFirstFrame(): boolean {
  return useDeferredValue(true, false);
}
