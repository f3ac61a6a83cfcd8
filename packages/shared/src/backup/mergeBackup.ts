import {
  getRecordId,
  RECORD_TYPES,
  type RecordChange,
  type RecordLists,
  type RecordMap,
  type RecordSave,
  type RecordType,
  type Value,
} from '../records';
import { getValueLabelKey } from './valueLabelKey';

type ReplacementRule<StoredRecord> = (stored: StoredRecord, incoming: StoredRecord) => boolean;

const neverReplace = () => false;

const replaceIfNewer: ReplacementRule<{ updatedAt: string }> = (stored, incoming) =>
  incoming.updatedAt > stored.updatedAt;

const replaceIfFurther: ReplacementRule<RecordMap['stepProgress']> = (stored, incoming) => {
  if (stored.status !== 'complete') {
    return incoming.status === 'complete' || replaceIfNewer(stored, incoming);
  }
  return (
    incoming.status === 'complete' && (incoming.completedAt ?? '') > (stored.completedAt ?? '')
  );
};

/** Decides whether a record from the backup replaces the stored record that has its id. */
const REPLACEMENT_RULES: { [Type in RecordType]: ReplacementRule<RecordMap[Type]> } = {
  profile: neverReplace,
  preferences: replaceIfNewer,
  reminderSetting: replaceIfNewer,
  stepProgress: replaceIfFurther,
  stepDraft: replaceIfNewer,
  journalEntry: replaceIfNewer,
  thoughtNote: neverReplace,
  value: replaceIfNewer,
  action: replaceIfNewer,
  exerciseSession: replaceIfNewer,
  checkIn: replaceIfNewer,
  crisisContact: replaceIfNewer,
  safetyPlanItem: replaceIfNewer,
  lossDetails: replaceIfNewer,
  importantDate: replaceIfNewer,
  favoritePractice: neverReplace,
};

/** Returns the stored records that stay, as the same objects, followed by those from the backup. */
function mergeById<Type extends RecordType>(
  type: Type,
  stored: RecordLists,
  incoming: RecordLists
): RecordMap[Type][] {
  const keptById = new Map(stored[type].map((record) => [getRecordId(record), record]));
  const acceptedRecords = incoming[type].filter((record) => {
    const storedRecord = keptById.get(getRecordId(record));
    return !storedRecord || REPLACEMENT_RULES[type](storedRecord, record);
  });
  for (const record of acceptedRecords) keptById.delete(getRecordId(record));
  return [...keptById.values(), ...acceptedRecords];
}

/** Maps the id of each value that repeats a label to the id of the first value with that label. */
function mapDuplicateValueIds(values: Value[]): Map<string, string> {
  const firstIdsByLabel = new Map<string, string>();
  const replacementIds = new Map<string, string>();
  for (const { id, label } of values) {
    const labelKey = getValueLabelKey(label);
    const firstId = firstIdsByLabel.get(labelKey);
    if (firstId) replacementIds.set(id, firstId);
    else firstIdsByLabel.set(labelKey, id);
  }
  return replacementIds;
}

function deduplicateValues(records: RecordLists): RecordLists {
  const replacementIds = mapDuplicateValueIds(records.value);
  return {
    ...records,
    value: records.value.filter(({ id }) => !replacementIds.has(id)),
    action: records.action.map((action) => {
      const valueId = replacementIds.get(action.valueId);
      return valueId ? { ...action, valueId } : action;
    }),
    stepDraft: records.stepDraft.map((draft) => {
      const recordId = draft.recordId && replacementIds.get(draft.recordId);
      return recordId ? { ...draft, recordId } : draft;
    }),
  };
}

function listSaves(type: RecordType, stored: RecordLists, merged: RecordLists): RecordSave[] {
  const unchangedRecords = new Set<object>(stored[type]);
  return merged[type]
    .filter((record) => !unchangedRecords.has(record))
    .map((record) => ({ operation: 'save', type, record }) as RecordSave);
}

/**
 * Returns the changes that restore incoming on top of stored, for one applyChanges call.
 * The result is empty when the backup adds nothing.
 */
export function mergeBackup(stored: RecordLists, incoming: RecordLists): RecordChange[] {
  const merged = deduplicateValues(
    Object.fromEntries(
      RECORD_TYPES.map((type) => [type, mergeById(type, stored, incoming)])
    ) as RecordLists
  );
  const mergedValueIds = new Set(merged.value.map(getRecordId));
  return [
    // RECORD_TYPES lists value before action, as the foreign key requires.
    ...RECORD_TYPES.flatMap((type) => listSaves(type, stored, merged)),
    // Deletes come last, after their actions have moved to the remaining value.
    ...stored.value
      .filter(({ id }) => !mergedValueIds.has(id))
      .map(({ id }): RecordChange => ({ operation: 'delete', type: 'value', id })),
  ];
}
