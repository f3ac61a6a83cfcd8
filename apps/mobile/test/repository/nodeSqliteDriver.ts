import { executeStatement, executeTransaction } from '../../dev/database/wasmStatements';
import { memoizeUntilRejected } from '../../src/services/repository/memoizeUntilRejected';
import type { SqlDriver } from '../../src/services/repository/SqlDriver';
import { loadSqlite } from './loadSqlite';

export function createNodeSqliteDriver(): SqlDriver {
  const getDatabase = memoizeUntilRejected(async () => new (await loadSqlite()).oo1.DB());
  return {
    query: async (statement) => executeStatement(await getDatabase(), statement),
    batch: async (statements) => executeTransaction(await getDatabase(), statements),
  };
}
