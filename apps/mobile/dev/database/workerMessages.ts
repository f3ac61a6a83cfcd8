import type { SqlRow, SqlStatement } from '@/services/repository/SqlDriver';

export type WorkerRequest =
  | { method: 'connect' }
  | { method: 'query'; statement: SqlStatement }
  | { method: 'batch'; statements: readonly SqlStatement[] };

/** The worker sends one response per request, in request order. */
export type WorkerResponse = { rows: SqlRow[] } | { errorMessage: string };
