import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

const RECENT_SESSION_COUNT = 100;

async function listRecentSessions(repository: Repository) {
  const page = await repository.listExerciseSessionPage({
    cursor: null,
    limit: RECENT_SESSION_COUNT,
  });
  return page.items;
}

export function useSessionHistory() {
  return useRepositoryQuery(['exerciseSession'], listRecentSessions);
}
