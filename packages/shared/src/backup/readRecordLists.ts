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

/**
 * Points a record whose parent is absent at the reference's placeholder or, without one, removes
 * it. Returns the number of placeholders added.
 */
function resolveMissingParents(tables: RecordTables): number {
  let placeholderCount = 0;
  for (const { childType, field, parentType, placeholder } of RECORD_REFERENCES) {
    const parents = tables[parentType];
    tables[childType]?.forEach((child, key, children) => {
      if (parents?.has(child[field] as string)) return;
      if (!placeholder) {
        children.delete(key);
        return;
      }
      child[field] = placeholder.id;
      if (parents?.has(placeholder.id)) return;
      const { createdAt } = child;
      parents?.set(placeholder.id, { ...placeholder, createdAt, updatedAt: createdAt });
      placeholderCount += 1;
    });
  }
  return placeholderCount;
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

  const placeholderCount = resolveMissingParents(tables);
  const records = createRecordLists(
    Object.fromEntries(Object.entries(tables).map(([type, table]) => [type, [...table.values()]]))
  );
  return { records, unreadableCount: totalCount + placeholderCount - countRecords(records) };
}
