import { SwitchRow } from '@/components/ui';
import { presentToast, useAsyncAction, useProfile } from '@/hooks';
import { useServices, useTransientStore } from '@/store';

import { useIsDeviceSecure } from './useIsDeviceSecure';

export function LockSwitchRow() {
  const { deviceAuth } = useServices();
  const { profile, updateProfile } = useProfile();
  const isDeviceSecure = useIsDeviceSecure();
  const updateTransientState = useTransientStore((state) => state.update);

  const setLockEnabled = useAsyncAction(async (lockEnabled: boolean) => {
    if (lockEnabled) {
      if (!(await deviceAuth.isDeviceSecure())) {
        presentToast("First set a passcode in your phone's Settings. Linden uses the same one.");
        return;
      }
      if (!(await deviceAuth.authenticate())) return;
      updateTransientState({ isAuthenticated: true });
    }
    await updateProfile({ lockEnabled });
  });

  return (
    <SwitchRow
      label="Lock Linden"
      description={
        isDeviceSecure
          ? 'With your face, fingerprint or passcode'
          : 'Needs a passcode on your phone'
      }
      icon="lock-outline"
      // The stored choice stays, so that the lock returns with the passcode.
      isOn={isDeviceSecure && (profile?.lockEnabled ?? false)}
      onChange={setLockEnabled}
    />
  );
}
