import { useRef, type RefObject } from 'react';

import { presentToast, SAVE_FAILED_MESSAGE } from './toast';

async function runUnlessPending(pendingRef: RefObject<boolean>, action: () => Promise<void>) {
  if (pendingRef.current) return;
  pendingRef.current = true;
  try {
    await action();
  } finally {
    pendingRef.current = false;
  }
}

/**
 * Turns an async action into a press handler that ignores double taps and reports a rejection.
 * Actions that share sharedPendingRef, such as Save and Delete, never overlap.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
  failureMessage = SAVE_FAILED_MESSAGE,
  sharedPendingRef?: RefObject<boolean>
): (...args: Args) => void {
  const ownPendingRef = useRef(false);

  return (...args) => {
    runUnlessPending(sharedPendingRef ?? ownPendingRef, () => action(...args)).catch(() =>
      presentToast(failureMessage)
    );
  };
}
