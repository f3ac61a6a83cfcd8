import { toLocalDate, type LocalDate } from '@linden/shared';
import { useEffect, useState } from 'react';

import { useAppStateListener } from './useAppStateListener';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the local day and hour, kept current while the screen stays mounted. */
export function useCurrentHour(): { today: LocalDate; hour: number } {
  const [now, setNow] = useState(() => new Date());

  useAppStateListener(() => setNow(new Date()));
  useEffect(() => {
    const interval = setInterval(() => setNow(new Date()), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return { today: toLocalDate(now), hour: now.getHours() };
}
