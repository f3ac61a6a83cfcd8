import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { useAppStateListener, useProfile } from '@/hooks';
import { useTransientStore } from '@/store';

export function useLockOnBackground(): void {
  const isLockEnabled = useProfile().profile?.lockEnabled ?? false;
  const updateTransientState = useTransientStore((state) => state.update);

  // The system prompt also changes the app state, but before authentication succeeds.
  useAppStateListener((appState) => {
    if (appState !== 'background' || !isLockEnabled) return;
    Keyboard.dismiss();
    Toast.hide();
    updateTransientState({ isAuthenticated: false });
  });
}
