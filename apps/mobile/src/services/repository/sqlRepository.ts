import {
  foldForSearch,
  parseRecord,
  RECORD_TYPES,
  type RecordChange,
  type RecordMap,
  recordSchemas,
  type RecordType,
} from '@linden/shared';

import { memoizeUntilRejected } from './memoizeUntilRejected';
import { migrateDatabase } from './migrations';
import { queryPage } from './queryPage';
import type { RecordCollection, RecordCollections, Repository } from './Repository';
import type { SqlDriver, SqlStatement } from './SqlDriver';
import { summarizeJournalEntry } from './summarizeJournalEntry';
import {
  buildSelectSql,
  buildUpsert,
  decodeRow,
  decodeValidRows,
  JOURNAL_SUMMARY_TABLE,
  RECORD_TABLES,
} from './tables';

/** Per-connection settings. None of them writes to the file. */
const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
  // Also syncs the directory after the journal is deleted, so a commit survives power loss.
  'PRAGMA synchronous = EXTRA',
  // Keeps text out of temporary files, for which Android has no default directory.
  'PRAGMA temp_store = MEMORY',
];

const moodSchema = recordSchemas.checkIn.pick({ localDate: true, mood: true });

function buildSaveStatements<Type extends RecordType>(
  type: Type,
  record: RecordMap[Type]
): SqlStatement[] {
  if (type !== 'journalEntry') return [buildUpsert(RECORD_TABLES[type], parseRecord(type, record))];
  const entry = parseRecord('journalEntry', record);
  const summaryRow = { ...summarizeJournalEntry(entry), foldedText: foldForSearch(entry.text) };
  return [
    buildUpsert(RECORD_TABLES.journalEntry, entry),
    buildUpsert(JOURNAL_SUMMARY_TABLE, summaryRow),
  ];
}

function buildDeleteStatement(type: RecordType, id: string): SqlStatement {
  const { name, keyColumn } = RECORD_TABLES[type];
  return { sql: `DELETE FROM ${name} WHERE ${keyColumn} = ?`, params: [id] };
}

function buildEraseStatement(type: RecordType): SqlStatement {
  return { sql: `DELETE FROM ${RECORD_TABLES[type].name}` };
}

function buildChangeStatements(change: RecordChange): SqlStatement[] {
  return change.operation === 'save'
    ? buildSaveStatements(change.type, change.record)
    : [buildDeleteStatement(change.type, change.id)];
}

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
    async save(record) {
      await database.batch(buildSaveStatements(type, record));
    },
    delete: (id) => database.batch([buildDeleteStatement(type, id)]),
    eraseAll: () => database.batch([buildEraseStatement(type)]),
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

    async applyChanges(changes) {
      await database.batch(changes.flatMap(buildChangeStatements));
    },

    eraseAll: () => database.batch(RECORD_TYPES.map(buildEraseStatement)),

    listJournalPage(request, searchText) {
      const foldedText = foldForSearch(searchText);
      const filter = foldedText ? { sql: 'instr(foldedText, ?)', params: [foldedText] } : undefined;
      return queryPage(database, JOURNAL_SUMMARY_TABLE, request, filter);
    },
    listThoughtNotePage: (request) => queryPage(database, RECORD_TABLES.thoughtNote, request),
    listCheckInPage: (request) => queryPage(database, RECORD_TABLES.checkIn, request),
    listExerciseSessionPage: (request) =>
      queryPage(database, RECORD_TABLES.exerciseSession, request),

    async listMoodsBetween(startDate, endDate) {
      const rows = await database.query({
        sql: 'SELECT localDate, mood FROM checkIn WHERE localDate BETWEEN ? AND ? ORDER BY localDate, mood',
        params: [startDate, endDate],
      });
      return decodeValidRows(moodSchema, rows);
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
