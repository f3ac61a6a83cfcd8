import {
  areValuesEqual,
  buildDraftDelete,
  buildDraftSave,
  createJournalEntry,
  createRecordId,
  fieldSchemas,
  findDraft,
  getRecordSchema,
  getStepStatus,
  isBlank,
  LAST_SAVE_FORM,
  MAX_LENGTH,
  setEntryDate,
  splitIntoChunks,
  UNSAVED_NOTE_FORM,
  type DraftKey,
  type FormValues,
  type JournalEntry,
  type RecordChange,
} from '@linden/shared';

import type { AutosavePolicy } from '@/components/forms';
import { getStepDraftKey } from '@/features/lessons';
import type { RecordCache } from '@/store';

const AUTOSAVE_INTERVAL_MS = 5000;

const { shape } = getRecordSchema('journalEntry');

export const ENTRY_SCHEMAS = {
  text: fieldSchemas.journalText,
  prompt: shape.prompt,
  kind: shape.kind,
  /** Null in a new entry until she chooses a day. */
  localDate: shape.localDate.nullable(),
  returnDate: shape.returnDate,
};

export type EntryValues = FormValues<typeof ENTRY_SCHEMAS>;

/** Autosave writes to the entry itself, so the entry's draft holds its last explicit save. */
export function getLastSaveKey(entryId: string): DraftKey {
  return { form: LAST_SAVE_FORM, subject: entryId };
}

export function areTextsEqual(first: { text: string }, second: { text: string }): boolean {
  return areValuesEqual({ text: first.text }, { text: second.text });
}

/** Without text there is no entry, so the other fields do not count as a change. */
function areEntriesEqual(first: EntryValues, second: EntryValues): boolean {
  if (!areTextsEqual(first, second)) return false;
  const fields = ['kind', 'localDate', 'returnDate'] as const;
  return isBlank(first.text) || fields.every((field) => first[field] === second[field]);
}

/**
 * Builds the changes that store one entry: storedEntry or, when that is null, a new one.
 * stepId is set when the editor is inside a lesson step. starter is a new entry's prefilled text.
 */
export function createEntryWriter(
  storedEntry: JournalEntry | null,
  stepId: string | null,
  starter: string
) {
  const entryId = storedEntry?.id ?? createRecordId();
  const lastSaveKey = getLastSaveKey(entryId);
  const unsavedNoteKey = { form: UNSAVED_NOTE_FORM, subject: entryId };
  let firstVersion = storedEntry;

  const getFirstDate = () => firstVersion?.localDate ?? null;
  const hasOwnText = (text: string) => !isBlank(text) && !starter.startsWith(text.trim());

  /** An unfinished step resumes the entry that it last wrote. A completed one starts a new entry. */
  function buildRecordSave(record: JournalEntry, cache: RecordCache): RecordChange[] {
    const save = { operation: 'save', type: 'journalEntry', record } as const;
    if (stepId === null || getStepStatus(stepId, cache.stepProgress) === 'complete') return [save];
    return [save, buildDraftSave(getStepDraftKey(stepId), { entryId: record.id })];
  }

  function buildEntrySave(values: EntryValues, cache: RecordCache): RecordChange[] {
    const now = new Date();
    // A new entry is dated from its first write, because an empty editor can stay open for days.
    firstVersion ??= { ...createJournalEntry({ ...values, stepId }, now), id: entryId };
    const { localDate, ...fields } = values;
    const entry = setEntryDate({ ...firstVersion, ...fields }, localDate ?? firstVersion.localDate);
    const updatedAt = areEntriesEqual(entry, firstVersion) ? entry.updatedAt : now.toISOString();
    return buildRecordSave({ ...entry, updatedAt }, cache);
  }

  function buildMarkerDelete({ draft }: RecordCache): RecordChange[] {
    return findDraft(draft, unsavedNoteKey) ? [buildDraftDelete(unsavedNoteKey)] : [];
  }

  function buildSave(values: EntryValues, cache: RecordCache): RecordChange[] {
    return [...buildEntrySave(values, cache), ...buildMarkerDelete(cache)];
  }

  function buildDelete(cache: RecordCache): RecordChange[] {
    return [
      { operation: 'delete', type: 'journalEntry', id: entryId },
      ...buildMarkerDelete(cache),
    ];
  }

  const autosave: AutosavePolicy<EntryValues> = {
    intervalMs: AUTOSAVE_INTERVAL_MS,
    areEqual: areEntriesEqual,
    canStore: ({ text }) => !isBlank(text),
    buildChanges(values, savedValues, cache) {
      if (!hasOwnText(values.text)) return buildDelete(cache);

      const changes = buildEntrySave(values, cache);
      if (values.kind === 'hardDayNote' && isBlank(savedValues.text)) {
        changes.push(buildDraftSave(unsavedNoteKey, {}));
      }
      const hasLastSave = findDraft(cache.draft, lastSaveKey) !== undefined;
      const needsLastSave = !isBlank(savedValues.text) && !areEntriesEqual(values, savedValues);
      if (hasLastSave === needsLastSave) return changes;
      if (hasLastSave) return [...changes, buildDraftDelete(lastSaveKey)];
      const localDate = savedValues.localDate ?? getFirstDate();
      return [...changes, buildDraftSave(lastSaveKey, { ...savedValues, localDate })];
    },
  };

  /** Returns as many further entries as the text needs. Their timestamps keep them in order. */
  const createFurtherEntries = (values: EntryValues) =>
    splitIntoChunks(values.text, MAX_LENGTH.journalText)
      .filter((text) => !isBlank(text))
      .map((text, index) => {
        const entry = createJournalEntry(
          { ...values, text, stepId: storedEntry?.stepId ?? stepId },
          new Date(Date.now() + index + 1)
        );
        return storedEntry ? entry : setEntryDate(entry, values.localDate ?? entry.localDate);
      });

  return {
    entryId,
    stepId,
    autosave,
    getFirstDate,
    hasOwnText,
    buildSave,
    buildDelete,
    buildRecordSave,
    createFurtherEntries,
  };
}

export type EntryWriter = ReturnType<typeof createEntryWriter>;
