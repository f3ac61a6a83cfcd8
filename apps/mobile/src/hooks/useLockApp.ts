import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import type { Shortcut } from '@/services/shortcuts/Shortcuts';
import { useRecordStore, useTransientStore } from '@/store';

import { dismissAllToasts } from './toast';

/**
 * Returns a function that locks the app at once, and opens shortcut above the lock screen.
 * It does nothing while the lock is off.
 */
export function useLockApp(): (shortcut?: Shortcut) => void {
  const isLockEnabled = useRecordStore(({ cache }) => cache.profile[0]?.lockEnabled ?? false);
  const hasCountry = useRecordStore(({ cache }) => Boolean(cache.preferences[0]?.helplineCountry));
  const updateTransientState = useTransientStore((state) => state.update);

  return useCallback(
    (shortcut) => {
      if (!isLockEnabled) return;
      Keyboard.dismiss();
      dismissAllToasts();
      if (hasCountry) updateTransientState({ restrictedCountryCode: null });
      updateTransientState({ isAuthenticated: false, pendingShortcut: shortcut ?? null });
    },
    [hasCountry, isLockEnabled, updateTransientState]
  );
}
