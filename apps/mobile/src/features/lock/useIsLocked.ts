import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { useAppStateListener, useProfile } from '@/hooks';
import { useTransientStore } from '@/store';

/** Returns whether the lock screen must show, and engages the lock when the app is backgrounded. */
export function useIsLocked(): boolean {
  const isLockEnabled = useProfile().profile?.lockEnabled ?? false;
  const isAuthenticated = useTransientStore((state) => state.isAuthenticated);
  const updateTransientState = useTransientStore((state) => state.update);

  // The system prompt also changes the app state, but before authentication succeeds.
  useAppStateListener((appState) => {
    if (appState !== 'background' || !isLockEnabled) return;
    Keyboard.dismiss();
    Toast.hide();
    updateTransientState({ isAuthenticated: false });
  });

  return isLockEnabled && !isAuthenticated;
}
