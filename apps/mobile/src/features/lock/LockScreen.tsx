import { useFocusEffect } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { AppButton, EmptyView, Page } from '@/components/ui';
import { CalmNowButton } from '@/features/breathing';
import { useAsyncAction, useIsScreenVisible } from '@/hooks';
import { useServices, useTransientStore } from '@/store';

import { useIsDeviceSecure } from './useIsDeviceSecure';

const FAILURE_MESSAGE = 'Linden could not be unlocked. Please try again.';

/** Android's Back would otherwise reach the navigator hidden behind this screen. */
function exitOnHardwareBack() {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}

export function LockScreen() {
  const { deviceAuth } = useServices();
  const isDeviceSecure = useIsDeviceSecure();
  const isScreenVisible = useIsScreenVisible();
  const updateTransientState = useTransientStore((state) => state.update);

  // Only on request, because an automatic prompt would cover Calm now and Help now.
  const unlockApp = useAsyncAction(async () => {
    if (!(await deviceAuth.isDeviceSecure()) || (await deviceAuth.authenticate())) {
      updateTransientState({ isAuthenticated: true });
    }
  }, FAILURE_MESSAGE);

  // Without a passcode there is nothing to authenticate against. Unlocking closes any screen above.
  useEffect(() => {
    if (!isDeviceSecure && isScreenVisible) updateTransientState({ isAuthenticated: true });
  }, [isDeviceSecure, isScreenVisible, updateTransientState]);

  useFocusEffect(exitOnHardwareBack);

  return (
    <Page
      footer={
        <>
          <AppButton
            label="Unlock"
            icon="lock-open-outline"
            variant="secondary"
            onPress={unlockApp}
          />
          <CalmNowButton />
        </>
      }
    >
      <EmptyView
        sceneId="locked"
        title="Linden is locked"
        message="Open it the same way that you open your phone."
      />
    </Page>
  );
}
