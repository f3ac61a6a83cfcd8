import { RECORD_TYPES, type ProgressListener, type RecordLists } from '@linden/shared';

import type { Repository } from './Repository';

export async function listAllRecords(
  repository: Repository,
  onProgress?: ProgressListener
): Promise<RecordLists> {
  return (await repository.readSnapshot(RECORD_TYPES, onProgress)).records;
}
