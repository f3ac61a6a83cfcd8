import {
  countRecords,
  createLockedProfile,
  listSaveChanges,
  readRecordLists,
  scaleProgress,
  type ProgressListener,
} from '@linden/shared';

import { assertSupportedVersion, listSchemaLayouts } from '../migrations';
import {
  isDamageError,
  openDatabase,
  prepareConnection,
  UnfinishedRescueError,
} from '../openDatabase';
import type { RescueResult } from '../Repository';
import { DATABASE_FILE_NAME, type SqlDriver } from '../SqlDriver';
import { importChanges } from '../writes';
import { setDatabaseAside } from './damagedFiles';
import { extractRecords } from './extractRecords';
import { parseSqliteFile } from './sqliteFile';

/** Returns the database's own name, unless an interrupted rescue has already moved it. */
async function findDamagedFileName(driver: SqlDriver): Promise<string> {
  try {
    await openDatabase(driver);
  } catch (error) {
    if (error instanceof UnfinishedRescueError) return error.fileName;
    if (!isDamageError(error)) throw error;
  }
  return DATABASE_FILE_NAME;
}

/** Can be repeated after a failure or a kill at any point. The caller must exclude other statements. */
export async function rescueDatabase(
  driver: SqlDriver,
  onProgress?: ProgressListener
): Promise<RescueResult> {
  const fileName = await findDamagedFileName(driver);
  await driver.close();
  const file = parseSqliteFile(await driver.readFile(fileName));
  assertSupportedVersion(file.userVersion ?? 0);
  if (fileName === DATABASE_FILE_NAME) await setDatabaseAside(driver);
  else await driver.deleteFile(DATABASE_FILE_NAME);

  const layouts = await listSchemaLayouts(driver);
  const { lists, version } = await extractRecords(file, layouts, scaleProgress(onProgress, 0, 0.4));
  const { records } = await readRecordLists(lists, version, scaleProgress(onProgress, 0.4, 0.7));
  const isProfileReplaced = records.profile.length === 0;
  const profile = isProfileReplaced ? [createLockedProfile()] : records.profile;

  await prepareConnection(driver);
  await importChanges(
    driver,
    listSaveChanges({ ...records, profile }),
    scaleProgress(onProgress, 0.7, 1)
  );
  return {
    recordCount: countRecords(records),
    journalEntryCount: records.journalEntry.length,
    isProfileReplaced,
  };
}
