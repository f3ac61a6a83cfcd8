import { UNSAVED_NOTE_FORM } from '@linden/shared';

import { useAccessMode, useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

async function getLatestNote({ journalEntry, draft }: Repository) {
  const notes = await journalEntry.list({ kind: 'hardDayNote' });
  if (notes.length <= 1) return notes[0] ?? null;

  const unsavedIds = (await draft.list({ form: UNSAVED_NOTE_FORM })).map(({ subject }) => subject);
  const savedNotes = notes.filter(({ id }) => !unsavedIds.includes(id));
  // The shorter of two autosaved notes is the likelier fragment.
  if (savedNotes.length === 0)
    return notes.reduce((longest, note) =>
      note.text.length > longest.text.length ? note : longest
    );

  const now = new Date().toISOString();
  // A note written under a wrong clock is used only when there is no other.
  return savedNotes.findLast(({ createdAt }) => createdAt <= now) ?? savedNotes.at(-1) ?? null;
}

function skipQuery() {
  return Promise.resolve(null);
}

/** Queries the latest note for a hard day. data is null when there is none, or access is restricted. */
export function useHardDayNote() {
  const isRestricted = useAccessMode() === 'restricted';
  return useRepositoryQuery(['journalEntry'], isRestricted ? skipQuery : getLatestNote);
}
