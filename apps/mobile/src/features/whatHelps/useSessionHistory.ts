import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

import { listRatedSessionPage } from './listRatedSessionPage';

const RATED_SESSION_COUNT = 100;

async function listRatedSessions(repository: Repository) {
  const page = await listRatedSessionPage(repository, { cursor: null, limit: RATED_SESSION_COUNT });
  return page.items;
}

/** Queries her latest rated sessions, from which the rules tell what has helped. */
export function useSessionHistory() {
  return useRepositoryQuery(['exerciseSession'], listRatedSessions);
}
