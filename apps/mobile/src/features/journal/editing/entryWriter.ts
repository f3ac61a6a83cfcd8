import {
  areValuesEqual,
  buildDraftDelete,
  buildDraftSave,
  createJournalEntry,
  createRecordId,
  fieldSchemas,
  findDraft,
  getStepStatus,
  isBlank,
  LAST_SAVE_FORM,
  MAX_LENGTH,
  recordSchemas,
  splitIntoChunks,
  type DraftKey,
  type FormValues,
  type JournalEntry,
  type RecordChange,
} from '@linden/shared';

import type { AutosavePolicy } from '@/components/forms';
import { getStepDraftKey } from '@/features/lessons';
import type { RecordCache } from '@/store';

const AUTOSAVE_INTERVAL_MS = 5000;

export const ENTRY_SCHEMAS = {
  text: fieldSchemas.journalText,
  prompt: recordSchemas.journalEntry.shape.prompt,
};

export type EntryValues = FormValues<typeof ENTRY_SCHEMAS>;

/** Autosave writes to the entry itself, so the entry's draft holds its last explicit save. */
export function getLastSaveKey(entryId: string): DraftKey {
  return { form: LAST_SAVE_FORM, subject: entryId };
}

export function areTextsEqual(first: { text: string }, second: { text: string }): boolean {
  return areValuesEqual({ text: first.text }, { text: second.text });
}

/**
 * Builds the changes that store one entry: storedEntry or, when that is null, a new one.
 * stepId is set when the editor is inside a lesson step.
 */
export function createEntryWriter(storedEntry: JournalEntry | null, stepId: string | null) {
  const entryId = storedEntry?.id ?? createRecordId();
  const lastSaveKey = getLastSaveKey(entryId);
  let firstVersion = storedEntry;

  /** An unfinished step resumes the entry that it last wrote. A completed one starts a new entry. */
  function buildRecordSave(record: JournalEntry, cache: RecordCache): RecordChange[] {
    const save = { operation: 'save', type: 'journalEntry', record } as const;
    if (stepId === null || getStepStatus(stepId, cache.stepProgress) === 'complete') return [save];
    return [save, buildDraftSave(getStepDraftKey(stepId), { entryId: record.id })];
  }

  function buildSave(values: EntryValues, cache: RecordCache): RecordChange[] {
    const now = new Date();
    // A new entry is dated from its first write, because an empty editor can stay open for days.
    firstVersion ??= { ...createJournalEntry({ ...values, stepId }, now), id: entryId };
    const updatedAt = areTextsEqual(values, firstVersion)
      ? firstVersion.updatedAt
      : now.toISOString();
    return buildRecordSave({ ...firstVersion, ...values, updatedAt }, cache);
  }

  const autosave: AutosavePolicy<EntryValues> = {
    intervalMs: AUTOSAVE_INTERVAL_MS,
    areEqual: areTextsEqual,
    canStore: ({ text }) => !isBlank(text),
    buildChanges(values, savedValues, cache) {
      if (isBlank(values.text)) return [{ operation: 'delete', type: 'journalEntry', id: entryId }];

      const changes = buildSave(values, cache);
      const hasLastSave = findDraft(cache.draft, lastSaveKey) !== undefined;
      const needsLastSave = !isBlank(savedValues.text) && !areTextsEqual(values, savedValues);
      if (hasLastSave === needsLastSave) return changes;
      if (hasLastSave) return [...changes, buildDraftDelete(lastSaveKey)];
      return [...changes, buildDraftSave(lastSaveKey, { text: savedValues.text })];
    },
  };

  /** Returns as many further entries as the text needs. Their timestamps keep them in order. */
  const createFurtherEntries = (values: EntryValues) =>
    splitIntoChunks(values.text, MAX_LENGTH.journalText)
      .filter((text) => !isBlank(text))
      .map((text, index) =>
        createJournalEntry(
          { ...values, text, stepId: storedEntry?.stepId ?? stepId },
          new Date(Date.now() + index + 1)
        )
      );

  return { entryId, stepId, autosave, buildSave, buildRecordSave, createFurtherEntries };
}

export type EntryWriter = ReturnType<typeof createEntryWriter>;
