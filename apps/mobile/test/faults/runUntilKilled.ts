// The child process of processKill.test.ts. It writes one byte to stdout per resolved transaction.
import fs from 'node:fs';

import { createSqlRepository } from '../../src/services/repository/sqlRepository';
import { setFileOperationHook } from '../repository/fileVfs';
import { createNodeSqliteDriver } from '../repository/nodeSqliteDriver';
import { SCENARIOS } from './scenarios';

async function runUntilKilled({ filePath, scenarioName, killOperationIndex, isJournalDisabled }) {
  const driver = createNodeSqliteDriver(filePath);
  if (isJournalDisabled) await driver.query({ sql: 'PRAGMA journal_mode = OFF' });

  let operationIndex = 0;
  setFileOperationHook(() => {
    if (operationIndex++ === killOperationIndex) process.kill(process.pid, 'SIGKILL');
  });

  const repository = createSqlRepository(driver);
  for (const runTransaction of SCENARIOS[scenarioName].transactions) {
    await runTransaction(repository);
    fs.writeSync(process.stdout.fd, '.');
  }
}

void runUntilKilled(JSON.parse(process.argv[2]));
