/** @jest-environment ./test/repository/sqliteEnvironment.js */
import {
  getDeclaration,
  getRecordSchema,
  isCachedType,
  RECORD_REFERENCES,
  RECORD_TYPES,
} from '@linden/shared';

import { createSqlRepository } from '@/services/repository/sqlRepository';

import { createNodeSqliteDriver } from './nodeSqliteDriver';

const driver = createNodeSqliteDriver();
const repository = createSqlRepository(driver);

beforeAll(() => repository.open());

test.each(RECORD_TYPES)('table %s has the fields and nullability of its schema', async (type) => {
  const columns = await driver.query({ sql: `PRAGMA table_info(${type})` });
  const fields = Object.entries(getRecordSchema(type).shape);
  expect(new Map(columns.map(({ name, notnull }) => [name, notnull === 0]))).toEqual(
    new Map(fields.map(([name, schema]) => [name, schema.safeParse(null).success]))
  );
});

test('the foreign keys are the declared references', async () => {
  const foreignKeys = await driver.query({
    sql: `SELECT name AS childType, "from" AS field, "table" AS parentType, on_delete AS onDelete
      FROM sqlite_schema, pragma_foreign_key_list(name) WHERE name != 'journalSearch'`,
  });
  const expectedKeys = RECORD_REFERENCES.map(({ childType, field, parentType }) => ({
    childType,
    field,
    parentType,
    onDelete: 'CASCADE',
  }));
  expect(new Set(foreignKeys)).toEqual(new Set(expectedKeys));
});

test.each(RECORD_REFERENCES)('$parentType is declared before $childType', (reference) => {
  const earlierTypes = RECORD_TYPES.slice(0, RECORD_TYPES.indexOf(reference.childType));
  expect(earlierTypes).toContain(reference.parentType);
});

async function expectIndexSeeksOnly(runQuery) {
  const query = jest.spyOn(driver, 'query');
  await runQuery();
  const [{ sql, params }] = query.mock.lastCall;
  const plan = await driver.query({ sql: `EXPLAIN QUERY PLAN ${sql}`, params });
  const steps = plan.map(({ detail }) => detail).filter((detail) => !/subquery/i.test(detail));
  expect(steps.join('\n')).toMatch(/^(SEARCH .* INDEX.*\n?)+$/);
}

function createLaterPage(type) {
  return { cursor: JSON.stringify([...getDeclaration(type).order, 'key']), limit: 30 };
}

describe('seeks in an index and does not sort', () => {
  test.each(RECORD_TYPES.filter((type) => !isCachedType(type)))('a page of %s', (type) =>
    expectIndexSeeksOnly(() => repository[type].listPage(createLaterPage(type)))
  );

  test('a journal search', () =>
    expectIndexSeeksOnly(() =>
      repository.listJournalPage(createLaterPage('journalEntry'), 'roses')
    ));

  test('the entries of one step', () =>
    expectIndexSeeksOnly(() => repository.journalEntry.list({ stepId: 'L4-3' })));

  test('the letters that are due', () =>
    expectIndexSeeksOnly(() =>
      repository.journalEntry.list({ kind: 'selfLetter', returnDate: { max: '2027-01-08' } })
    ));

  test('the journal from an earlier month', () =>
    expectIndexSeeksOnly(() =>
      repository.listJournalPage({ cursor: null, limit: 30 }, '', {
        localDate: { max: '2025-03-31' },
      })
    ));

  test('check-ins counted by day and mood', () =>
    expectIndexSeeksOnly(() =>
      repository.checkIn.countBy(['localDate', 'mood'], { localDate: { min: '2026-06-01' } })
    ));
});
