import { createRecordId, isBlank, type JournalEntry, type RecordChange } from '@linden/shared';

import type { Repository } from '@/services/repository/Repository';
import type { ChangeFactory } from '@/store';

export interface DiscardedEdit {
  /** The entry with the discarded text. */
  entry: JournalEntry;
  /** What Discard left in its place. */
  savedEntry: JournalEntry | null;
}

const openEntryIds = new Set<string>();

/** Marks entryId as open in an editor until the returned function is called. */
export function registerOpenEntry(entryId: string): () => void {
  openEntryIds.add(entryId);
  return () => openEntryIds.delete(entryId);
}

function buildSave(record: JournalEntry): RecordChange {
  return { operation: 'save', type: 'journalEntry', record };
}

function buildDelete(id: string): RecordChange {
  return { operation: 'delete', type: 'journalEntry', id };
}

/** Each method enqueues its write synchronously, so writes are applied in call order. */
export function createEntryWriter(
  repository: Repository,
  commit: (createChanges: ChangeFactory) => Promise<void>
) {
  return {
    saveEntries: (entries: JournalEntry[]) =>
      commit(() => entries.filter(({ text }) => !isBlank(text)).map(buildSave)),

    deleteEntry: (entryId: string) => commit(() => [buildDelete(entryId)]),

    /** Writes only if an autosave succeeded, so that Discard works on a full disk. */
    revertEntry: (entryId: string, savedEntry: JournalEntry | null) =>
      commit(async () => {
        const storedEntry = await repository.journalEntry.get(entryId);
        if (storedEntry?.text === savedEntry?.text) return [];
        return [savedEntry ? buildSave(savedEntry) : buildDelete(entryId)];
      }),

    /** Saves a copy if the entry was reopened or changed, so that neither text replaces the other. */
    undoDiscard: ({ entry, savedEntry }: DiscardedEdit) =>
      commit(async () => {
        const storedEntry = await repository.journalEntry.get(entry.id);
        const hasConflict = openEntryIds.has(entry.id) || storedEntry?.text !== savedEntry?.text;
        return [buildSave(hasConflict ? { ...entry, id: createRecordId() } : entry)];
      }),
  };
}

export type EntryWriter = ReturnType<typeof createEntryWriter>;
