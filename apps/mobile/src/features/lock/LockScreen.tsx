import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { AppButton, EmptyView, Page } from '@/components/ui';
import { CalmNowButton } from '@/features/breathing';
import { useAsyncAction, usePendingShortcut } from '@/hooks';
import { useServices, useTransientStore } from '@/store';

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
  const updateTransientState = useTransientStore((state) => state.update);

  const unlockApp = useAsyncAction(async ({ mayPrompt }: { mayPrompt: boolean }) => {
    // Without a passcode there is nothing to authenticate against.
    const isSecure = await deviceAuth.isDeviceSecure();
    if (!isSecure || (mayPrompt && (await deviceAuth.authenticate()))) {
      updateTransientState({ isAuthenticated: true });
    }
  }, FAILURE_MESSAGE);

  // An automatic prompt would cover Calm now and Help now.
  const handleMount = useEffectEvent(() => unlockApp({ mayPrompt: false }));
  useEffect(() => handleMount(), []);
  useFocusEffect(exitOnHardwareBack);
  usePendingShortcut();

  return (
    <Page
      footer={
        <>
          <AppButton
            label="Unlock"
            icon="lock-open-outline"
            variant="secondary"
            onPress={() => unlockApp({ mayPrompt: true })}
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
