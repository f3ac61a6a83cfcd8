import type { ProgressListener } from '@linden/shared';

import { isDamageError, openDatabase } from './openDatabase';
import { DamagedDatabaseError } from './Repository';
import { deleteDamagedFiles, listDamagedFiles } from './rescue/damagedFiles';
import { rescueDatabase } from './rescue/rescueDatabase';
import { DATABASE_FILE_NAME, type SqlConnection, type SqlDriver } from './SqlDriver';
import { eraseAllTables } from './writes';

type Task<Result> = (connection: SqlConnection) => Promise<Result>;

/** Every statement waits for open(), so none reaches a database that failed its version check. */
export function createDatabase(driver: SqlDriver) {
  const damageListeners = new Set<() => void>();
  let opening: Promise<void> | null = null;
  let progressListener: ProgressListener | undefined;
  let lastExclusiveTask: Promise<unknown> = Promise.resolve();

  function openOnce(): Promise<void> {
    opening ??= openDatabase(driver, (fraction) => progressListener?.(fraction)).catch(
      (error: unknown) => {
        opening = null;
        throw error;
      }
    );
    return opening;
  }

  function enqueueShared<Result>(task: () => Promise<Result>): Promise<Result> {
    return lastExclusiveTask.then(task).catch((error: unknown) => {
      if (!isDamageError(error)) throw error;
      damageListeners.forEach((listener) => listener());
      throw new DamagedDatabaseError(String(error));
    });
  }

  /** Later statements wait until the task has settled. */
  function enqueueExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = enqueueShared(task);
    lastExclusiveTask = Promise.allSettled([result]);
    return result;
  }

  async function runWhenOpen<Result>(task: Task<Result>): Promise<Result> {
    await openOnce();
    return task(driver);
  }

  async function eraseDatabase(): Promise<void> {
    try {
      await openOnce();
      // Before the profile, because a damaged file without a profile is an interrupted rescue.
      await deleteDamagedFiles(driver, await listDamagedFiles(driver));
      await eraseAllTables(driver);
    } catch (error) {
      if (!isDamageError(error)) throw error;
      opening = null;
      await deleteDamagedFiles(driver, await listDamagedFiles(driver));
      await driver.close();
      await driver.deleteFile(DATABASE_FILE_NAME);
    }
  }

  const sharedConnection: SqlConnection = {
    query: (statement) => enqueueShared(() => runWhenOpen(() => driver.query(statement))),
    batch: (statements) => enqueueShared(() => runWhenOpen(() => driver.batch(statements))),
  };
  return {
    ...sharedConnection,
    open: (onProgress?: ProgressListener) => {
      progressListener = onProgress ?? progressListener;
      return enqueueShared(openOnce);
    },
    runExclusive: <Result>(task: Task<Result>) => enqueueExclusive(() => runWhenOpen(task)),
    erase: () => enqueueExclusive(eraseDatabase),
    rescue: (onProgress?: ProgressListener) =>
      enqueueExclusive(() => {
        opening = null;
        return rescueDatabase(driver, onProgress);
      }),
    subscribeToDamage: (listener: () => void) => {
      damageListeners.add(listener);
      return () => void damageListeners.delete(listener);
    },
  };
}
