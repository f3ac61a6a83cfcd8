/** @jest-environment ./test/repository/sqliteEnvironment.js */
import { createSliceReporter, VERSION_2_UPGRADE } from '@linden/shared';
import { buildVersion1Lists, populateVersion1 } from '@test/fixtures/version1';

import { listAllRecords } from '@/services/repository/listAllRecords';
import { rebuildTables } from '@/services/repository/migrations/rebuildTables';
import { VERSION_2_TABLES } from '@/services/repository/migrations/version2/tables';
import { decodeRow } from '@/services/repository/rows';
import { createSqlRepository } from '@/services/repository/sqlRepository';

import { createNodeSqliteDriver } from './nodeSqliteDriver';

// More than two slices.
const RECORD_COUNT = 250;

let driver;
let repository;

beforeEach(async () => {
  driver = createNodeSqliteDriver();
  repository = createSqlRepository(driver);
  await populateVersion1(driver, RECORD_COUNT);
});

afterEach(() => driver.close());

test('a populated version 1 opens with every record', async () => {
  const expectedLists = buildVersion1Lists(RECORD_COUNT);
  // Drafts change shape, and have their own conversion tests.
  delete expectedLists.stepDraft;
  expect(await listAllRecords(repository)).toMatchObject(expectedLists);
});

test('a listener follows a migration that an earlier call to open started', async () => {
  // Progress is reported only when a task has run long.
  let nowMs = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
  const onProgress = jest.fn();
  await Promise.all([repository.open(), repository.open(onProgress)]);
  clock.mockRestore();

  expect(onProgress).toHaveBeenCalled();
});

test('an invalid row survives the migration', async () => {
  await driver.query({ sql: "UPDATE checkIn SET tags = '[' WHERE id = '00007'" });
  const { invalidRows } = await repository.readSnapshot(['checkIn']);
  expect(invalidRows).toMatchObject([{ fields: { id: '00007', note: 'A long evening.' } }]);
});

describe('a migration that rebuilds the value table', () => {
  beforeEach(async () => {
    const { value } = VERSION_2_TABLES;
    VERSION_2_TABLES.value ??= {
      columns: 'id TEXT PRIMARY KEY, label TEXT, isCustom INTEGER, createdAt TEXT, updatedAt TEXT',
    };
    await repository.open();
    if (!value) delete VERSION_2_TABLES.value;
  });

  test('keeps every action', async () => {
    expect(await repository.action.count()).toBe(RECORD_COUNT);
  });

  test('leaves the foreign key in force', async () => {
    await repository.value.delete('value-1');
    expect(await repository.action.count()).toBe(0);
  });
});

test.each([
  ['boolean', 'INTEGER', [true, false, null]],
  ['json', 'TEXT', [[], ['a'], { answer: { note: null } }, null]],
])('a conversion stores a nullable %s column', async (columnType, sqlType, values) => {
  const conversions = {
    sample: { from: 'value', convert: () => values.map((value) => ({ value })) },
  };
  const tables = { sample: { columns: `value ${sqlType}` } };
  await rebuildTables(driver, tables, { ...VERSION_2_UPGRADE, conversions }, createSliceReporter());
  const rows = await driver.query({ sql: 'SELECT * FROM sample' });
  expect(rows.map((row) => decodeRow(row, { value: columnType }).value)).toEqual(values);
});
