import type { DoctorSummary } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { useIsDeviceSecure } from '@/features/lock';
import { useLockApp, useProfile } from '@/hooks';
import { useTransientStore } from '@/store';

/**
 * With the lock on, handOver locks the app first and shows the summary above the lock screen, so
 * that no way out of it has to be intercepted.
 */
export function useHandOver() {
  const navigation = useNavigation();
  const lockApp = useLockApp();
  const updateTransientState = useTransientStore((state) => state.update);
  const { profile } = useProfile();
  const willLock = useIsDeviceSecure() && Boolean(profile?.lockEnabled);

  function handOver(summary: DoctorSummary) {
    if (willLock) {
      updateTransientState({ pendingHandOver: summary });
      lockApp();
    } else {
      navigation.navigate('DoctorHandOver', { summary });
    }
  }

  return { willLock, handOver };
}
