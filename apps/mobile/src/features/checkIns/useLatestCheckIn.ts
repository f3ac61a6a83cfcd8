import type { CheckIn } from '@linden/shared';

import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

const SKIPPED_PAGE_SIZE = 100;

/** Skips check-ins made while the clock was ahead. Reads one row unless there are any. */
async function findLatestCheckIn(repository: Repository): Promise<CheckIn | undefined> {
  const now = new Date().toISOString();
  const isPast = ({ at }: CheckIn) => at <= now;
  let page = await repository.listCheckInPage({ cursor: null, limit: 1 });
  while (!page.items.some(isPast) && page.nextCursor !== null) {
    page = await repository.listCheckInPage({ cursor: page.nextCursor, limit: SKIPPED_PAGE_SIZE });
  }
  return page.items.find(isPast);
}

export function useLatestCheckIn(): CheckIn | undefined {
  return useRepositoryQuery(['checkIn'], findLatestCheckIn).data;
}
