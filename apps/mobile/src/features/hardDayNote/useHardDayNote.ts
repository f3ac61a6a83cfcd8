import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

async function getLatestNote({ journalEntry }: Repository) {
  const notes = await journalEntry.list({ kind: 'hardDayNote' });
  const now = new Date().toISOString();
  // A note written under a wrong clock is used only when there is no other.
  return notes.findLast(({ createdAt }) => createdAt <= now) ?? notes.at(-1) ?? null;
}

/** Queries her latest note for a hard day. data is null when she has written none. */
export function useHardDayNote() {
  return useRepositoryQuery(['journalEntry'], getLatestNote);
}
