/** @jest-environment ./test/repository/sqliteEnvironment.js */
import fs from 'node:fs';

import { mergeBackup, RECORD_REFERENCES, RECORD_TYPES } from '@linden/shared';
import { buildRecord, buildSaveChanges, FIXTURE_RECORD_LISTS } from '@test/fixtures/records';
import { buildVersion1Lists, populateVersion1 } from '@test/fixtures/version1';
import { setFileOperationHook } from '@test/repository/fileVfs';
import fc from 'fast-check';

import { listAllRecords } from '@/services/repository/listAllRecords';
import { DamagedDatabaseError } from '@/services/repository/Repository';

import { PAGE_SIZE_BYTES, zeroPage, zeroRootPage } from './pageDamage';
import { createTemporaryDatabase } from './temporaryDatabase';

const PROPERTY_OPTIONS = {
  seed: 1,
  numRuns: process.env.LINDEN_ALL_FAULTS ? 300 : 12,
  endOnFailure: true,
};
const TIMEOUT_MS = 600_000;
const MIN_ENTRY_LENGTH = 500;
const MAX_ENTRIES_PER_PAGE = Math.floor(PAGE_SIZE_BYTES / MIN_ENTRY_LENGTH);

/** The entries fill many leaves under an interior page, and every tenth has overflow pages. */
const STORED_LISTS = {
  ...FIXTURE_RECORD_LISTS,
  journalEntry: Array.from({ length: 40 }, (_, index) => {
    const id = `entry-${String(index).padStart(2, '0')}`;
    const length = index % 10 === 0 ? 10_000 : MIN_ENTRY_LENGTH;
    return buildRecord('journalEntry', { id, text: ''.padEnd(length, `${id} é語 `) });
  }),
};

let storedBytes;

function createDatabaseFrom(bytes) {
  const database = createTemporaryDatabase();
  fs.writeFileSync(database.filePath, bytes);
  return database;
}

beforeAll(async () => {
  const database = createTemporaryDatabase();
  await database.connect().repository.applyChanges(buildSaveChanges(STORED_LISTS));
  storedBytes = database.readAllBytes();
});

describe.each(RECORD_TYPES)('a zeroed root page of table %s', (damagedType) => {
  test('is reported, and a rescue keeps the records of every unrelated table', async () => {
    const { repository } = await zeroRootPage(createDatabaseFrom(storedBytes), damagedType);
    await expect(listAllRecords(repository)).rejects.toThrow(DamagedDatabaseError);
    await repository.rescue();

    const expectedLists = { ...STORED_LISTS };
    delete expectedLists[damagedType];
    for (const { parentType, childType } of RECORD_REFERENCES) {
      if (parentType === damagedType) delete expectedLists[childType];
    }
    expect(await listAllRecords(repository)).toMatchObject(expectedLists);
  });

  test('does not prevent Erase', async () => {
    const database = createDatabaseFrom(storedBytes);
    await (await zeroRootPage(database, damagedType)).repository.eraseAll();
    expect(database.readAllBytes().includes('2026-05-')).toBe(false);
  });
});

test('a zeroed page of entry text is reported, even the last page of a long entry', async () => {
  const database = createTemporaryDatabase();
  const entry = buildRecord('journalEntry', { text: `${'a'.repeat(6000)}THE END` });
  await database.connect().repository.journalEntry.save(entry);
  const bytes = database.readAllBytes();
  zeroPage(bytes, Math.ceil(bytes.indexOf('THE END') / PAGE_SIZE_BYTES));
  const { repository } = createDatabaseFrom(bytes).connect();
  await expect(repository.journalEntry.get(entry.id)).rejects.toThrow(DamagedDatabaseError);
});

