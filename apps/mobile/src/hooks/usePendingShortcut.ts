import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { Shortcut } from '@/services/shortcuts/Shortcuts';
import { useServices, useTransientStore } from '@/store';

import { useAccessMode } from './useAccessMode';
import { useOpenHelpNow } from './useOpenHelpNow';

/**
 * Opens each shortcut, from the app's icon or from useLockApp, in the caller's navigator, unless
 * the lock screen covers that one.
 */
export function usePendingShortcut(): void {
  const { shortcuts } = useServices();
  const navigation = useNavigation();
  const openHelpNow = useOpenHelpNow();
  const isHidden = useAccessMode() === 'hidden';
  const pendingShortcut = useTransientStore((state) => state.pendingShortcut);
  const updateTransientState = useTransientStore((state) => state.update);

  const openShortcut = useEffectEvent((shortcut: Shortcut) => {
    updateTransientState({ pendingShortcut: null });
    if (shortcut === 'HelpNow') openHelpNow();
    else navigation.navigate(shortcut);
  });

  useEffect(
    () => (isHidden ? undefined : shortcuts.subscribe((shortcut) => openShortcut(shortcut))),
    [shortcuts, isHidden]
  );
  useEffect(() => {
    if (pendingShortcut && !isHidden) openShortcut(pendingShortcut);
  }, [pendingShortcut, isHidden]);
}
