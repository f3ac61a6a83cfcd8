import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { setFileOperationHook } from '@test/repository/fileVfs';
import { createNodeSqliteDriver } from '@test/repository/nodeSqliteDriver';

import { createSqlRepository } from '@/services/repository/sqlRepository';

const cleanupCallbacks: (() => void)[] = [];

afterEach(() => {
  setFileOperationHook(null);
  for (const cleanUp of cleanupCallbacks.splice(0)) cleanUp();
});

/** A database path in a temporary directory that is deleted after the current test. */
export function createTemporaryDatabase() {
  const directoryPath = fs.mkdtempSync(path.join(os.tmpdir(), 'linden-'));
  const filePath = path.join(directoryPath, 'linden.sqlite');
  let driver;
  cleanupCallbacks.push(() => {
    driver?.close();
    fs.rmSync(directoryPath, { recursive: true });
  });

  return {
    filePath,
    /** Closes the previous connection, as a relaunch of the app does. */
    connect() {
      driver?.close();
      driver = createNodeSqliteDriver(filePath);
      return { driver, repository: createSqlRepository(driver) };
    },
    /** Includes any journal file beside the database. */
    readAllBytes: () =>
      Buffer.concat(
        fs.readdirSync(directoryPath).map((name) => fs.readFileSync(path.join(directoryPath, name)))
      ),
  };
}
