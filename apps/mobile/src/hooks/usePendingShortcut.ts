import { useEffect, useEffectEvent } from 'react';

import type { Shortcut } from '@/services/shortcuts/Shortcuts';
import { useTransientStore } from '@/store';

import { useAccessMode } from './useAccessMode';
import { useOpenHelpNow } from './useOpenHelpNow';

/** Opens the pending shortcut in the caller's navigator, unless the lock screen covers that one. */
export function usePendingShortcut(): void {
  const openHelpNow = useOpenHelpNow();
  const isHidden = useAccessMode() === 'hidden';
  const pendingShortcut = useTransientStore((state) => state.pendingShortcut);
  const updateTransientState = useTransientStore((state) => state.update);

  const openShortcut = useEffectEvent((shortcut: Shortcut) => {
    updateTransientState({ pendingShortcut: null });
    if (shortcut === 'HelpNow') openHelpNow();
  });

  useEffect(() => {
    if (pendingShortcut && !isHidden) openShortcut(pendingShortcut);
  }, [pendingShortcut, isHidden]);
}
