import { useRecordStore, useTransientStore } from '@/store';

export function useIsLocked(): boolean {
  const isLockEnabled = useRecordStore(({ cache }) => cache.profile[0]?.lockEnabled ?? false);
  const isAuthenticated = useTransientStore((state) => state.isAuthenticated);
  return isLockEnabled && !isAuthenticated;
}
