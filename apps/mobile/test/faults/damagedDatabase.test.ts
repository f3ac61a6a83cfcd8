/** @jest-environment ./test/repository/sqliteEnvironment.js */
import fs from 'node:fs';

import { buildRecord, buildSaveChanges, FIXTURE_RECORD_LISTS } from '@test/fixtures/records';

import { SCHEMA_VERSION } from '@/services/repository/migrations';
import {
  DamagedDatabaseError,
  NewerDatabaseError,
  UnreadableRecordError,
} from '@/services/repository/Repository';

import { PAGE_SIZE_BYTES } from './pageDamage';
import { createTemporaryDatabase } from './temporaryDatabase';

const HEADER_SIZE_BYTES = 100;
const USER_VERSION_OFFSET = 60;

const setUserVersion = (version) => (bytes) => {
  bytes.writeInt32BE(version, USER_VERSION_OFFSET);
  return bytes;
};

async function createModifiedDatabase(modifyBytes) {
  const database = createTemporaryDatabase();
  await database.connect().repository.applyChanges(buildSaveChanges(FIXTURE_RECORD_LISTS));
  const { repository } = database.connect();
  const originalBytes = database.readAllBytes();
  const modifiedBytes = modifyBytes(Buffer.from(originalBytes));
  fs.writeFileSync(database.filePath, modifiedBytes);
  return { database, repository, originalBytes, modifiedBytes };
}

describe.each([
  ['an overwritten header', (bytes) => bytes.fill(0, 0, HEADER_SIZE_BYTES)],
  ['an overwritten schema', (bytes) => bytes.fill(0xff, HEADER_SIZE_BYTES, PAGE_SIZE_BYTES)],
  ['a missing last page', (bytes) => bytes.subarray(0, -PAGE_SIZE_BYTES)],
  ['a zeroed schema version', setUserVersion(0)],
])('a database with %s', (_description, modifyBytes) => {
  test('is reported as damaged, and is unchanged by an attempted write', async () => {
    const { database, repository, modifiedBytes } = await createModifiedDatabase(modifyBytes);
    await expect(repository.profile.save(buildRecord('profile'))).rejects.toThrow(
      DamagedDatabaseError
    );
    expect(database.readAllBytes().equals(modifiedBytes)).toBe(true);
  });

  test('can be rescued', async () => {
    const { repository } = await createModifiedDatabase(modifyBytes);
    await repository.rescue();
    expect(await repository.journalEntry.list()).toEqual(FIXTURE_RECORD_LISTS.journalEntry);
  });

  test('can be erased', async () => {
    const { database, repository } = await createModifiedDatabase(modifyBytes);
    await repository.eraseAll();
    expect(await repository.journalEntry.list()).toEqual([]);
    expect(database.readAllBytes().includes('roses')).toBe(false);
  });
});

describe('a database from a newer release', () => {
  const setNewerVersion = setUserVersion(SCHEMA_VERSION + 1);

  test.each(['open', 'eraseAll', 'rescue', 'compact'])('is untouched by %s', async (methodName) => {
    const { database, repository, modifiedBytes } = await createModifiedDatabase(setNewerVersion);
    await expect(repository[methodName]()).rejects.toThrow(NewerDatabaseError);
    expect(database.readAllBytes().equals(modifiedBytes)).toBe(true);
  });

  test('is untouched by rescue even when it is damaged', async () => {
    const { database, repository, modifiedBytes } = await createModifiedDatabase((bytes) =>
      setNewerVersion(bytes.fill(0xff, HEADER_SIZE_BYTES, PAGE_SIZE_BYTES))
    );
    await expect(repository.rescue()).rejects.toThrow(NewerDatabaseError);
    expect(fs.readFileSync(database.filePath).equals(modifiedBytes)).toBe(true);
  });
});

test('opens on a retry once the file is readable', async () => {
  const { database, repository, originalBytes } = await createModifiedDatabase((bytes) =>
    bytes.fill(0)
  );
  await expect(repository.open()).rejects.toThrow(/not a database/);
  fs.writeFileSync(database.filePath, originalBytes);
  expect(await repository.journalEntry.list()).toEqual(FIXTURE_RECORD_LISTS.journalEntry);
});

describe('invalid rows between valid rows', () => {
  const getIds = (records) => records.map(({ id }) => id);
  let repository;

  beforeEach(async () => {
    const connection = createTemporaryDatabase().connect();
    repository = connection.repository;
    const ids = [...'abcdefgh'];
    await repository.applyChanges(
      buildSaveChanges({
        checkIn: ids.map((id) => buildRecord('checkIn', { id })),
        journalEntry: ids.map((id) => buildRecord('journalEntry', { id })),
      })
    );
    await connection.driver.batch([
      { sql: "UPDATE checkIn SET mood = 9 WHERE id IN ('a', 'd', 'e', 'f')" },
      { sql: "UPDATE checkIn SET tags = '[' WHERE id = 'g'" },
      { sql: "UPDATE journalEntry SET updatedAt = '' WHERE id NOT IN ('b', 'h')" },
    ]);
  });

  test('are omitted from a list', async () => {
    expect(getIds(await repository.checkIn.list())).toEqual(['b', 'c', 'h']);
  });

  test('reject a read by id', async () => {
    await expect(repository.checkIn.get('g')).rejects.toThrow(UnreadableRecordError);
  });

  test('neither shorten a page nor end paging early', async () => {
    const firstPage = await repository.checkIn.listPage({ cursor: null, limit: 2 });
    const secondPage = await repository.checkIn.listPage({
      cursor: firstPage.nextCursor,
      limit: 2,
    });
    expect(getIds(firstPage.items)).toEqual(['h', 'c']);
    expect(secondPage).toMatchObject({ items: [{ id: 'b' }], nextCursor: null });
  });

  test('are omitted from search results', async () => {
    const page = await repository.listJournalPage({ cursor: null, limit: 2 }, 'roses');
    expect(getIds(page.items)).toEqual(['h', 'b']);
  });

  test('contribute no out-of-range mood to the chart', async () => {
    const moods = await repository.checkIn.countBy(['mood']);
    expect(moods).toEqual([{ mood: 2, count: 4 }]);
  });
});
