import { useCallback, useEffect, useState } from 'react';

import { useAppStateListener } from '@/hooks';
import { useServices } from '@/store';

/** Whether the phone has a passcode, checked again on each return to the app. */
export function useIsDeviceSecure(): boolean {
  const { deviceAuth } = useServices();
  const [isDeviceSecure, setIsDeviceSecure] = useState(true);

  const checkDevice = useCallback(() => {
    // After a failed check the last answer stands.
    void Promise.allSettled([deviceAuth.isDeviceSecure().then(setIsDeviceSecure)]);
  }, [deviceAuth]);

  useEffect(checkDevice, [checkDevice]);
  useAppStateListener((appState) => {
    if (appState === 'active') checkDevice();
  });

  return isDeviceSecure;
}
