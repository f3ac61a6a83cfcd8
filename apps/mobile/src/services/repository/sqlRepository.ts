import {
  listSearchTerms,
  RECORD_TYPES,
  type AnyRecord,
  type RecordSave,
  type RecordType,
} from '@linden/shared';

import { compactIfRequested } from './compaction';
import { buildFilterConditions } from './conditions';
import { createDatabase } from './database';
import { buildSearchConditions } from './journalSearch';
import {
  countRows,
  countRowsByFields,
  getRecord,
  listRecordPage,
  listRecords,
  listStoredTypes,
  readSnapshot,
} from './reads';
import type { RecordCollection, RecordCollections, Repository } from './Repository';
import { deleteDamagedFiles, listDamagedFiles } from './rescue/damagedFiles';
import type { SqlConnection, SqlDriver } from './SqlDriver';
import { summarizeJournalEntry } from './summarizeJournalEntry';
import { applyChanges, eraseTable, importChanges } from './writes';

function createCollection(database: SqlConnection, type: RecordType): RecordCollection<AnyRecord> {
  return {
    list: (filter) => listRecords(database, type, buildFilterConditions(filter)),
    listPage: (request, filter) =>
      listRecordPage(database, type, request, buildFilterConditions(filter)),
    count: (filter, maxCount) => countRows(database, type, buildFilterConditions(filter), maxCount),
    countBy: (fields, filter) =>
      countRowsByFields(database, type, fields, buildFilterConditions(filter)) as Promise<never[]>,
    get: (id) => getRecord(database, type, id),
    save: (record) => applyChanges(database, [{ operation: 'save', type, record } as RecordSave]),
    delete: (id) => applyChanges(database, [{ operation: 'delete', type, id }]),
    eraseAll: () => eraseTable(database, type),
  };
}

export function createSqlRepository(driver: SqlDriver): Repository {
  const database = createDatabase(driver);
  const collections = Object.fromEntries(
    RECORD_TYPES.map((type) => [type, createCollection(database, type)])
  ) as unknown as RecordCollections;

  return {
    ...collections,
    open: database.open,
    listStoredTypes: (types) => listStoredTypes(database, types),
    applyChanges: (changes) => applyChanges(database, changes),
    importChanges: (changes, onProgress) =>
      database.runExclusive((connection) => importChanges(connection, changes, onProgress)),
    readSnapshot: (types, onProgress) =>
      database.runExclusive((connection) => readSnapshot(connection, types, onProgress)),
    compact: () => database.runExclusive(compactIfRequested),
    eraseAll: database.erase,
    subscribeToDamage: database.subscribeToDamage,
    rescue: database.rescue,
    listDamagedFiles: () => listDamagedFiles(driver),
    deleteDamagedFiles: (files) => deleteDamagedFiles(driver, files),

    async listJournalPage(request, searchText, filter) {
      const terms = listSearchTerms(searchText);
      const conditions = [...buildFilterConditions(filter), ...buildSearchConditions(terms)];
      const page = await listRecordPage(database, 'journalEntry', request, conditions);
      return { ...page, items: page.items.map((entry) => summarizeJournalEntry(entry, terms)) };
    },
  };
}
