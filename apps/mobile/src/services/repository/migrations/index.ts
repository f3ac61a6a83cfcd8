import { createSliceReporter } from '@linden/shared';

import { NewerDatabaseError } from '../Repository';
import type { SqlConnection } from '../SqlDriver';
import { runTransaction } from '../transaction';
import type { Migration } from './Migration';
import { migrateToVersion1 } from './version1';
import { migrateToVersion2 } from './version2';

/** Append only: a released migration is never edited. Index 0 produces schema version 1. */
const MIGRATIONS: readonly Migration[] = [migrateToVersion1, migrateToVersion2];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Applies all pending migrations and the new user_version in one transaction. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query({ sql: 'PRAGMA user_version' });
  const storedVersion = Number(row?.user_version);
  if (storedVersion === SCHEMA_VERSION) return;
  if (storedVersion > SCHEMA_VERSION) {
    throw new NewerDatabaseError(
      `Schema version ${storedVersion} is newer than the supported version ${SCHEMA_VERSION}`
    );
  }

  // With foreign keys on, dropping a table would delete the rows that refer to it. The pragma has
  // no effect inside a transaction.
  await connection.query({ sql: 'PRAGMA foreign_keys = OFF' });
  await runTransaction(connection, async () => {
    const reportSlice = createSliceReporter();
    for (const migrate of MIGRATIONS.slice(storedVersion)) await migrate(connection, reportSlice);
    await connection.query({ sql: `PRAGMA user_version = ${SCHEMA_VERSION}` });
  });
  await connection.query({ sql: 'PRAGMA foreign_keys = ON' });
}
