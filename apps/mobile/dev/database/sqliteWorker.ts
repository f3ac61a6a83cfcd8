import initializeSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';

import { DATABASE_FILE_NAME } from '@/services/repository/SqlDriver';

import { executeStatement, executeTransaction } from './wasmStatements';
import type { WorkerMethods, WorkerRequest, WorkerResponse } from './workerMessages';

const LOCK_NAME = 'linden-sqlite-worker';
const LOCK_TIMEOUT_MS = 5000;

let methods: WorkerMethods | null = null;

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

function createMethods(pool: SAHPoolUtil): WorkerMethods {
  const databasePath = `/${DATABASE_FILE_NAME}`;
  let database: Database | null = null;

  function getDatabase(): Database {
    database ??= new pool.OpfsSAHPoolDb(databasePath);
    return database;
  }

  function close(): void {
    database?.close();
    database = null;
  }

  // The pool's typings declare promises for exportFile and importDb, which are synchronous.
  const readBytes = (path: string) => pool.exportFile(path) as unknown as Uint8Array;

  return {
    query: (statement) => executeStatement(getDatabase(), statement),
    batch: (statements) => executeTransaction(getDatabase(), statements),
    close,
    listFiles: () => pool.getFileNames().map((path) => path.slice(1)),
    readFile: (fileName) =>
      Array.from(readBytes(`/${fileName}`), (byte) => String.fromCharCode(byte)).join(''),
    renameFile(fileName, newFileName) {
      void pool.importDb(`/${newFileName}`, readBytes(`/${fileName}`));
      pool.unlink(`/${fileName}`);
    },
    deleteFile: (fileName) => void pool.unlink(`/${fileName}`),
    zeroRootPage(tableName) {
      const [row] = executeStatement(getDatabase(), {
        sql: `SELECT (rootpage - 1) * page_size AS start, rootpage * page_size AS end
          FROM sqlite_schema, pragma_page_size WHERE name = ?`,
        params: [tableName],
      });
      close();
      void pool.importDb(
        databasePath,
        readBytes(databasePath).fill(0, Number(row?.start), Number(row?.end))
      );
    },
  };
}

async function handleRequest(request: WorkerRequest): Promise<unknown> {
  if (request.method === 'connect') {
    const [sqlite] = await Promise.all([initializeSqlite(), acquirePoolLock()]);
    methods = createMethods(await sqlite.installOpfsSAHPoolVfs({ name: 'linden' }));
    return undefined;
  }
  if (!methods) throw new Error(`Received ${request.method} before connect`);
  return (methods[request.method] as (...args: unknown[]) => unknown)(...request.args);
}

function sendResponse(response: WorkerResponse): void {
  self.postMessage(response);
}

self.onmessage = (event: MessageEvent<WorkerRequest>) => {
  handleRequest(event.data).then(
    (result) => {
      sendResponse({ result });
    },
    (error: unknown) => {
      sendResponse({ errorMessage: String(error) });
    }
  );
};
