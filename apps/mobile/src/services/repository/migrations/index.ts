import type { ProgressListener } from '@linden/shared';

import { NewerDatabaseError } from '../Repository';
import type { SqlConnection } from '../SqlDriver';
import { runTransaction } from '../transaction';
import type { Migration } from './Migration';
import { migrateToVersion1 } from './version1';
import { migrateToVersion2 } from './version2';

/** Append only: a released migration is never edited. Index 0 produces schema version 1. */
const MIGRATIONS: readonly Migration[] = [migrateToVersion1, migrateToVersion2];

export const SCHEMA_VERSION = MIGRATIONS.length;

export function assertSupportedVersion(version: number): void {
  if (version > SCHEMA_VERSION) {
    throw new NewerDatabaseError(
      `Schema version ${version} is newer than the supported version ${SCHEMA_VERSION}`
    );
  }
}

/** Applies all pending migrations and the new user_version in one transaction. */
export async function migrateDatabase(
  connection: SqlConnection,
  onProgress?: ProgressListener
): Promise<void> {
  const [row] = await connection.query({ sql: 'PRAGMA user_version' });
  const storedVersion = Number(row?.user_version);
  if (storedVersion === SCHEMA_VERSION) return;
  assertSupportedVersion(storedVersion);

  // With foreign keys on, dropping a table would delete the rows that refer to it. The pragma has
  // no effect inside a transaction.
  await connection.query({ sql: 'PRAGMA foreign_keys = OFF' });
  await runTransaction(connection, async () => {
    for (const migrate of MIGRATIONS.slice(storedVersion)) await migrate(connection, onProgress);
    await connection.query({ sql: `PRAGMA user_version = ${SCHEMA_VERSION}` });
  });
  await connection.query({ sql: 'PRAGMA foreign_keys = ON' });
}

export interface SchemaLayout {
  version: number;
  /** The column names of each table, in storage order. */
  columnsByTable: Map<string, string[]>;
}

/** Runs each migration on an empty database to read its layout, then rolls back. Oldest first. */
export async function listSchemaLayouts(connection: SqlConnection): Promise<SchemaLayout[]> {
  const layouts: SchemaLayout[] = [];
  await connection.query({ sql: 'BEGIN' });
  try {
    for (const [index, migrate] of MIGRATIONS.entries()) {
      await migrate(connection);
      const rows = await connection.query({
        sql: `SELECT tbl_name, group_concat(info.name ORDER BY cid) AS names
          FROM sqlite_schema AS item, pragma_table_info(item.name) AS info GROUP BY tbl_name`,
      });
      const entries = rows.map(
        (row) => [String(row.tbl_name), String(row.names).split(',')] as const
      );
      layouts.push({ version: index + 1, columnsByTable: new Map(entries) });
    }
  } finally {
    await connection.query({ sql: 'ROLLBACK' });
  }
  return layouts;
}
