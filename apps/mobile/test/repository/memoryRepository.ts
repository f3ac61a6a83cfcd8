import {
  foldForSearch,
  getRecordId,
  parseRecord,
  RECORD_TYPES,
  type RecordChange,
  type RecordMap,
  type RecordType,
} from '@linden/shared';

import type {
  Page,
  PageRequest,
  RecordCollection,
  RecordCollections,
  Repository,
} from '@/services/repository/Repository';
import { summarizeJournalEntry } from '@/services/repository/summarizeJournalEntry';
import { RECORD_TABLES } from '@/services/repository/tables';

type Tables = { [Type in RecordType]: Map<string, RecordMap[Type]> };

function copyTables(source?: Tables): Tables {
  return Object.fromEntries(
    RECORD_TYPES.map((type) => [type, new Map<string, unknown>(source?.[type])])
  ) as Tables;
}

function getSortKey<Type extends RecordType>(type: Type, record: RecordMap[Type]): string {
  return `${String(record[RECORD_TABLES[type].sortColumn])} ${getRecordId(record)}`;
}

function saveRecord<Type extends RecordType>(tables: Tables, type: Type, input: RecordMap[Type]) {
  const record = parseRecord(type, input);
  tables[type].set(getRecordId(record), record);
}

function applyChange(tables: Tables, change: RecordChange) {
  if (change.operation === 'save') {
    if (change.type === 'action' && !tables.value.has(change.record.valueId)) {
      throw new Error(`FOREIGN KEY constraint failed: valueId ${change.record.valueId}`);
    }
    saveRecord(tables, change.type, change.record);
    return;
  }
  tables[change.type].delete(change.id);
  if (change.type === 'value') {
    for (const action of tables.action.values()) {
      if (action.valueId === change.id) tables.action.delete(action.id);
    }
  }
}

/** Reads return copies, as SQLite does, so a caller cannot mutate a stored record. */
export function createMemoryRepository(): Repository {
  let tables = copyTables();

  async function applyChanges(changes: readonly RecordChange[]) {
    const uncommittedTables = copyTables(tables);
    for (const change of changes) applyChange(uncommittedTables, change);
    tables = uncommittedTables;
  }

  function listRecords<Type extends RecordType>(type: Type): RecordMap[Type][] {
    return [...tables[type].values()]
      .map((record) => parseRecord(type, record))
      .sort((left, right) => (getSortKey(type, left) < getSortKey(type, right) ? -1 : 1));
  }

  function listPage<Type extends RecordType>(
    type: Type,
    { cursor, limit }: PageRequest,
    predicate: (record: RecordMap[Type]) => boolean = () => true
  ): Page<RecordMap[Type]> {
    const remainingRecords = listRecords(type)
      .reverse()
      .filter((record) => cursor === null || getSortKey(type, record) < cursor)
      .filter(predicate);
    const items = remainingRecords.slice(0, limit);
    const lastItem = items.at(-1);
    const hasNextPage = lastItem && remainingRecords.length > limit;
    return { items, nextCursor: hasNextPage ? getSortKey(type, lastItem) : null };
  }

  function createCollection<Type extends RecordType>(
    type: Type
  ): RecordCollection<RecordMap[Type]> {
    return {
      list: async () => listRecords(type),
      get: async (id) => (tables[type].has(id) ? parseRecord(type, tables[type].get(id)) : null),
      save: (record) => applyChanges([{ operation: 'save', type, record } as RecordChange]),
      delete: (id) => applyChanges([{ operation: 'delete', type, id }]),
      eraseAll: () =>
        applyChanges([...tables[type].keys()].map((id) => ({ operation: 'delete', type, id }))),
    };
  }

  const collections = Object.fromEntries(
    RECORD_TYPES.map((type) => [type, createCollection(type)])
  ) as RecordCollections;

  return {
    ...collections,
    open: () => Promise.resolve(),
    applyChanges,
    async eraseAll() {
      tables = copyTables();
    },
    async listJournalPage(request, searchText) {
      const page = listPage('journalEntry', request, (entry) =>
        foldForSearch(entry.text).includes(foldForSearch(searchText))
      );
      return { ...page, items: page.items.map(summarizeJournalEntry) };
    },
    listThoughtNotePage: async (request) => listPage('thoughtNote', request),
    listCheckInPage: async (request) => listPage('checkIn', request),
    listExerciseSessionPage: async (request) => listPage('exerciseSession', request),
    listMoodsBetween: async (startDate, endDate) =>
      listRecords('checkIn')
        .filter(({ localDate }) => localDate >= startDate && localDate <= endDate)
        .map(({ localDate, mood }) => ({ localDate, mood }))
        .sort(
          (left, right) => left.localDate.localeCompare(right.localDate) || left.mood - right.mood
        ),
    async countJournalEntriesSince(timestamp, maxCount) {
      const entries = listRecords('journalEntry').filter(({ createdAt }) => createdAt > timestamp);
      return Math.min(entries.length, maxCount);
    },
  };
}
