/** @jest-environment ./test/repository/sqliteEnvironment.js */
import { getRecordKey, RECORD_TYPES } from '@linden/shared';
import {
  buildRecord,
  buildRecordLists,
  buildSaveChanges,
  FIXTURE_RECORD_LISTS,
  FIXTURE_RECORDS,
} from '@test/fixtures/records';

import { listAllRecords } from '@/services/repository/listAllRecords';
import { createSqlRepository } from '@/services/repository/sqlRepository';

import { createMemoryRepository } from './memoryRepository';
import { createNodeSqliteDriver } from './nodeSqliteDriver';

const FIRST_PAGE = { cursor: null, limit: 10 };

const getTimestamp = (day) => `2026-06-0${day}T12:00:00.000Z`;
const getIds = (records) => records.map(({ id }) => id);

describe.each([
  ['memory', createMemoryRepository],
  ['SQL', () => createSqlRepository(createNodeSqliteDriver())],
])('%s repository', (_name, createRepository) => {
  let repository;

  beforeEach(() => {
    repository = createRepository();
  });

  const saveRecord = (type, overrides) => repository[type].save(buildRecord(type, overrides));

  test('lists only the requested types that have a record', async () => {
    await saveRecord('value');
    await saveRecord('checkIn');
    expect(await repository.listStoredTypes(['profile', 'value'])).toEqual(['value']);
  });

  describe.each(RECORD_TYPES)('%s collection', (type) => {
    const record = FIXTURE_RECORDS[type];

    beforeEach(() => repository.applyChanges(buildSaveChanges(FIXTURE_RECORD_LISTS)));

    test('gets a saved record with every field', async () => {
      expect(await repository[type].get(getRecordKey(type, record))).toEqual(record);
    });

    test('keeps one record when the same id is saved twice', async () => {
      await repository[type].save(record);
      expect(await repository[type].list()).toEqual([record]);
    });

    test('deletes a record by id', async () => {
      await repository[type].delete(getRecordKey(type, record));
      expect(await repository[type].get(getRecordKey(type, record))).toBeNull();
    });
  });

  describe('writes', () => {
    test('updates an existing record', async () => {
      await saveRecord('checkIn', {});
      await saveRecord('checkIn', { mood: 5, tags: [], note: null });
      expect(await repository.checkIn.list()).toMatchObject([{ mood: 5, tags: [], note: null }]);
    });

    test('rejects an invalid record and keeps the stored one', async () => {
      await saveRecord('journalEntry', { text: 'Kept' });
      await expect(saveRecord('journalEntry', { text: ' ' })).rejects.toThrow(/nothing to save/);
      expect(await repository.journalEntry.list()).toMatchObject([{ text: 'Kept' }]);
    });

    test('stores the normalized record', async () => {
      await saveRecord('crisisContact', { phone: '(020) 7946.0018' });
      expect(await repository.crisisContact.list()).toMatchObject([{ phone: '020 7946 0018' }]);
    });

    test('ignores a property that is not in the schema', async () => {
      await saveRecord('value', { isSelected: true });
      expect(await repository.value.list()).toEqual([FIXTURE_RECORDS.value]);
    });

    test('applies concurrent calls in call order', async () => {
      const [, , entries] = await Promise.all([
        saveRecord('journalEntry', { id: 'a' }),
        repository.journalEntry.delete('a'),
        repository.journalEntry.list(),
      ]);
      expect(entries).toEqual([]);
    });

    test('rolls back every change when one fails', async () => {
      const changes = buildSaveChanges({
        journalEntry: [FIXTURE_RECORDS.journalEntry],
        action: [buildRecord('action', { valueId: 'missing' })],
      });
      await expect(repository.applyChanges(changes)).rejects.toThrow(/FOREIGN KEY/);
      expect(await listAllRecords(repository)).toEqual(buildRecordLists());
    });

    test('accepts an empty list of changes', async () => {
      await expect(repository.applyChanges([])).resolves.toBeUndefined();
    });
  });

  describe('with a record of every type', () => {
    beforeEach(() => repository.applyChanges(buildSaveChanges(FIXTURE_RECORD_LISTS)));

    test('keeps the actions of an updated value', async () => {
      await saveRecord('value', { label: 'Kin' });
      expect(await repository.action.list()).toEqual([FIXTURE_RECORDS.action]);
    });

    test('deletes only the actions of a deleted value', async () => {
      await saveRecord('value', { id: 'value-2', label: 'Faith' });
      await saveRecord('action', { id: 'action-2', valueId: 'value-2' });
      await repository.applyChanges([{ operation: 'delete', type: 'value', id: 'value-2' }]);
      expect(await repository.action.list()).toEqual([FIXTURE_RECORDS.action]);
    });

    test('erases one collection and keeps the others', async () => {
      await repository.checkIn.eraseAll();
      expect(await listAllRecords(repository)).toEqual({ ...FIXTURE_RECORD_LISTS, checkIn: [] });
    });

    test('erases every collection', async () => {
      await repository.eraseAll();
      expect(await listAllRecords(repository)).toEqual(buildRecordLists());
    });

    test('lists an empty journal page after eraseAll', async () => {
      await repository.eraseAll();
      expect(await repository.listJournalPage(FIRST_PAGE, '')).toEqual({
        items: [],
        nextCursor: null,
      });
    });

    test('keeps every record when opened again', async () => {
      await repository.open();
      expect(await listAllRecords(repository)).toEqual(FIXTURE_RECORD_LISTS);
    });
  });

  describe.each([
    ['journalEntry', 'createdAt'],
    ['thoughtNote', 'createdAt'],
    ['checkIn', 'at'],
    ['exerciseSession', 'startedAt'],
  ])('%s order', (type, sortField) => {
    const listPage = (cursor, limit) => repository[type].listPage({ cursor, limit });

    beforeEach(async () => {
      for (const [id, day] of Object.entries({ c: 2, a: 3, d: 1, b: 2 })) {
        await saveRecord(type, { id, [sortField]: getTimestamp(day) });
      }
    });

    test('lists oldest first', async () => {
      expect(getIds(await repository[type].list())).toEqual(['d', 'b', 'c', 'a']);
    });

    test('pages newest first across equal timestamps', async () => {
      const firstPage = await listPage(null, 2);
      const secondPage = await listPage(firstPage.nextCursor, 2);
      expect(getIds([...firstPage.items, ...secondPage.items])).toEqual(['a', 'c', 'b', 'd']);
    });

    test('returns no cursor for a full last page', async () => {
      expect((await listPage(null, 4)).nextCursor).toBeNull();
    });

    test('continues from a cursor whose record was deleted', async () => {
      const { nextCursor } = await listPage(null, 2);
      await repository[type].delete('c');
      expect(getIds((await listPage(nextCursor, 2)).items)).toEqual(['b', 'd']);
    });
  });

  describe('journal summaries', () => {
    test.each([
      ['the first line', 'One\nTwo', 'One'],
      ['the first non-blank line', '\n \u200B\n  One  \nTwo', 'One'],
      ['a truncated long line', 'a'.repeat(500), `${'a'.repeat(160)}…`],
      ['no split surrogate pair', `${'a'.repeat(159)}🌹`, `${'a'.repeat(159)}…`],
    ])('contain %s', async (_description, text, firstLine) => {
      await saveRecord('journalEntry', { text });
      const { id, prompt, localDate, createdAt } = FIXTURE_RECORDS.journalEntry;
      const { items } = await repository.listJournalPage(FIRST_PAGE, '');
      expect(items).toMatchObject([{ id, prompt, localDate, createdAt, firstLine, excerpt: null }]);
    });
  });

  describe('journal search', () => {
    const countMatches = async (searchText) =>
      (await repository.listJournalPage(FIRST_PAGE, searchText)).items.length;

    test.each([
      ['José', 'jose'],
      ['Jose', 'JOSÉ'],
      ['the gardening gloves', 'arden'],
      ['I can’t sleep', "can't"],
      ["I can't sleep", 'can’t'],
      ['his\n\nchair', ' his  chair '],
      ['100% sure', '0%'],
      ['a [b] *c* d? \\e', '[b] *c* d? \\e'],
      ['he said "no"; --', '"no"; --'],
      ['anything', '  '],
      ['The roses by the shed are out', 'shed roses'],
      ['I can’t sleep', 'cant'],
      ['my mother-in-law', 'motherinlaw'],
      ['my mother in law', 'mother-in-law'],
      ['An answer', 'answer friend'],
    ])('finds %j by %j', async (text, searchText) => {
      await saveRecord('journalEntry', { text });
      expect(await countMatches(searchText)).toBe(1);
    });

    test.each(['%', '_', '*', '?', '[a-z]', '\\', '"', "' OR 1=1 --", 'his table', 'his\0table'])(
      'does not find "his chair" by %j',
      async (searchText) => {
        await saveRecord('journalEntry', { text: 'his chair', prompt: null });
        expect(await countMatches(searchText)).toBe(0);
      }
    );

    test('returns an excerpt that marks the matches', async () => {
      await saveRecord('journalEntry', {
        text: 'A long day at home.\nThe roses by the shed are out',
      });
      const { items } = await repository.listJournalPage(FIRST_PAGE, 'roses shed');
      const markedParts = items[0].excerpt.map(({ text, isMatch }) =>
        isMatch ? `[${text}]` : text
      );
      expect(markedParts.join('')).toBe('…at home. The [roses] by the [shed] are out');
    });

    test('finds nothing for search text longer than any entry', async () => {
      await saveRecord('journalEntry', { text: '*'.repeat(10_000) });
      expect(await countMatches('*'.repeat(60_000))).toBe(0);
    });

    test('matches only the current text of an edited entry', async () => {
      await saveRecord('journalEntry', { text: 'winter' });
      await saveRecord('journalEntry', { text: 'spring' });
      expect([await countMatches('winter'), await countMatches('spring')]).toEqual([0, 1]);
    });

    test('pages through matches only', async () => {
      for (const [id, text] of Object.entries({ a: 'rose', b: 'oak', c: 'rose', d: 'rose' })) {
        await saveRecord('journalEntry', { id, text });
      }
      const { nextCursor } = await repository.listJournalPage({ cursor: null, limit: 2 }, 'rose');
      const page = await repository.listJournalPage({ cursor: nextCursor, limit: 2 }, 'rose');
      expect(page).toMatchObject({ items: [{ id: 'a' }], nextCursor: null });
    });
  });

  test('orders an entry dated to an earlier day by that day', async () => {
    await saveRecord('journalEntry', {
      id: 'a',
      localDate: '2026-06-02',
      createdAt: getTimestamp(2),
    });
    await saveRecord('journalEntry', {
      id: 'b',
      localDate: '2026-06-01',
      createdAt: getTimestamp(3),
    });
    expect(getIds(await repository.journalEntry.list())).toEqual(['b', 'a']);
  });

  describe('queries', () => {
    beforeEach(async () => {
      await saveRecord('exerciseSession', { id: 'a', intensityAfter: null, completed: false });
      await saveRecord('exerciseSession', { id: 'b', intensityAfter: 2, completed: true });
      await saveRecord('exerciseSession', { id: 'c', intensityAfter: 10, completed: true });
      await saveRecord('exerciseSession', { id: 'd', intensityAfter: 10, completed: true });
    });

    test.each([
      [{ intensityAfter: 10 }, ['c', 'd']],
      [{ intensityAfter: null }, ['a']],
      [{ completed: false }, ['a']],
      [{ intensityAfter: { not: null } }, ['b', 'c', 'd']],
      [{ intensityAfter: { not: 10 } }, ['a', 'b']],
      [{ intensityAfter: { max: 2 } }, ['b']],
      [{ intensityAfter: { min: 0, max: 10 }, id: { min: 'c' } }, ['c', 'd']],
    ])('filter by %j', async (filter, expectedIds) => {
      expect(getIds(await repository.exerciseSession.list(filter))).toEqual(expectedIds);
    });

    test('page through matching records only', async () => {
      const listPage = (cursor) =>
        repository.exerciseSession.listPage({ cursor, limit: 2 }, { completed: true });
      const { nextCursor } = await listPage(null);
      expect(await listPage(nextCursor)).toMatchObject({ items: [{ id: 'b' }], nextCursor: null });
    });

    test.each([
      [undefined, 3],
      [2, 2],
    ])('count with maxCount %s as %i', async (maxCount, expectedCount) => {
      expect(await repository.exerciseSession.count({ completed: true }, maxCount)).toBe(
        expectedCount
      );
    });

    test('count by fields in ascending order', async () => {
      expect(await repository.exerciseSession.countBy(['intensityAfter', 'completed'])).toEqual([
        { intensityAfter: null, completed: false, count: 1 },
        { intensityAfter: 2, completed: true, count: 1 },
        { intensityAfter: 10, completed: true, count: 2 },
      ]);
    });
  });
});
