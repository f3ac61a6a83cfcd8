import { buildDraftDelete, getDraftId } from '../drafts';
import {
  createSliceReporter,
  forEachSlice,
  getDeclaration,
  getRecordKey,
  getSettingResetId,
  LAST_SAVE_FORM,
  RECORD_REFERENCES,
  RECORD_TYPES,
  type AnyRecord,
  type Draft,
  type RecordChange,
  type RecordLists,
  type RecordSave,
  type RecordType,
  type SliceReporter,
} from '../records';
import { areEqualAsJson, type MergeContext } from '../records/mergeRules';

/** The state of one record type's merge. Each map is by record key. */
interface TypeMerge {
  type: RecordType;
  stored: Map<string, AnyRecord>;
  saves: Map<string, AnyRecord>;
  /** The keys in saves under which a conflicting record is kept beside the stored one. */
  copyKeys: string[];
  /** Maps the key of a duplicate to the key of the stored record that replaces it. */
  replacementKeys: Map<string, string>;
}

/** Saves kept with the writing of dropped, unless the result is already stored. */
function saveCombined({ type, stored, saves }: TypeMerge, kept: AnyRecord, dropped: AnyRecord) {
  const record = getDeclaration(type).backup?.combine?.(kept, dropped) ?? kept;
  const key = getRecordKey(type, record);
  if (!areEqualAsJson(record, stored.get(key))) saves.set(key, record);
}

function mergeRecord(merge: TypeMerge, incoming: AnyRecord, context: MergeContext): void {
  const { type, stored, saves } = merge;
  const { backup } = getDeclaration(type);
  if (!backup) return;

  const key = getRecordKey(type, incoming);
  const storedRecord = stored.get(key);
  if (!storedRecord) {
    saves.set(key, incoming);
    return;
  }

  const result = backup.merge(storedRecord, incoming, context);
  if (Array.isArray(result)) {
    const [, copy] = result;
    const copyKey = getRecordKey(type, copy);
    if (stored.has(copyKey)) return;
    saves.set(copyKey, copy);
    merge.copyKeys.push(copyKey);
  } else {
    saveCombined(merge, result, result === storedRecord ? incoming : storedRecord);
  }
}

/** Moves a duplicate's draft to the record that replaces it. No form could open it otherwise. */
function redirectDraft(draft: Draft, earlierMerges: TypeMerge[]): Draft {
  for (const { replacementKeys } of earlierMerges) {
    const subject = replacementKeys.get(draft.subject);
    if (subject) return { ...draft, id: getDraftId({ form: draft.form, subject }), subject };
  }
  return draft;
}

/** Points references to a duplicate at the record that replaces it. */
function redirectReferences({ type, stored, saves }: TypeMerge, earlierMerges: TypeMerge[]): void {
  for (const { childType, field, parentType } of RECORD_REFERENCES) {
    const replacementKeys = earlierMerges.find(
      (merge) => merge.type === parentType
    )?.replacementKeys;
    if (childType !== type || !replacementKeys?.size) continue;
    for (const [key, record] of new Map([...stored, ...saves])) {
      const parentKey = replacementKeys.get(record[field] as string);
      if (parentKey) saves.set(key, { ...record, [field]: parentKey });
    }
  }
}

async function removeDuplicates(merge: TypeMerge, reportSlice: SliceReporter): Promise<void> {
  const { type, stored, saves, replacementKeys } = merge;
  const getIdentity = getDeclaration(type).backup?.getIdentity;
  if (!getIdentity || stored.size === 0 || saves.size === 0) return;

  const storedByIdentity = new Map<string, AnyRecord>();
  await forEachSlice([...stored], reportSlice, (entries) => {
    for (const [key, record] of entries) {
      if (!saves.has(key)) storedByIdentity.set(getIdentity(record), record);
    }
  });
  await forEachSlice([...saves], reportSlice, (entries) => {
    for (const [key, record] of entries) {
      const storedRecord = storedByIdentity.get(getIdentity(record));
      if (!storedRecord) continue;
      const storedKey = getRecordKey(type, storedRecord);
      saves.delete(key);
      replacementKeys.set(key, storedKey);
      saveCombined(merge, saves.get(storedKey) ?? storedRecord, record);
    }
  });
}

function listSaves({ type, saves }: TypeMerge): RecordChange[] {
  return [...saves.values()].map((record) => ({ operation: 'save', type, record }) as RecordSave);
}

/** A stored record is a duplicate when the backup changed it into one. */
function listDeletes({ type, stored, replacementKeys }: TypeMerge): RecordChange[] {
  return [...replacementKeys.keys()]
    .filter((key) => stored.has(key))
    .map((id) => ({ operation: 'delete', type, id }));
}

/** Deletes a last save that the restored entry contains, because Discard would revert to it. */
function listLastSaveDeletes(drafts: readonly Draft[], merges: TypeMerge[]): RecordChange[] {
  const entrySaves = merges.find(({ type }) => type === 'journalEntry')?.saves;
  return drafts
    .filter(({ form, subject, fields }) => {
      const restoredText = entrySaves?.get(subject)?.text as string | undefined;
      return form === LAST_SAVE_FORM && restoredText?.includes(String(fields.text));
    })
    .map(buildDraftDelete);
}

/**
 * Returns the changes that restore incoming on top of stored: none when the backup adds nothing.
 * conflictCount is the number of records that are kept in two versions, and overwrittenKeys are
 * the keys of the stored records that change.
 */
export async function mergeBackup(
  stored: RecordLists,
  incoming: RecordLists,
  now: Date
): Promise<{ changes: RecordChange[]; conflictCount: number; overwrittenKeys: string[] }> {
  const resetIds = new Set(stored.settingReset.map(({ id }) => id));
  const reportSlice = createSliceReporter();
  const merges: TypeMerge[] = [];

  for (const type of RECORD_TYPES) {
    const context: MergeContext = {
      now: now.toISOString(),
      wasReset: (field) => resetIds.has(getSettingResetId(type, field)),
    };
    const merge: TypeMerge = {
      type,
      stored: new Map(stored[type].map((record) => [getRecordKey(type, record), record])),
      saves: new Map(),
      copyKeys: [],
      replacementKeys: new Map(),
    };
    const incomingRecords =
      type === 'draft'
        ? incoming.draft.map((draft) => redirectDraft(draft, merges))
        : incoming[type];
    await forEachSlice<AnyRecord>(incomingRecords, reportSlice, (records) => {
      for (const record of records) mergeRecord(merge, record, context);
    });
    redirectReferences(merge, merges);
    await removeDuplicates(merge, reportSlice);
    merges.push(merge);
  }

  return {
    // Deletes come last, after the records that referred to them have been redirected.
    changes: [
      ...merges.flatMap(listSaves),
      ...merges.flatMap(listDeletes),
      ...listLastSaveDeletes(stored.draft, merges),
    ],
    conflictCount: merges.flatMap(({ copyKeys, saves }) => copyKeys.filter((key) => saves.has(key)))
      .length,
    overwrittenKeys: merges.flatMap(({ stored, saves }) =>
      [...saves.keys()].filter((key) => stored.has(key))
    ),
  };
}
