// Imports are relative because scripts also load this file without Jest's path aliases.
import fs from 'node:fs';
import path from 'node:path';

import type { Database } from '@sqlite.org/sqlite-wasm';

import { executeStatement, executeTransaction } from '../../dev/database/wasmStatements';
import { memoizeUntilRejected } from '../../src/services/repository/memoizeUntilRejected';
import { DATABASE_FILE_NAME, type SqlDriver } from '../../src/services/repository/SqlDriver';
import { FILE_VFS_NAME, installFileVfs } from './fileVfs';

const loadSqlite = memoizeUntilRejected(async () => {
  // Under Jest, sqliteEnvironment.js sets jestSqlite.
  const sqlite =
    globalThis.jestSqlite ?? (await (await import('@sqlite.org/sqlite-wasm')).default());
  installFileVfs(sqlite);
  return sqlite;
});

/** SQLite for Node, on the file at filePath or in memory. */
export function createNodeSqliteDriver(filePath = ':memory:'): SqlDriver {
  let database: Database | undefined;

  async function openDatabase() {
    const sqlite = await loadSqlite();
    database?.close();
    database = new sqlite.oo1.DB({ filename: filePath, flags: 'c', vfs: FILE_VFS_NAME });
    // The phone's defaults. Those of sqlite-wasm are larger.
    database.exec('PRAGMA page_size = 4096; PRAGMA cache_size = -2000');
    return database;
  }
  let getDatabase = memoizeUntilRejected(openDatabase);

  const resolvePath = (fileName) =>
    fileName === DATABASE_FILE_NAME ? filePath : path.join(path.dirname(filePath), fileName);

  return {
    query: async (statement) => executeStatement(await getDatabase(), statement),
    batch: async (statements) => executeTransaction(await getDatabase(), statements),
    async close() {
      database?.close();
      getDatabase = memoizeUntilRejected(openDatabase);
    },
    listFiles: async () => (filePath === ':memory:' ? [] : fs.readdirSync(path.dirname(filePath))),
    readFile: async (fileName) => fs.readFileSync(resolvePath(fileName), 'latin1'),
    renameFile: async (fileName, newName) =>
      fs.renameSync(resolvePath(fileName), resolvePath(newName)),
    deleteFile: async (fileName) => fs.rmSync(resolvePath(fileName)),
  };
}
