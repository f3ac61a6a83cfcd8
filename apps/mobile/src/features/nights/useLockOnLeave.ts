import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useLockApp } from '@/hooks';

/**
 * While armed, locks the app as soon as this screen is left. Locking any earlier would cover the
 * screen, which pauses its playback.
 */
export function useLockOnLeave(isArmed: boolean, onLock: () => void): void {
  const navigation = useNavigation();
  const lockApp = useLockApp();

  const handleLeave = useEffectEvent(() => {
    const isHelpNow = navigation.getState()?.routes.at(-1)?.name === 'HelpNow';
    lockApp(isHelpNow ? 'HelpNow' : undefined);
    onLock();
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
}
