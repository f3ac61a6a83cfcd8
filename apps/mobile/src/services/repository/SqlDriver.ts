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

export const DATABASE_FILE_NAME = 'linden.sqlite';

/** The connection to DATABASE_FILE_NAME, and the files in its directory. */
export interface SqlDriver extends SqlConnection {
  /** Waits for earlier calls. The next statement connects again, and creates a missing database. */
  close(): Promise<void>;
  listFiles(): Promise<string[]>;
  /** Returns one character per byte. */
  readFile(fileName: string): Promise<string>;
  renameFile(fileName: string, newFileName: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}
