import { useEffect, useEffectEvent, useState } from 'react';

import { useSettings } from '@/hooks';

/** isTipShown is true on one visit only. */
export function useDictationTip() {
  const [{ hasSeenDictationTip }, updateSettings] = useSettings('rememberingSettings');
  const [isTipShown, setIsTipShown] = useState(!hasSeenDictationTip);
  // After a failed write the tip shows once more, which needs no message.
  const markSeen = useEffectEvent(() =>
    Promise.allSettled([updateSettings({ hasSeenDictationTip: true })])
  );

  useEffect(() => {
    if (isTipShown) void markSeen();
  }, [isTipShown]);

  return { isTipShown, hideTip: () => setIsTipShown(false) };
}
