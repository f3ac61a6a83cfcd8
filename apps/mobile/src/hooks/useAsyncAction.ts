import { useRef } from 'react';

import { presentToast, SAVE_FAILED_MESSAGE } from './toast';

/** Turns an async action into a press handler that ignores double taps and reports a rejection. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
  failureMessage = SAVE_FAILED_MESSAGE
): (...args: Args) => void {
  const isPending = useRef(false);

  return (...args) => {
    if (isPending.current) return;
    isPending.current = true;
    action(...args)
      .catch(() => presentToast(failureMessage))
      .finally(() => {
        isPending.current = false;
      });
  };
}
