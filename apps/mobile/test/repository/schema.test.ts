/** @jest-environment ./test/repository/sqliteEnvironment.js */
import { RECORD_TYPES, recordSchemas } from '@linden/shared';

import { createSqlRepository } from '@/services/repository/sqlRepository';

import { createNodeSqliteDriver } from './nodeSqliteDriver';

const driver = createNodeSqliteDriver();
const repository = createSqlRepository(driver);

beforeAll(() => repository.open());

test.each(RECORD_TYPES)('table %s has the fields and nullability of its schema', async (type) => {
  const columns = await driver.query({ sql: `PRAGMA table_info(${type})` });
  const fields = Object.entries(recordSchemas[type].shape);
  expect(new Map(columns.map(({ name, notnull }) => [name, notnull === 0]))).toEqual(
    new Map(fields.map(([name, schema]) => [name, schema.safeParse(null).success]))
  );
});

const LATER_PAGE = { cursor: '["2026-06-01T12:00:00.000Z","a"]', limit: 30 };

test.each([
  ['listJournalPage', [LATER_PAGE, '']],
  ['listJournalPage', [LATER_PAGE, 'roses']],
  ['listThoughtNotePage', [LATER_PAGE]],
  ['listCheckInPage', [LATER_PAGE]],
  ['listExerciseSessionPage', [LATER_PAGE]],
  ['listMoodsBetween', ['2026-06-01', '2026-06-30']],
  ['countJournalEntriesSince', ['2026-06-01T12:00:00.000Z', 10]],
])('%s seeks in an index and does not sort (case %#)', async (methodName, methodArguments) => {
  const query = jest.spyOn(driver, 'query');
  await repository[methodName](...methodArguments);
  const [{ sql, params }] = query.mock.lastCall;
  const plan = await driver.query({ sql: `EXPLAIN QUERY PLAN ${sql}`, params });
  const tableAccesses = plan.filter(({ detail }) => !detail.includes('subquery'));
  expect(tableAccesses).toMatchObject([{ detail: expect.stringMatching(/^SEARCH .* INDEX/) }]);
});
