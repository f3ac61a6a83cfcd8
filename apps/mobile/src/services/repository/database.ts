import { memoizeUntilRejected } from './memoizeUntilRejected';
import { migrateDatabase } from './migrations';
import type { SqlConnection, SqlDriver } from './SqlDriver';

/** Per-connection settings. None of them writes to the file. */
const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
  // Also syncs the directory after the journal is deleted, so a commit survives power loss.
  'PRAGMA synchronous = EXTRA',
  // Keeps text out of temporary files, for which Android has no default directory.
  'PRAGMA temp_store = MEMORY',
];

/** Every statement waits for open(), so none reaches a database that failed its version check. */
export function createDatabase(connection: SqlDriver) {
  const open = memoizeUntilRejected(async () => {
    await Promise.all(CONNECTION_PRAGMAS.map((sql) => connection.query({ sql })));
    await migrateDatabase(connection);
  });
  let lastExclusiveTask: Promise<unknown> = Promise.resolve();

  function runShared<Result>(task: (connection: SqlConnection) => Promise<Result>) {
    return lastExclusiveTask.then(open).then(() => task(connection));
  }

  /** Later statements wait until the task has settled. */
  function runExclusive<Result>(task: (connection: SqlConnection) => Promise<Result>) {
    const result = runShared(task);
    lastExclusiveTask = Promise.allSettled([result]);
    return result;
  }

  const sharedConnection: SqlConnection = {
    query: (statement) => runShared(() => connection.query(statement)),
    batch: (statements) => runShared(() => connection.batch(statements)),
  };
  return { ...sharedConnection, open, runExclusive };
}
