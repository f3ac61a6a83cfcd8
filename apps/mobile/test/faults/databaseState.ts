import { setFileOperationHook } from '@test/repository/fileVfs';
import { createNodeSqliteDriver } from '@test/repository/nodeSqliteDriver';

import { listAllRecords } from '@/services/repository/listAllRecords';
import { createSqlRepository } from '@/services/repository/sqlRepository';

import { createTemporaryDatabase } from './temporaryDatabase';

async function readContents(repository) {
  return {
    records: await listAllRecords(repository),
    journalPage: await repository.listJournalPage({ cursor: null, limit: 1000 }, ''),
  };
}

export async function readState({ repository, driver }) {
  const contents = await readContents(repository);
  const [row] = await driver.query({ sql: 'PRAGMA integrity_check' });
  return { ...contents, integrity: row.integrity_check };
}

/** The state after the first transactionCount transactions, computed in memory without faults. */
export async function computeExpectedState(scenario, transactionCount) {
  const driver = createNodeSqliteDriver();
  const repository = createSqlRepository(driver);
  await scenario.setUp({ driver, repository });
  for (const runTransaction of scenario.transactions.slice(0, transactionCount)) {
    await runTransaction(repository);
  }
  return { ...(await readContents(repository).finally(driver.close)), integrity: 'ok' };
}

/** Returns sampleCount indexes, spread evenly over the scenario's file operations. */
export async function sampleOperationIndexes(scenario, sampleCount) {
  const database = createTemporaryDatabase();
  await scenario.setUp(database.connect());
  const { repository } = database.connect();
  let operationCount = 0;
  setFileOperationHook(() => operationCount++);
  for (const runTransaction of scenario.transactions) await runTransaction(repository);
  setFileOperationHook(null);
  return Array.from({ length: sampleCount }, (_, index) =>
    Math.floor(((index + 0.5) * operationCount) / sampleCount)
  );
}
