import { getRecordKey, RECORD_REFERENCES } from './registry';
import type { AnyRecord, RecordChange, RecordType } from './types';

/** Records in memory, by type and key. */
export type RecordTables = Partial<Record<RecordType, Map<string, AnyRecord>>>;

function deleteRecord(tables: RecordTables, type: RecordType, key: string): void {
  tables[type]?.delete(key);
  for (const { parentType, childType, field } of RECORD_REFERENCES) {
    if (parentType !== type) continue;
    tables[childType]?.forEach((child, childKey) => {
      if (child[field] === key) deleteRecord(tables, childType, childKey);
    });
  }
}

/** Mutates tables as the change mutates the database. Types that tables lacks are skipped. */
export function applyChangeToTables(tables: RecordTables, change: RecordChange): void {
  if (change.operation === 'delete') deleteRecord(tables, change.type, change.id);
  else tables[change.type]?.set(getRecordKey(change.type, change.record), change.record);
}

/** Includes the types that a delete reaches through a reference. */
export function listAffectedTypes(changes: readonly RecordChange[]): RecordType[] {
  const savedTypes = new Set<RecordType>();
  const deletedTypes = new Set<RecordType>();
  for (const { operation, type } of changes) {
    (operation === 'save' ? savedTypes : deletedTypes).add(type);
  }
  // References are ordered by child type, and a parent is declared first, so one pass is enough.
  for (const { parentType, childType } of RECORD_REFERENCES) {
    if (deletedTypes.has(parentType)) deletedTypes.add(childType);
  }
  return [...new Set([...savedTypes, ...deletedTypes])];
}
