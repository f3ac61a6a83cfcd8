import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

declare global {
  /** Set by sqliteEnvironment.js. */
  var jestSqlite: Sqlite3Static | undefined;
}

let sqlitePromise: Promise<Sqlite3Static> | undefined;

/** Under Jest, the test file's docblock must select sqliteEnvironment.js. */
export async function loadSqlite(): Promise<Sqlite3Static> {
  if (globalThis.jestSqlite) return globalThis.jestSqlite;
  sqlitePromise ??= import('@sqlite.org/sqlite-wasm').then((module) => module.default());
  return sqlitePromise;
}
