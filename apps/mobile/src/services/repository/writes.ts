import { parseRecord, type RecordChange, type RecordMap, type RecordType } from '@linden/shared';

import { buildSearchColumns } from './searchIndex';
import type { SqlDriver, SqlStatement } from './SqlDriver';
import { summarizeJournalEntry } from './summarizeJournalEntry';
import { buildUpsert, JOURNAL_SUMMARY_TABLE, RECORD_TABLES } from './tables';

/** Deleted routinely from small tables, so a delete does not justify rewriting the file. */
const TYPES_WITHOUT_VACUUM: readonly RecordType[] = ['stepDraft', 'favoritePractice'];

function buildSaveStatements<Type extends RecordType>(
  type: Type,
  record: RecordMap[Type]
): SqlStatement[] {
  if (type !== 'journalEntry') return [buildUpsert(RECORD_TABLES[type], parseRecord(type, record))];
  const entry = parseRecord('journalEntry', record);
  const summaryRow = { ...summarizeJournalEntry(entry), ...buildSearchColumns(entry.text) };
  return [
    buildUpsert(RECORD_TABLES.journalEntry, entry),
    buildUpsert(JOURNAL_SUMMARY_TABLE, summaryRow),
  ];
}

function buildDeleteStatement(type: RecordType, id: string): SqlStatement {
  const { name, keyColumn } = RECORD_TABLES[type];
  return { sql: `DELETE FROM ${name} WHERE ${keyColumn} = ?`, params: [id] };
}

function buildChangeStatements(change: RecordChange): SqlStatement[] {
  return change.operation === 'save'
    ? buildSaveStatements(change.type, change.record)
    : [buildDeleteStatement(change.type, change.id)];
}

/**
 * secure_delete overwrites a deleted row, but not a stale copy that an earlier B-tree rebalance
 * left in the unused part of a page. VACUUM removes those copies.
 */
async function vacuumDatabase(driver: SqlDriver): Promise<void> {
  try {
    await driver.query({ sql: 'VACUUM' });
  } catch {
    // VACUUM needs free disk space. The delete is already committed, so it must not report failure.
  }
}

export async function applyChanges(
  driver: SqlDriver,
  changes: readonly RecordChange[]
): Promise<void> {
  await driver.batch(changes.flatMap(buildChangeStatements));
  const needsVacuum = changes.some(
    ({ operation, type }) => operation === 'delete' && !TYPES_WITHOUT_VACUUM.includes(type)
  );
  if (needsVacuum) await vacuumDatabase(driver);
}

export async function eraseRecords(driver: SqlDriver, types: readonly RecordType[]): Promise<void> {
  await driver.batch(types.map((type) => ({ sql: `DELETE FROM ${RECORD_TABLES[type].name}` })));
  await vacuumDatabase(driver);
}
