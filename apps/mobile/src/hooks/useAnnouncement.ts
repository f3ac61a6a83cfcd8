import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsScreenVisible } from './useIsScreenVisible';

/** Announces each new message to the screen reader. Live regions would cover Android only. */
export function useAnnouncement(message: string | null): void {
  const isScreenVisible = useIsScreenVisible();

  useEffect(() => {
    if (message !== null && isScreenVisible) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isScreenVisible]);
}
