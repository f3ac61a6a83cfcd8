import { RECORD_TYPES, type RecordLists } from '@linden/shared';

import type { Repository } from './Repository';

/** Enqueues all reads together, so that no write runs between two of them. */
export async function listAllRecords(repository: Repository): Promise<RecordLists> {
  const entries = await Promise.all(
    RECORD_TYPES.map(async (type) => [type, await repository[type].list()] as const)
  );
  return Object.fromEntries(entries) as RecordLists;
}
