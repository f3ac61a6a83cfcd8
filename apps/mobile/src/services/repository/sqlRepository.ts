import { RECORD_TYPES, type RecordMap, type RecordSave, type RecordType } from '@linden/shared';

import { memoizeUntilRejected } from './memoizeUntilRejected';
import { migrateDatabase } from './migrations';
import { queryPage } from './queryPage';
import type { RecordCollection, RecordCollections, Repository } from './Repository';
import { buildSearchConditions } from './searchIndex';
import type { SqlDriver } from './SqlDriver';
import {
  buildSelectSql,
  decodeRow,
  decodeValidRows,
  JOURNAL_SUMMARY_TABLE,
  RECORD_TABLES,
} from './tables';
import { applyChanges, eraseRecords } from './writes';

/** Per-connection settings. None of them writes to the file. */
const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
  // Also syncs the directory after the journal is deleted, so a commit survives power loss.
  'PRAGMA synchronous = EXTRA',
  // Keeps text out of temporary files, for which Android has no default directory.
  'PRAGMA temp_store = MEMORY',
];

function createCollection<Type extends RecordType>(
  database: SqlDriver,
  type: Type
): RecordCollection<RecordMap[Type]> {
  const table = RECORD_TABLES[type];
  const selectSql = buildSelectSql(table);
  return {
    async list() {
      const sql = `${selectSql} ORDER BY ${table.sortColumn}, ${table.keyColumn}`;
      return decodeValidRows(table.schema, await database.query({ sql }));
    },
    async get(id) {
      const sql = `${selectSql} WHERE ${table.keyColumn} = ?`;
      const [row] = await database.query({ sql, params: [id] });
      return row ? decodeRow(table.schema, row) : null;
    },
    save: (record) => applyChanges(database, [{ operation: 'save', type, record } as RecordSave]),
    delete: (id) => applyChanges(database, [{ operation: 'delete', type, id }]),
    eraseAll: () => eraseRecords(database, [type]),
  };
}

export function createSqlRepository(driver: SqlDriver): Repository {
  const open = memoizeUntilRejected(async () => {
    await Promise.all(CONNECTION_PRAGMAS.map((sql) => driver.query({ sql })));
    await migrateDatabase(driver);
  });

  // Every statement waits for open(), so none reaches a database that failed its version check.
  const database: SqlDriver = {
    query: (statement) => open().then(() => driver.query(statement)),
    batch: (statements) => open().then(() => driver.batch(statements)),
  };

  const collections = Object.fromEntries(
    RECORD_TYPES.map((type) => [type, createCollection(database, type)])
  ) as RecordCollections;

  return {
    ...collections,
    open,
    applyChanges: (changes) => applyChanges(database, changes),
    eraseAll: () => eraseRecords(database, RECORD_TYPES),

    listJournalPage: (request, searchText) =>
      queryPage(database, JOURNAL_SUMMARY_TABLE, request, buildSearchConditions(searchText)),
    listThoughtNotePage: (request) => queryPage(database, RECORD_TABLES.thoughtNote, request),
    listCheckInPage: (request) => queryPage(database, RECORD_TABLES.checkIn, request),
    listExerciseSessionPage: (request) =>
      queryPage(database, RECORD_TABLES.exerciseSession, request),

    async listMoodsBetween(startDate, endDate) {
      const rows = await database.query({
        // The last two conditions skip invalid rows.
        sql: `SELECT localDate, mood FROM checkIn
          WHERE localDate BETWEEN ? AND ? AND date(localDate) = localDate AND mood BETWEEN 1 AND 5
          ORDER BY localDate, mood`,
        params: [startDate, endDate],
      });
      return rows.map((row) => ({ localDate: String(row.localDate), mood: Number(row.mood) }));
    },

    async countJournalEntriesSince(timestamp, maxCount) {
      const [row] = await database.query({
        sql: 'SELECT count(*) AS entryCount FROM (SELECT 1 FROM journalSummary WHERE createdAt > ? LIMIT ?)',
        params: [timestamp, maxCount],
      });
      return Number(row?.entryCount);
    },
  };
}
