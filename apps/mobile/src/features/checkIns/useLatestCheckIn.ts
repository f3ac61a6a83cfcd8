import type { CheckIn, LocalDate } from '@linden/shared';
import { useCallback } from 'react';

import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

/**
 * Returns null if there is none, and undefined while loading. Skips check-ins that a wrong clock or
 * westward travel has put in the future.
 */
export function useLatestCheckIn(today: LocalDate): CheckIn | null | undefined {
  const getLatestCheckIn = useCallback(
    async ({ checkIn }: Repository) => {
      const { items } = await checkIn.listPage(
        { cursor: null, limit: 1 },
        { localDate: { max: today }, at: { max: new Date().toISOString() } }
      );
      return items[0] ?? null;
    },
    [today]
  );
  return useRepositoryQuery(['checkIn'], getLatestCheckIn).data;
}
