import { countDaysBetween, getUpcomingDate, type UpcomingDate } from '@linden/shared';
import { useState } from 'react';

import { useCurrentHour, useRecords } from '@/hooks';

/** Keeps the occurrence that the screen opened with, so daysUntil is negative once it has passed. */
export function useUpcomingDate(importantDateId: string): UpcomingDate | undefined {
  const { today } = useCurrentHour();
  const [openedDate] = useState(today);
  const importantDate = useRecords('importantDate').find(({ id }) => id === importantDateId);
  if (!importantDate) return undefined;

  const upcomingDate = getUpcomingDate(importantDate, openedDate);
  return { ...upcomingDate, daysUntil: countDaysBetween(today, upcomingDate.occurrence) };
}
