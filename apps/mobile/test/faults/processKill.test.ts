/** @jest-environment ./test/repository/sqliteEnvironment.js */
import { spawnSync } from 'node:child_process';

import { computeExpectedState, readState, sampleOperationIndexes } from './databaseState';
import { SCENARIOS } from './scenarios';
import { createTemporaryDatabase } from './temporaryDatabase';

const KILL_COUNTS = process.env.LINDEN_ALL_FAULTS
  ? { write: 80, creation: 20, migration: 50, restore: 50 }
  : { write: 2, migration: 2, restore: 2 };
const TIMEOUT_MS = 600_000;

async function runAndKill(scenarioName, killOperationIndex, { isJournalDisabled = false } = {}) {
  const scenario = SCENARIOS[scenarioName];
  const database = createTemporaryDatabase();
  await scenario.setUp(database.connect());
  // Connecting is lazy, so this closes the file until the child has exited.
  const connection = database.connect();

  const options = {
    filePath: database.filePath,
    scenarioName,
    killOperationIndex,
    isJournalDisabled,
  };
  const child = spawnSync(
    process.execPath,
    ['--import', 'tsx', require.resolve('./runUntilKilled'), JSON.stringify(options)],
    { encoding: 'utf8' }
  );
  if (child.signal !== 'SIGKILL') throw new Error(`The child was not killed: ${child.stderr}`);

  const acknowledgedCount = child.stdout.length;
  // The transaction in progress may have committed without being acknowledged.
  const validStates = [
    await computeExpectedState(scenario, acknowledgedCount),
    await computeExpectedState(scenario, acknowledgedCount + 1),
  ];
  return { connection, validStates };
}

async function expectRecovery({ connection, validStates }) {
  expect(validStates).toContainEqual(await readState(connection));
}

test.each(Object.entries(KILL_COUNTS))(
  'recovers every acknowledged transaction after a kill during a %s (%i kills)',
  async (scenarioName, killCount) => {
    for (const index of await sampleOperationIndexes(SCENARIOS[scenarioName], killCount)) {
      await expectRecovery(await runAndKill(scenarioName, index));
    }
  },
  TIMEOUT_MS
);

test('negative control: recovery fails with the rollback journal disabled', async () => {
  const writtenPageCount = 10;
  const result = await runAndKill('restore', writtenPageCount, { isJournalDisabled: true });
  await expect(expectRecovery(result)).rejects.toThrow(/malformed/);
});
