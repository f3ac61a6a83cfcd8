import type { Database } from '@sqlite.org/sqlite-wasm';

import type { SqlRow, SqlStatement, SqlValue } from '@/services/repository/SqlDriver';

/** Prepares only the first statement in sql, as the phone's binding does. */
export function executeStatement(database: Database, { sql, params }: SqlStatement): SqlRow[] {
  const statement = database.prepare(sql);
  try {
    if (params?.length) statement.bind(params);
    const rows: SqlRow[] = [];
    // statement.get({}) would decode the column names again for every row.
    const columnNames = statement.columnCount > 0 ? statement.getColumnNames() : [];
    while (statement.step()) {
      const row: SqlRow = {};
      columnNames.forEach((name, index) => {
        row[name] = statement.get(index) as SqlValue;
      });
      rows.push(row);
    }
    return rows;
  } finally {
    statement.finalize();
  }
}

export function executeTransaction(database: Database, statements: readonly SqlStatement[]): void {
  database.exec('BEGIN EXCLUSIVE');
  try {
    for (const statement of statements) executeStatement(database, statement);
    database.exec('COMMIT');
  } catch (error) {
    try {
      database.exec('ROLLBACK');
    } catch {
      // SQLite has already rolled back after some errors, such as SQLITE_FULL.
    }
    throw error;
  }
}
