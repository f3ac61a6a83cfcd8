export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

/** Exactly one statement: the phone's binding silently ignores any after the first. */
export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/**
 * One SQLite connection. It connects on first use, and again after a failed attempt.
 * Calls execute in the order in which they were made.
 */
export interface SqlConnection {
  query(statement: SqlStatement): Promise<SqlRow[]>;
  /** Executes the statements in one transaction, and rolls back if any fails. */
  batch(statements: readonly SqlStatement[]): Promise<void>;
}

export type SqlDriver = SqlConnection;
