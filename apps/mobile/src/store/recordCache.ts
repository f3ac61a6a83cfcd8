import {
  applyChangeToTables,
  getRecordKey,
  isCachedType,
  listAffectedTypes,
  parseRecord,
  RECORD_TYPES,
  type CachedRecordType,
  type RecordChange,
  type RecordLists,
  type RecordSave,
  type RecordTables,
} from '@linden/shared';

import type { Repository } from '@/services/repository/Repository';

export type RecordCache = Pick<RecordLists, CachedRecordType>;

const CACHED_TYPES = RECORD_TYPES.filter(isCachedType);
export const EMPTY_CACHE = Object.fromEntries<unknown>(
  CACHED_TYPES.map((type) => [type, []])
) as RecordCache;

export async function readCache(repository: Repository): Promise<RecordCache> {
  // The phone's driver makes one round trip per query, and many of these tables are empty.
  const storedTypes = await repository.listStoredTypes(CACHED_TYPES);
  const entries = await Promise.all(
    storedTypes.map(async (type) => [type, await repository[type].list()])
  );
  return { ...EMPTY_CACHE, ...Object.fromEntries(entries) } as RecordCache;
}

function normalizeChange(change: RecordChange): RecordChange {
  if (change.operation === 'delete' || !isCachedType(change.type)) return change;
  return { ...change, record: parseRecord(change.type, change.record) } as RecordSave;
}

/** The list of a type that the changes do not affect keeps its identity. */
export function updateCache(cache: RecordCache, changes: readonly RecordChange[]): RecordCache {
  const tables: RecordTables = {};
  for (const type of listAffectedTypes(changes).filter(isCachedType)) {
    tables[type] = new Map(cache[type].map((record) => [getRecordKey(type, record), record]));
  }
  for (const change of changes) applyChangeToTables(tables, normalizeChange(change));
  const lists = Object.entries(tables).map(([type, table]) => [type, [...table.values()]] as const);
  return { ...cache, ...Object.fromEntries(lists) };
}
