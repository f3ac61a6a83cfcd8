import {
  createSliceReporter,
  forEachSlice,
  getDeclaration,
  getRecordKey,
  parseRecord,
  RECORD_TYPES,
  type AnyRecord,
  type ProgressListener,
  type RecordChange,
  type RecordType,
} from '@linden/shared';

import { buildCompactionRequest, compactIfRequested, REQUEST_COMPACTION_SQL } from './compaction';
import { buildSearchUpsert } from './journalSearch';
import { buildUpsert, listColumns } from './rows';
import type { SqlConnection, SqlStatement } from './SqlDriver';
import { runTransaction } from './transaction';

function buildSaveStatements(type: RecordType, records: readonly AnyRecord[]): SqlStatement[] {
  const upsert = buildUpsert(type, listColumns(type), records);
  return type === 'journalEntry' ? [upsert, buildSearchUpsert(records)] : [upsert];
}

function buildChangeStatements(
  change: RecordChange,
  transaction: readonly RecordChange[]
): SqlStatement[] {
  const { type } = change;
  if (change.operation === 'delete') {
    return [
      ...buildCompactionRequest(type, change.id, null, transaction),
      { sql: `DELETE FROM "${type}" WHERE "${getDeclaration(type).key}" = ?`, params: [change.id] },
    ];
  }
  const record = parseRecord(type, change.record);
  return [
    ...buildCompactionRequest(type, getRecordKey(type, record), record, transaction),
    ...buildSaveStatements(type, [record]),
  ];
}

export async function applyChanges(
  connection: SqlConnection,
  changes: readonly RecordChange[]
): Promise<void> {
  await connection.batch(changes.flatMap((change) => buildChangeStatements(change, changes)));
}

/** Joins consecutive saves of one type in one statement, and does not validate them. */
function buildBulkStatements(changes: readonly RecordChange[]): SqlStatement[] {
  const records: AnyRecord[] = [];
  return changes.flatMap((change, index) => {
    if (change.operation === 'delete') return buildChangeStatements(change, changes);
    records.push(change.record);
    const nextChange = changes[index + 1];
    const isRunOpen = nextChange?.operation === 'save' && nextChange.type === change.type;
    return isRunOpen ? [] : buildSaveStatements(change.type, records.splice(0));
  });
}

/** The caller must exclude other statements. */
export function importChanges(
  connection: SqlConnection,
  changes: readonly RecordChange[],
  onProgress?: ProgressListener
): Promise<void> {
  return runTransaction(connection, async () => {
    await forEachSlice(changes, createSliceReporter(changes.length, onProgress), async (slice) => {
      for (const statement of buildBulkStatements(slice)) await connection.query(statement);
    });
    // An imported record can replace one with other text.
    await connection.query({ sql: REQUEST_COMPACTION_SQL });
  });
}

export function eraseTable(connection: SqlConnection, type: RecordType): Promise<void> {
  return connection.batch([{ sql: REQUEST_COMPACTION_SQL }, { sql: `DELETE FROM "${type}"` }]);
}

export async function eraseAllTables(connection: SqlConnection): Promise<void> {
  await connection.batch([
    { sql: REQUEST_COMPACTION_SQL },
    ...RECORD_TYPES.map((type) => ({ sql: `DELETE FROM "${type}"` })),
  ]);
  // The delete has overwritten every page of these tables, so a full disk must not fail it now.
  await Promise.allSettled([compactIfRequested(connection)]);
}
