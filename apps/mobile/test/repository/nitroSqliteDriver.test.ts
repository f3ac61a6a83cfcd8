/** @jest-environment ./test/repository/sqliteEnvironment.js */
import { NitroSQLite, resetNitroSqlite } from '@test/doubles/nitroSqlite';
import { buildRecord, buildSaveChanges, FIXTURE_RECORD_LISTS } from '@test/fixtures/records';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { listAllRecords } from '@/services/repository/listAllRecords';
import { createNitroSqliteDriver } from '@/services/repository/nitroSqliteDriver';
import { createSqlRepository } from '@/services/repository/sqlRepository';

jest.mock('react-native-nitro-sqlite', () => jest.requireActual('@test/doubles/nitroSqlite'));
jest.mock('react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  DocumentDirectoryPath: '/files',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: async () => [],
  readFile: async () => 'AP8=',
}));

let repository;
let nativeOpen;

beforeEach(() => {
  nativeOpen = jest.spyOn(NitroSQLite.native, 'open');
  repository = createSqlRepository(createNitroSqliteDriver());
});

afterEach(() => {
  jest.restoreAllMocks();
  RNFS.mkdir.mockReset();
  resetNitroSqlite();
});

test('does not connect before the first call', () => {
  expect(RNFS.mkdir).not.toHaveBeenCalled();
  expect(nativeOpen).not.toHaveBeenCalled();
});

test('opens database/linden.sqlite once for concurrent first calls', async () => {
  await Promise.all([repository.open(), repository.profile.list(), repository.checkIn.list()]);
  expect(nativeOpen.mock.calls).toEqual([['linden.sqlite', 'database']]);
});

test('excludes the database directory from backups on iOS', async () => {
  await repository.open();
  expect(RNFS.mkdir).toHaveBeenCalledWith('/Library/Application Support/database', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('does not create a database when the backup exclusion fails', async () => {
  RNFS.mkdir.mockRejectedValueOnce(new Error('EACCES'));
  await expect(repository.open()).rejects.toThrow('EACCES');
  expect(nativeOpen).not.toHaveBeenCalled();
});

test('leaves directory creation to the library on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await repository.open();
  expect(RNFS.mkdir).not.toHaveBeenCalled();
});

test('connects again after a failed connection', async () => {
  nativeOpen.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await expect(repository.open()).rejects.toThrow('unable to open database file');
  expect(await repository.profile.list()).toEqual([]);
});

test('connects when a native connection outlived a JavaScript reload', async () => {
  NitroSQLite.native.open('linden.sqlite', 'database');
  expect(await repository.profile.list()).toEqual([]);
});

test('round-trips a record of every type', async () => {
  await repository.applyChanges(buildSaveChanges(FIXTURE_RECORD_LISTS));
  expect(await listAllRecords(repository)).toEqual(FIXTURE_RECORD_LISTS);
});

test('executes calls in order while the queue is busy', async () => {
  const [, , entries] = await Promise.all([
    repository.journalEntry.save(buildRecord('journalEntry', { text: 'First' })),
    repository.journalEntry.save(buildRecord('journalEntry', { text: 'Second' })),
    repository.journalEntry.list(),
  ]);
  expect(entries).toMatchObject([{ text: 'Second' }]);
});

test('accepts an empty batch', async () => {
  await expect(repository.applyChanges([])).resolves.toBeUndefined();
});

test('keeps the text after a NUL character', async () => {
  await repository.journalEntry.save(buildRecord('journalEntry', { text: 'before\0 after' }));
  expect(await repository.journalEntry.list()).toMatchObject([{ text: 'before after' }]);
});

test('accepts a write after a failed batch', async () => {
  await expect(repository.action.save(buildRecord('action'))).rejects.toThrow(/FOREIGN KEY/);
  await repository.value.save(buildRecord('value'));
  expect(await repository.value.list()).toHaveLength(1);
});

test('closes after the queued calls, and connects again', async () => {
  const driver = createNitroSqliteDriver();
  await Promise.all([driver.query({ sql: 'SELECT 1' }), driver.close()]);
  await driver.query({ sql: 'SELECT 1' });
  expect(nativeOpen).toHaveBeenCalledTimes(2);
});

test.each([
  ['ios', '/Library/Application Support/database'],
  ['android', '/files/database'],
])('renames a file within the database directory on %s', async (os, directoryPath) => {
  jest.replaceProperty(Platform, 'OS', os);
  await createNitroSqliteDriver().renameFile('a', 'b');
  expect(RNFS.moveFile).toHaveBeenLastCalledWith(`${directoryPath}/a`, `${directoryPath}/b`);
});

test('reads a file as one character per byte', async () => {
  expect(await createNitroSqliteDriver().readFile('a')).toBe('\x00\xff');
});
