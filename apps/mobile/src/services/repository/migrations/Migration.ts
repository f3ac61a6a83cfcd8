import type { ProgressListener } from '@linden/shared';

import type { SqlConnection } from '../SqlDriver';

/** Runs inside a transaction, with foreign keys off. */
export type Migration = (connection: SqlConnection, onProgress?: ProgressListener) => Promise<void>;

export interface TableDefinition {
  /** The column definitions of a STRICT table. */
  columns: string;
  /** By index name, what follows `CREATE INDEX name ON table`. */
  indexes?: Record<string, string>;
}
