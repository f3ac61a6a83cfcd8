import type { SqlDriver } from '@/services/repository/SqlDriver';

/** The worker has the driver's methods, made synchronous. */
export type WorkerMethods = {
  [Name in keyof SqlDriver]: (
    ...args: Parameters<SqlDriver[Name]>
  ) => Awaited<ReturnType<SqlDriver[Name]>>;
} & { zeroRootPage: (tableName: string) => void };

export type WorkerRequest =
  { method: 'connect' } | { method: keyof WorkerMethods; args: unknown[] };

/** The worker sends one response per request, in request order. */
export type WorkerResponse = { result: unknown } | { errorMessage: string };
