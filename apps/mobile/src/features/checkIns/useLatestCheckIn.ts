import type { CheckIn } from '@linden/shared';

import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

/** Skips check-ins made while the clock was ahead. */
function loadLatestRow(repository: Repository) {
  const filter = { at: { max: new Date().toISOString() } };
  return repository.checkIn.listPage({ cursor: null, limit: 1 }, filter);
}

export function useLatestCheckIn(): CheckIn | undefined {
  return useRepositoryQuery(['checkIn'], loadLatestRow).data?.items[0];
}
