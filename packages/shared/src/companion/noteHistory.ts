import type { LocalDate } from '../rules/localDate';

export interface NoteHistoryEntry {
  noteId: string;
  weekStart: LocalDate;
}

/** Ordered as the notes were shown. After a clock change, that differs from weekStart order. */
export type NoteHistory = readonly NoteHistoryEntry[];

export function hasNoteHistoryEntry(history: NoteHistory, entry: NoteHistoryEntry): boolean {
  return history.some(
    ({ noteId, weekStart }) => noteId === entry.noteId && weekStart === entry.weekStart
  );
}

export function appendNoteHistoryEntry(
  history: NoteHistory,
  entry: NoteHistoryEntry
): NoteHistoryEntry[] {
  return [...history.filter(({ noteId }) => noteId !== entry.noteId), entry];
}

/** Interleaves by week, and keeps the order of each side. Within a week, incoming comes last. */
export function mergeNoteHistories(stored: NoteHistory, incoming: NoteHistory): NoteHistoryEntry[] {
  const merged = [...stored];
  let insertIndex = merged.length;
  for (const entry of incoming.toReversed()) {
    if (hasNoteHistoryEntry(stored, entry)) continue;
    insertIndex =
      merged.slice(0, insertIndex).findLastIndex(({ weekStart }) => weekStart <= entry.weekStart) +
      1;
    merged.splice(insertIndex, 0, entry);
  }
  return merged;
}
