import type { CheckIn, LocalDate } from '@linden/shared';
import { useCallback } from 'react';

import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

/** Skips check-ins that a wrong clock or westward travel has put in the future. */
export function useLatestCheckIn(today: LocalDate): CheckIn | undefined {
  const loadLatestRow = useCallback(
    (repository: Repository) =>
      repository.checkIn.listPage(
        { cursor: null, limit: 1 },
        { localDate: { max: today }, at: { max: new Date().toISOString() } }
      ),
    [today]
  );
  return useRepositoryQuery(['checkIn'], loadLatestRow).data?.items[0];
}
