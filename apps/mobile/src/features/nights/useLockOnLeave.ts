import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useIsLocked, useLockApp, useProfile } from '@/hooks';

/**
 * Once armed, locks the app as soon as this screen is left. Locking any earlier would cover the
 * screen, which pauses its playback.
 */
export function useLockOnLeave() {
  const [isArmed, setIsArmed] = useState(false);
  const navigation = useNavigation();
  const lockApp = useLockApp();
  const isLockEnabled = useProfile().profile?.lockEnabled ?? false;
  // However the app came to be locked, unlocking it once is enough.
  if (useIsLocked() && isArmed) setIsArmed(false);

  const handleLeave = useEffectEvent(() => {
    const isHelpNow = navigation.getState()?.routes.at(-1)?.name === 'HelpNow';
    lockApp(isHelpNow ? 'HelpNow' : undefined);
  });

  useEffect(() => {
    if (!isArmed) return undefined;
    // A half-finished back swipe would show the screen underneath.
    navigation.setOptions({ gestureEnabled: false });
    const unsubscribers = [
      navigation.addListener('beforeRemove', () => handleLeave()),
      navigation.addListener('blur', () => handleLeave()),
    ];
    return () => {
      navigation.setOptions({ gestureEnabled: true });
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  }, [isArmed, navigation]);

  return { isArmed, armLock: () => setIsArmed(isLockEnabled) };
}
