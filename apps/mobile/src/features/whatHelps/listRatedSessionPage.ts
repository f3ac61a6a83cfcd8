import type { ExerciseSession } from '@linden/shared';

import type { Page, PageRequest, Repository } from '@/services/repository/Repository';

const getSortKey = ({ startedAt, id }: ExerciseSession) => startedAt + id;

/** Pages the sessions that have either rating. It merges two queries, so its cursor is an offset. */
export async function listRatedSessionPage(
  { exerciseSession }: Repository,
  { cursor, limit }: PageRequest
): Promise<Page<ExerciseSession>> {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  const request = { cursor: null, limit: endIndex + 1 };
  const pages = await Promise.all([
    exerciseSession.listPage(request, { intensityBefore: { not: null } }),
    exerciseSession.listPage(request, { intensityBefore: null, intensityAfter: { not: null } }),
  ]);
  const sessions = pages
    .flatMap(({ items }) => items)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
  return {
    items: sessions.slice(startIndex, endIndex),
    nextCursor: sessions.length > endIndex ? String(endIndex) : null,
  };
}
