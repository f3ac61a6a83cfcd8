import { RECORD_TYPES, type RecordLists } from '@linden/shared';

import type { Repository } from './Repository';

export async function listAllRecords(repository: Repository): Promise<RecordLists> {
  return (await repository.readSnapshot(RECORD_TYPES)).records;
}
