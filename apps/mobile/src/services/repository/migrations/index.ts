import { NewerDatabaseError } from '../Repository';
import type { SqlDriver } from '../SqlDriver';
import { INITIAL_SCHEMA } from './001-initialSchema';

/** Append only: a released migration is never edited. Index 0 produces schema version 1. */
const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Applies all pending migrations and the new user_version in one transaction. */
export async function migrateDatabase(driver: SqlDriver): Promise<void> {
  const [row] = await driver.query({ sql: 'PRAGMA user_version' });
  const storedVersion = Number(row?.user_version);
  if (storedVersion === SCHEMA_VERSION) return;
  if (storedVersion > SCHEMA_VERSION) {
    throw new NewerDatabaseError(
      `Schema version ${storedVersion} is newer than the supported version ${SCHEMA_VERSION}`
    );
  }
  const pendingSql = MIGRATIONS.slice(storedVersion).flat();
  await driver.batch([
    ...pendingSql.map((sql) => ({ sql })),
    { sql: `PRAGMA user_version = ${SCHEMA_VERSION}` },
  ]);
}
