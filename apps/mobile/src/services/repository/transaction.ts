import type { SqlConnection } from './SqlDriver';

/** For work that reads or yields between its writes. The caller must exclude other statements. */
export async function runTransaction(
  connection: SqlConnection,
  runStatements: () => Promise<void>
): Promise<void> {
  await connection.query({ sql: 'BEGIN EXCLUSIVE' });
  try {
    await runStatements();
    await connection.query({ sql: 'COMMIT' });
  } catch (error) {
    // SQLite has already rolled back after some errors, such as SQLITE_FULL.
    await Promise.allSettled([connection.query({ sql: 'ROLLBACK' })]);
    throw error;
  }
}
