import type { CheckIn } from '@linden/shared';

import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

function loadFirstRow(repository: Repository) {
  return repository.listCheckInPage({ cursor: null, limit: 1 });
}

export function useLatestCheckIn(): CheckIn | undefined {
  return useRepositoryQuery(['checkIn'], loadFirstRow).data?.items[0];
}
