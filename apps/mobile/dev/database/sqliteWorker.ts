import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';

import type { SqlRow } from '@/services/repository/SqlDriver';

import { executeStatement, executeTransaction } from './wasmStatements';
import type { WorkerRequest, WorkerResponse } from './workerMessages';

const LOCK_NAME = 'linden-sqlite-worker';
const LOCK_TIMEOUT_MS = 5000;

let database: Database | null = null;

/**
 * Holds a lock until this worker terminates. The pool needs exclusive access to its files, and
 * after a reload the previous page's worker can still have them open.
 */
function acquirePoolLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => {
        reject(new Error(`Lock ${LOCK_NAME} is held by another tab`));
      });
  });
}

async function openDatabase(): Promise<Database> {
  const [sqlite] = await Promise.all([initializeSqlite(), acquirePoolLock()]);
  const pool = await sqlite.installOpfsSAHPoolVfs({ name: 'linden' });
  return new pool.OpfsSAHPoolDb('/linden.sqlite');
}

async function handleRequest(request: WorkerRequest): Promise<SqlRow[]> {
  if (request.method === 'connect') {
    database = await openDatabase();
    return [];
  }
  if (!database) throw new Error(`Received ${request.method} before connect`);
  if (request.method === 'query') return executeStatement(database, request.statement);
  executeTransaction(database, request.statements);
  return [];
}

function sendResponse(response: WorkerResponse): void {
  self.postMessage(response);
}

self.onmessage = (event: MessageEvent<WorkerRequest>) => {
  handleRequest(event.data).then(
    (rows) => {
      sendResponse({ rows });
    },
    (error: unknown) => {
      sendResponse({ errorMessage: String(error) });
    }
  );
};