describe('a rescue', () => {
  test.each(['journalEntry', 'journalSearch', 'journalEntryByOrder', 'compactionRequest'])(
    'loses nothing when the root page of %s, which holds no record, is zeroed',
    async (name) => {
      const { repository } = await zeroRootPage(createDatabaseFrom(storedBytes), name);
      expect(await repository.rescue()).toMatchObject({
        journalEntryCount: 40,
        isProfileReplaced: false,
      });
      expect(await listAllRecords(repository)).toEqual(STORED_LISTS);
    }
  );

  test('keeps the steps of a lost item under a placeholder', async () => {
    const { repository } = await zeroRootPage(createDatabaseFrom(storedBytes), 'avoidedItem');
    await repository.rescue();
    expect(await listAllRecords(repository)).toMatchObject({
      avoidedItem: [{ text: 'Other steps' }],
      approachStep: [{ text: STORED_LISTS.approachStep[0].text }],
    });
  });

  test('keeps every entry when the first page is zeroed', async () => {
    const { repository } = createDatabaseFrom(zeroPage(Buffer.from(storedBytes), 1)).connect();
    await repository.rescue();
    expect(await repository.journalEntry.list()).toEqual(STORED_LISTS.journalEntry);
  });

  test(
    'loses at most the entries of one page, whichever page is overwritten',
    () =>
      fc.assert(
        fc.asyncProperty(
          fc.noBias(fc.nat()),
          fc.oneof(
            fc.constant(Uint8Array.of(0)),
            fc.uint8Array({ minLength: 1 }),
            fc.constant(Uint8Array.of(13, 0, 0, 1))
          ),
          async (pageIndex, pattern) => {
            const start = (pageIndex * PAGE_SIZE_BYTES) % storedBytes.length;
            const bytes = Buffer.from(storedBytes).fill(pattern, start, start + PAGE_SIZE_BYTES);
            const { repository } = createDatabaseFrom(bytes).connect();
            await repository.rescue();
            const texts = (await repository.journalEntry.list()).map(({ text }) => text);
            const lostEntries = STORED_LISTS.journalEntry.filter(
              ({ text }) => !texts.includes(text)
            );
            expect(lostEntries.length).toBeLessThanOrEqual(MAX_ENTRIES_PER_PAGE);
          }
        ),
        PROPERTY_OPTIONS
      ),
    TIMEOUT_MS
  );

  test('keeps the start of an entry whose overflow page is zeroed', async () => {
    // Only an overflow page holds this much of one entry.
    const offset = storedBytes.indexOf('entry-30 é語 '.repeat(271));
    const pageNumber = Math.ceil(offset / PAGE_SIZE_BYTES);
    const { repository } = createDatabaseFrom(
      zeroPage(Buffer.from(storedBytes), pageNumber)
    ).connect();
    await repository.rescue();
    expect((await repository.journalEntry.get('entry-30')).text).toMatch(/^entry-30 é語 .*\.\.\.$/);
  });

  test('does not bring back deleted entries', async () => {
    const database = createDatabaseFrom(storedBytes);
    const deletes = STORED_LISTS.journalEntry
      .slice(20)
      .map(({ id }) => ({ operation: 'delete', type: 'journalEntry', id }));
    await database.connect().repository.applyChanges(deletes);
    const { repository } = await zeroRootPage(database, 'journalEntry');
    await repository.rescue();
    expect(await repository.journalEntry.list()).toEqual(STORED_LISTS.journalEntry.slice(0, 20));
  });

  test('upgrades a version 1 database that is too damaged to migrate', async () => {
    const database = createTemporaryDatabase();
    await populateVersion1(database.connect().driver, 100);
    const { repository } = await zeroRootPage(database, 'journalEntry');
    await expect(repository.open()).rejects.toThrow(DamagedDatabaseError);
    await repository.rescue();
    const { journalEntry, action } = buildVersion1Lists(100);
    expect(await listAllRecords(repository)).toMatchObject({ journalEntry, action });
  });

  test.each(['textScale = 9', "id = 'defaulx'"])(
    'turns the lock on in place of a profile with %s',
    async (assignment) => {
      const database = createDatabaseFrom(storedBytes);
      const { driver, repository } = database.connect();
      await driver.query({ sql: `UPDATE profile SET ${assignment}` });
      await expect(repository.open()).rejects.toThrow(DamagedDatabaseError);
      await repository.rescue();
      expect(await repository.profile.list()).toMatchObject([{ lockEnabled: true }]);
    }
  );

  test.each([0, 1])(
    'is offered again after it stops with %i transactions committed',
    async (commitCount) => {
      const database = createDatabaseFrom(storedBytes);
      const damagedConnection = await zeroRootPage(database, 'journalEntry');
      let remainingCount = commitCount;
      setFileOperationHook((operation) => {
        // Only a commit syncs.
        if (operation === 'sync' && remainingCount === 0) throw new Error('Injected failure');
        if (operation === 'delete' && fs.statSync(database.filePath).size > 0) remainingCount = 0;
      });
      await expect(damagedConnection.repository.rescue()).rejects.toThrow(/IOERR/);
      setFileOperationHook(null);

      const { repository } = database.connect();
      await expect(repository.open()).rejects.toThrow(DamagedDatabaseError);
      await repository.rescue();
      expect(await listAllRecords(repository)).toEqual(STORED_LISTS);
    }
  );
});

describe('after a rescue', () => {
  let database;
  let driver;
  let repository;
  let damagedBytes;

  beforeEach(async () => {
    database = createDatabaseFrom(storedBytes);
    ({ driver, repository } = await zeroRootPage(database, 'checkIn'));
    damagedBytes = database.readAllBytes();
    await repository.rescue();
  });

  test('the damaged file is kept unchanged', async () => {
    const [{ name }] = await repository.listDamagedFiles();
    expect(Buffer.from(await driver.readFile(name), 'latin1').equals(damagedBytes)).toBe(true);
  });

  test('a backup restores what was lost', async () => {
    const { changes } = await mergeBackup(
      await listAllRecords(repository),
      STORED_LISTS,
      new Date()
    );
    await repository.importChanges(changes);
    expect(await listAllRecords(repository)).toEqual(STORED_LISTS);
  });

  test('Erase leaves no record in either file', async () => {
    await repository.eraseAll();
    expect(database.readAllBytes().includes('2026-05-')).toBe(false);
  });
});
