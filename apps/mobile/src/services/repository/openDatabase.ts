import { SINGLETON_ID, type ProgressListener } from '@linden/shared';

import { migrateDatabase } from './migrations';
import { countRows, getRecord } from './reads';
import { DamagedDatabaseError, UnreadableRecordError } from './Repository';
import { listDamagedFiles } from './rescue/damagedFiles';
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

// The phone's binding gives a message but no result code.
const CORRUPTION_MESSAGE = /malformed|not a database|unsupported file format/;
/** A migration that fails like this would fail at every launch. */
const UNEXPECTED_CONTENT_MESSAGE = /already exists|no such table|constraint failed/;

export function isDamageError(error: unknown): boolean {
  return error instanceof DamagedDatabaseError || CORRUPTION_MESSAGE.test(String(error));
}

/** The database is the empty successor of fileName, whose records have not been copied yet. */
export class UnfinishedRescueError extends DamagedDatabaseError {
  readonly fileName: string;

  constructor(fileName: string) {
    super(`The rescue of ${fileName} did not finish`);
    this.fileName = fileName;
  }
}

export async function prepareConnection(connection: SqlConnection, onProgress?: ProgressListener) {
  await Promise.all(CONNECTION_PRAGMAS.map((sql) => connection.query({ sql })));
  await migrateDatabase(connection, onProgress);
}

export async function openDatabase(
  driver: SqlDriver,
  onProgress?: ProgressListener
): Promise<void> {
  try {
    await prepareConnection(driver, onProgress);
    if (await getRecord(driver, 'profile', SINGLETON_ID)) return;
    if ((await countRows(driver, 'profile')) > 0) {
      throw new UnreadableRecordError(`The id of the profile row is not "${SINGLETON_ID}"`);
    }
    // A finished rescue always writes a profile.
    const damagedFile = (await listDamagedFiles(driver)).at(-1);
    if (damagedFile) throw new UnfinishedRescueError(damagedFile.name);
  } catch (error) {
    // Opening without the profile would turn the lock off.
    const isDamage =
      error instanceof UnreadableRecordError || UNEXPECTED_CONTENT_MESSAGE.test(String(error));
    throw isDamage ? new DamagedDatabaseError(String(error)) : error;
  }
}
