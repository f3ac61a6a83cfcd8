import { toLocalDate, type LocalDate } from '@linden/shared';
import { useEffect, useState } from 'react';

import { useAppStateListener } from './useAppStateListener';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the time with its local day and hour, kept current while the screen stays mounted. */
export function useCurrentHour(): { now: Date; today: LocalDate; hour: number } {
  const [now, setNow] = useState(() => new Date());

  useAppStateListener(() => setNow(new Date()));
  useEffect(() => {
    const interval = setInterval(() => setNow(new Date()), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return { now, today: toLocalDate(now), hour: now.getHours() };
}
