import { toLocalDate, type LocalDate } from '@linden/shared';
import { useEffect, useState } from 'react';

import { useAppStateListener } from './useAppStateListener';

const MS_PER_MINUTE = 60_000;

/** Refreshing on the minute makes today change at midnight, before anything can be saved under it. */
function getMsUntilNextMinute(): number {
  return MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE);
}

/** Returns the time with its local day and hour, kept current while the screen stays mounted. */
export function useCurrentHour(): { now: Date; today: LocalDate; hour: number } {
  const [now, setNow] = useState(() => new Date());

  useAppStateListener(() => setNow(new Date()));
  useEffect(() => {
    let timeout = setTimeout(function refreshTime() {
      setNow(new Date());
      timeout = setTimeout(refreshTime, getMsUntilNextMinute());
    }, getMsUntilNextMinute());
    return () => clearTimeout(timeout);
  }, []);

  return { now, today: toLocalDate(now), hour: now.getHours() };
}
