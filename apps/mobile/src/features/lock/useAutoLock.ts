import { useEffect } from 'react';

import { useIsLocked, useLockApp, useProfile } from '@/hooks';
import type { LockState } from '@/services/files/FileService';
import { useServices } from '@/store';

import { subscribeToAppExit } from './subscribeToAppExit';

function useLockState(): LockState {
  const isLocked = useIsLocked();
  if (!useProfile().profile?.lockEnabled) return 'disabled';
  return isLocked ? 'locked' : 'unlocked';
}

export function useAutoLock(): void {
  const { files } = useServices();
  const lockState = useLockState();
  const lockApp = useLockApp();

  useEffect(() => files.setLockState(lockState), [files, lockState]);

  // Not while locked, because the system's passcode prompt also changes the app state.
  useEffect(
    () => (lockState === 'unlocked' ? subscribeToAppExit(lockApp) : undefined),
    [lockState, lockApp]
  );
}
