import { memoizeUntilRejected } from '@/services/repository/memoizeUntilRejected';
import type { SqlDriver } from '@/services/repository/SqlDriver';

import type { WorkerMethods, WorkerRequest, WorkerResponse } from './workerMessages';

async function connectWorker() {
  const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' });
  const pendingResolvers: ((response: WorkerResponse) => void)[] = [];
  worker.onmessage = (event: MessageEvent<WorkerResponse>) => {
    pendingResolvers.shift()?.(event.data);
  };
  worker.onerror = () => {
    for (const resolve of pendingResolvers.splice(0)) {
      resolve({ errorMessage: 'The SQLite worker failed to load or threw an uncaught error' });
    }
  };

  async function sendRequest(request: WorkerRequest): Promise<unknown> {
    const response = await new Promise<WorkerResponse>((resolve) => {
      worker.postMessage(request);
      pendingResolvers.push(resolve);
    });
    if ('errorMessage' in response) throw new Error(response.errorMessage);
    return response.result;
  }

  try {
    await sendRequest({ method: 'connect' });
  } catch (error) {
    worker.terminate();
    throw error;
  }
  return { sendRequest };
}

const getConnection = memoizeUntilRejected(connectWorker);

function bindMethod<Name extends keyof WorkerMethods>(method: Name) {
  return async (...args: Parameters<WorkerMethods[Name]>) => {
    const connection = await getConnection();
    return (await connection.sendRequest({ method, args })) as ReturnType<WorkerMethods[Name]>;
  };
}

/** Damages the database file, as failing storage would. */
export const zeroRootPage = bindMethod('zeroRootPage');

/** SQLite for the preview: sqlite-wasm in a worker, stored in the origin private file system. */
export function createWorkerSqliteDriver(): SqlDriver {
  return {
    query: bindMethod('query'),
    batch: bindMethod('batch'),
    close: bindMethod('close'),
    listFiles: bindMethod('listFiles'),
    readFile: bindMethod('readFile'),
    renameFile: bindMethod('renameFile'),
    deleteFile: bindMethod('deleteFile'),
  };
}
