/** @jest-environment ./test/repository/sqliteEnvironment.js */
import { buildRecord } from '@test/fixtures/records';
import { setFileOperationHook } from '@test/repository/fileVfs';

import { computeExpectedState, readState, sampleOperationIndexes } from './databaseState';
import { SCENARIOS } from './scenarios';
import { createTemporaryDatabase } from './temporaryDatabase';

const SAMPLE_COUNT = process.env.LINDEN_ALL_FAULTS ? 50 : 4;
const TIMEOUT_MS = 600_000;

function throwDiskFull() {
  throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
}

function failWritesFrom(firstOperationIndex) {
  let operationIndex = 0;
  setFileOperationHook((operation) => {
    if (operationIndex++ >= firstOperationIndex && operation === 'write') throwDiskFull();
  });
}

/** Stops at the first rejected transaction, then lets writes succeed again. */
async function runUntilDiskFull(scenario, operationIndex) {
  const connection = createTemporaryDatabase().connect();
  await scenario.setUp(connection);
  failWritesFrom(operationIndex);
  let resolvedCount = 0;
  try {
    for (const runTransaction of scenario.transactions) {
      await runTransaction(connection.repository);
      resolvedCount++;
    }
  } catch (error) {
    if (!error.message.includes('SQLITE_FULL')) throw error;
  }
  setFileOperationHook(null);
  return { connection, resolvedCount };
}

describe.each(Object.entries(SCENARIOS))('a disk that fills during a %s', (_name, scenario) => {
  test(
    'leaves exactly the resolved transactions',
    async () => {
      for (const index of await sampleOperationIndexes(scenario, SAMPLE_COUNT)) {
        const { connection, resolvedCount } = await runUntilDiskFull(scenario, index);
        expect(await readState(connection)).toEqual(
          await computeExpectedState(scenario, resolvedCount)
        );
      }
    },
    TIMEOUT_MS
  );

  test('allows a retry on the same connection', async () => {
    const [index] = await sampleOperationIndexes(scenario, 1);
    const { connection, resolvedCount } = await runUntilDiskFull(scenario, index);
    await scenario.transactions[resolvedCount](connection.repository);
    expect(await readState(connection)).toEqual(
      await computeExpectedState(scenario, resolvedCount + 1)
    );
  });
});

test('opens and reads an existing database on a full disk', async () => {
  const database = createTemporaryDatabase();
  await database.connect().repository.journalEntry.save(buildRecord('journalEntry'));
  failWritesFrom(0);
  expect(await database.connect().repository.journalEntry.list()).toHaveLength(1);
});

test('Erase succeeds when there is no space to compact the file', async () => {
  const database = createTemporaryDatabase();
  const { repository } = database.connect();
  await repository.journalEntry.save(buildRecord('journalEntry', { text: 'roses' }));
  setFileOperationHook((operation) => {
    // Deleting the rollback journal is the commit.
    if (operation === 'delete') failWritesFrom(0);
  });
  await repository.eraseAll();
  expect(database.readAllBytes().includes('roses')).toBe(false);
});
