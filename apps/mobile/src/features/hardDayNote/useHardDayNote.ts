import { useAccessMode, useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

async function getLatestNote({ journalEntry }: Repository) {
  const notes = await journalEntry.list({ kind: 'hardDayNote' });
  const now = new Date().toISOString();
  // A note written under a wrong clock is used only when there is no other.
  return notes.findLast(({ createdAt }) => createdAt <= now) ?? notes.at(-1) ?? null;
}

function skipQuery() {
  return Promise.resolve(null);
}

/** Queries the latest note for a hard day. data is null when there is none, or access is restricted. */
export function useHardDayNote() {
  const isRestricted = useAccessMode() === 'restricted';
  return useRepositoryQuery(['journalEntry'], isRestricted ? skipQuery : getLatestNote);
}
