import { useEffect, useEffectEvent, useState } from 'react';

import { Notice } from '@/components/ui';
import { useSettings } from '@/hooks';

const MESSAGE =
  "Sore hands? The microphone on your keyboard can type for you. It is your phone's own, with its own privacy settings.";

/** Shown on one visit only. */
export function DictationTip() {
  const [{ hasSeenDictationTip }, updateSettings] = useSettings('rememberingSettings');
  const [isFirstVisit] = useState(!hasSeenDictationTip);
  // After a failed write the tip shows once more, which needs no message.
  const markSeen = useEffectEvent(() =>
    Promise.allSettled([updateSettings({ hasSeenDictationTip: true })])
  );

  useEffect(() => {
    if (isFirstVisit) void markSeen();
  }, [isFirstVisit]);

  return isFirstVisit && <Notice icon="microphone-outline" tintName="sky" message={MESSAGE} />;
}
