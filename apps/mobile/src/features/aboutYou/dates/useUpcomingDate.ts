import { getUpcomingDate, toLocalDate, type UpcomingDate } from '@linden/shared';
import { useState } from 'react';

import { useRecords } from '@/hooks';

/** Reads the clock once, so that a page left open past midnight keeps its occurrence. */
export function useUpcomingDate(importantDateId: string): UpcomingDate | undefined {
  const [openedDate] = useState(() => toLocalDate(new Date()));
  const importantDate = useRecords('importantDate').find(({ id }) => id === importantDateId);
  return importantDate && getUpcomingDate(importantDate, openedDate);
}
