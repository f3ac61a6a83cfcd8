import { memoizeUntilRejected } from '@/services/repository/memoizeUntilRejected';
import type { SqlDriver, SqlRow } from '@/services/repository/SqlDriver';

import type { WorkerRequest, WorkerResponse } from './workerMessages';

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

  async function sendRequest(request: WorkerRequest): Promise<SqlRow[]> {
    const response = await new Promise<WorkerResponse>((resolve) => {
      worker.postMessage(request);
      pendingResolvers.push(resolve);
    });
    if ('errorMessage' in response) throw new Error(response.errorMessage);
    return response.rows;
  }

  try {
    await sendRequest({ method: 'connect' });
  } catch (error) {
    worker.terminate();
    throw error;
  }
  return { sendRequest };
}

/** SQLite for the preview: sqlite-wasm in a worker, stored in the origin private file system. */
export function createWorkerSqliteDriver(): SqlDriver {
  const getConnection = memoizeUntilRejected(connectWorker);

  return {
    async query(statement) {
      const connection = await getConnection();
      return connection.sendRequest({ method: 'query', statement });
    },
    async batch(statements) {
      const connection = await getConnection();
      await connection.sendRequest({ method: 'batch', statements });
    },
  };
}
