import {
  applyChangeToTables,
  createRecordLists,
  getDeclaration,
  listSearchTerms,
  parseRecord,
  RECORD_REFERENCES,
  RECORD_TYPES,
} from '@linden/shared';

import { foldEntry } from '@/services/repository/journalSearch';
import type { Repository } from '@/services/repository/Repository';
import { encodeValue } from '@/services/repository/rows';
import { summarizeJournalEntry } from '@/services/repository/summarizeJournalEntry';

const BOUND_TESTS = {
  min: (value, bound) => value !== null && value >= bound,
  max: (value, bound) => value !== null && value <= bound,
  not: (value, bound) => value !== bound,
};

function matchesFilter(record, filter = {}) {
  return Object.entries(filter).every(([field, expected]) =>
    typeof expected === 'object' && expected !== null
      ? Object.entries(expected).every(([name, bound]) => BOUND_TESTS[name](record[field], bound))
      : record[field] === expected
  );
}

/** Compares two lists of field values as SQLite compares rows, with null first. */
function compareValues(leftValues, rightValues) {
  for (const [index, leftValue] of leftValues.entries()) {
    const [left, right] = [leftValue, rightValues[index]].map(encodeValue);
    if (left !== right) return left === null || (right !== null && left < right) ? -1 : 1;
  }
  return 0;
}

function getSortValues(type, record) {
  const { order, key } = getDeclaration(type);
  return [...order, key].map((field) => record[field]);
}

function copyTables(source) {
  return Object.fromEntries(RECORD_TYPES.map((type) => [type, new Map(source?.[type])]));
}

function validateSave(tables, { type, record }) {
  for (const { childType, field, parentType } of RECORD_REFERENCES) {
    if (childType !== type) continue;
    if (!tables[parentType].has(record[field])) {
      throw new Error(`FOREIGN KEY constraint failed: ${field} ${record[field]}`);
    }
  }
  return { operation: 'save', type, record: parseRecord(type, record) };
}

/** Reads return copies, as SQLite does, so a caller cannot mutate a stored record. */
export function createMemoryRepository(): Repository {
  let tables = copyTables();

  async function applyChanges(changes) {
    const uncommittedTables = copyTables(tables);
    for (const change of changes) {
      applyChangeToTables(
        uncommittedTables,
        change.operation === 'save' ? validateSave(uncommittedTables, change) : change
      );
    }
    tables = uncommittedTables;
  }

  function listRecords(type, filter) {
    return [...tables[type].values()]
      .filter((record) => matchesFilter(record, filter))
      .map((record) => parseRecord(type, record))
      .sort((left, right) => compareValues(getSortValues(type, left), getSortValues(type, right)));
  }

  function selectPage(type, records, { cursor, limit }) {
    const remainingRecords = records
      .reverse()
      .filter(
        (record) => !cursor || compareValues(getSortValues(type, record), JSON.parse(cursor)) < 0
      );
    const items = remainingRecords.slice(0, limit);
    const hasNextPage = remainingRecords.length > limit;
    return {
      items,
      nextCursor: hasNextPage ? JSON.stringify(getSortValues(type, items.at(-1))) : null,
    };
  }

  function countByFields(records, fields) {
    const counts = new Map();
    const valueLists = records.map((record) => fields.map((field) => record[field]));
    for (const values of valueLists.sort(compareValues)) {
      const groupKey = JSON.stringify(fields.map((field, index) => [field, values[index]]));
      counts.set(groupKey, (counts.get(groupKey) ?? 0) + 1);
    }
    return [...counts].map(([groupKey, count]) => ({
      ...Object.fromEntries(JSON.parse(groupKey)),
      count,
    }));
  }

  const createCollection = (type) => ({
    list: async (filter) => listRecords(type, filter),
    listPage: async (request, filter) => selectPage(type, listRecords(type, filter), request),
    count: async (filter, maxCount = Infinity) =>
      Math.min(listRecords(type, filter).length, maxCount),
    countBy: async (fields, filter) => countByFields(listRecords(type, filter), fields),
    get: async (id) => (tables[type].has(id) ? parseRecord(type, tables[type].get(id)) : null),
    save: (record) => applyChanges([{ operation: 'save', type, record }]),
    delete: (id) => applyChanges([{ operation: 'delete', type, id }]),
    eraseAll: () =>
      applyChanges([...tables[type].keys()].map((id) => ({ operation: 'delete', type, id }))),
  });

  return {
    ...Object.fromEntries(RECORD_TYPES.map((type) => [type, createCollection(type)])),
    open: async () => {},
    listStoredTypes: async (types) => types.filter((type) => tables[type].size > 0),
    applyChanges,
    importChanges: applyChanges,
    readSnapshot: async (types) => ({
      records: createRecordLists(
        Object.fromEntries(types.map((type) => [type, listRecords(type)]))
      ),
      invalidRows: [],
    }),
    compact: async () => {},
    subscribeToDamage: () => () => {},
    rescue: () => Promise.reject(new Error('The memory repository has no file to rescue')),
    listDamagedFiles: async () => [],
    deleteDamagedFiles: async () => {},
    async eraseAll() {
      tables = copyTables();
    },
    async listJournalPage(request, searchText, filter) {
      const terms = listSearchTerms(searchText);
      const entries = listRecords('journalEntry', filter).filter((entry) =>
        terms.every((term) => foldEntry(entry).includes(term))
      );
      const page = selectPage('journalEntry', entries, request);
      return { ...page, items: page.items.map((entry) => summarizeJournalEntry(entry, terms)) };
    },
  };
}
