import {
  createSliceReporter,
  forEachSlice,
  getDeclaration,
  getRecordKey,
  getSettingResetId,
  RECORD_REFERENCES,
  RECORD_TYPES,
  type AnyRecord,
  type RecordChange,
  type RecordLists,
  type RecordSave,
  type RecordType,
  type SliceReporter,
} from '../records';
import { areValuesEqual, type MergeContext } from '../records/mergeRules';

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

function mergeRecord(merge: TypeMerge, incoming: AnyRecord, context: MergeContext): void {
  const { type, stored, saves } = merge;
  const { backup } = getDeclaration(type);
  if (!backup) return;

  const storedRecord = stored.get(getRecordKey(type, incoming));
  const result = storedRecord ? backup.merge(storedRecord, incoming, context) : incoming;
  if (Array.isArray(result)) {
    const [, copy] = result;
    const copyKey = getRecordKey(type, copy);
    if (stored.has(copyKey)) return;
    saves.set(copyKey, copy);
    merge.copyKeys.push(copyKey);
  } else if (!storedRecord || !areValuesEqual(result, storedRecord)) {
    saves.set(getRecordKey(type, result), result);
  }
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

  const storedKeysByIdentity = new Map<string, string>();
  await forEachSlice([...stored], reportSlice, (entries) => {
    for (const [key, record] of entries) {
      if (!saves.has(key)) storedKeysByIdentity.set(getIdentity(record), key);
    }
  });
  await forEachSlice([...saves], reportSlice, (entries) => {
    for (const [key, record] of entries) {
      const storedKey = storedKeysByIdentity.get(getIdentity(record));
      if (storedKey === undefined) continue;
      saves.delete(key);
      replacementKeys.set(key, storedKey);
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

/**
 * Returns the changes that restore incoming on top of stored: none when the backup adds nothing.
 * conflictCount is the number of records that are kept in two versions.
 */
export async function mergeBackup(
  stored: RecordLists,
  incoming: RecordLists,
  now: Date
): Promise<{ changes: RecordChange[]; conflictCount: number }> {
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
    await forEachSlice<AnyRecord>(incoming[type], reportSlice, (records) => {
      for (const record of records) mergeRecord(merge, record, context);
    });
    redirectReferences(merge, merges);
    await removeDuplicates(merge, reportSlice);
    merges.push(merge);
  }

  return {
    // Deletes come last, after the records that referred to them have been redirected.
    changes: [...merges.flatMap(listSaves), ...merges.flatMap(listDeletes)],
    conflictCount: merges.flatMap(({ copyKeys, saves }) => copyKeys.filter((key) => saves.has(key)))
      .length,
  };
}
