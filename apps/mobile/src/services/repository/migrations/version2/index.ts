import { createSliceReporter, VERSION_2_UPGRADE } from '@linden/shared';

import { buildSearchUpsert } from '../../journalSearch';
import type { SqlConnection } from '../../SqlDriver';
import type { Migration } from '../Migration';
import { forEachRowSlice, rebuildTables } from '../rebuildTables';
import { VERSION_2_TABLES } from './tables';

const INTERNAL_SCHEMA = [
  `CREATE TABLE journalSearch (
    id TEXT PRIMARY KEY REFERENCES journalEntry (id) ON DELETE CASCADE,
    foldedText TEXT NOT NULL
  ) STRICT`,
  'CREATE TABLE compactionRequest (id INTEGER PRIMARY KEY) STRICT',
  // Version 1 did not clear edited-out text. A new database has no profile, and needs no request.
  'INSERT INTO compactionRequest SELECT 1 FROM profile LIMIT 1',
];

/** Counts the rows that pass through JavaScript: each conversion's source, and the search text's. */
async function countSlicedRows(connection: SqlConnection): Promise<number> {
  const sourceTables = Object.values(VERSION_2_UPGRADE.conversions).flatMap(
    (conversion) => conversion?.from ?? []
  );
  const counts = [...sourceTables, 'journalEntry'].map(
    (table) => `(SELECT count(*) FROM "${table}")`
  );
  const [row] = await connection.query({ sql: `SELECT ${counts.join(' + ')} AS count` });
  return Number(row?.count);
}

export const migrateToVersion2: Migration = async (connection, onProgress) => {
  const reportSlice = createSliceReporter(await countSlicedRows(connection), onProgress);
  await connection.query({ sql: 'DROP TABLE journalSummary' });
  await rebuildTables(connection, VERSION_2_TABLES, VERSION_2_UPGRADE, reportSlice);
  for (const sql of INTERNAL_SCHEMA) await connection.query({ sql });
  await forEachRowSlice(connection, 'journalEntry', reportSlice, (rows) =>
    connection.query(buildSearchUpsert(rows))
  );
};
