import {
  createRecordLists,
  createSliceReporter,
  forEachSlice,
  getRecordKey,
  RECORD_REFERENCES,
  RECORD_TYPES,
  tryParseRecord,
  UPGRADES,
  type AnyRecord,
  type ProgressListener,
  type RawRecordLists,
  type RecordLists,
  type RecordTables,
  type Upgrade,
} from '../records';

export function countRecords(lists: RawRecordLists): number {
  return Object.values(lists).reduce((count, list) => count + list.length, 0);
}

async function upgradeLists(lists: RawRecordLists, upgrade: Upgrade): Promise<RawRecordLists> {
  const reportSlice = createSliceReporter();
  const lookup = Object.fromEntries(
    upgrade.lookupTypes.map((type) => [type, (lists[type] ?? []).filter(Boolean)])
  );
  const upgraded = { ...lists };
  for (const [type, conversion] of Object.entries(upgrade.conversions)) {
    const results: unknown[] = [];
    upgraded[type] = results;
    if (!conversion) continue;
    await forEachSlice(lists[conversion.from] ?? [], reportSlice, (records) => {
      for (const record of records) {
        try {
          const result = conversion.convert(record ?? {}, lookup);
          if (Array.isArray(result)) results.push(...result);
          else results.push(result);
        } catch {
          // Validation then counts it as unreadable.
          results.push(null);
        }
      }
    });
  }
  return upgraded;
}

/** Treats a reference to an absent record as if that record had been deleted. */
function resolveMissingParents(tables: RecordTables): void {
  for (const { childType, field, parentType, onDelete } of RECORD_REFERENCES) {
    tables[childType]?.forEach((child, key, children) => {
      if (child[field] === null || tables[parentType]?.has(child[field] as string)) return;
      if (onDelete === 'cascade') children.delete(key);
      if (onDelete === 'setNull') child[field] = null;
    });
  }
}

const PLACEHOLDER_VALUE = { id: 'recovered-actions', label: 'Other actions', isCustom: true };

/** Files actions under a placeholder, so that one unreadable value does not lose them. */
function adoptOrphanedActions({ action: actions, value: values }: RecordTables): void {
  actions?.forEach((action) => {
    if (values?.has(action.valueId as string)) return;
    const { createdAt } = action;
    values?.set(PLACEHOLDER_VALUE.id, { ...PLACEHOLDER_VALUE, createdAt, updatedAt: createdAt });
    action.valueId = PLACEHOLDER_VALUE.id;
  });
}

/**
 * Upgrades lists of the given version, then validates each record once. unreadableCount covers
 * invalid records, repeated keys, unknown types and records whose required parent is absent.
 */
export async function readRecordLists(
  rawLists: RawRecordLists,
  version: number,
  onProgress?: ProgressListener
): Promise<{ records: RecordLists; unreadableCount: number }> {
  let lists = rawLists;
  for (const upgrade of UPGRADES.slice(version - 1)) lists = await upgradeLists(lists, upgrade);

  const totalCount = countRecords(lists);
  const reportSlice = createSliceReporter(totalCount, onProgress);
  const tables: RecordTables = {};
  for (const type of RECORD_TYPES) {
    const table = new Map<string, AnyRecord>();
    tables[type] = table;
    await forEachSlice(lists[type] ?? [], reportSlice, (inputs) => {
      for (const input of inputs) {
        const record = tryParseRecord(type, input);
        if (record) table.set(getRecordKey(type, record), record);
      }
    });
  }

  const valueCount = tables.value?.size ?? 0;
  adoptOrphanedActions(tables);
  resolveMissingParents(tables);
  const records = createRecordLists(
    Object.fromEntries(Object.entries(tables).map(([type, table]) => [type, [...table.values()]]))
  );
  const placeholderCount = records.value.length - valueCount;
  return { records, unreadableCount: totalCount + placeholderCount - countRecords(records) };
}
