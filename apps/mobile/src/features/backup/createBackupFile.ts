import {
  BACKUP_MIME_TYPE,
  BACKUP_TYPES,
  getBackupFileName,
  serializeBackup,
  toLocalDate,
  type ProgressListener,
  type RawRecordLists,
} from '@linden/shared';

import type { OutgoingFile } from '@/services/files/FileService';
import type { Repository } from '@/services/repository/Repository';

/** file is null when the backup would be too large to restore. Invalid rows are included as they are. */
export async function createBackupFile(
  repository: Repository,
  onProgress: ProgressListener
): Promise<{ file: OutgoingFile | null; damagedCount: number }> {
  const now = new Date();
  const { records, invalidRows } = await repository.readSnapshot(BACKUP_TYPES, onProgress);
  const lists: RawRecordLists = records;
  for (const { type, fields } of invalidRows) lists[type]?.push(fields);

  const result = serializeBackup({ createdAt: now.toISOString(), records: lists });
  const name = getBackupFileName(toLocalDate(now));
  return {
    file: result.ok ? { name, mimeType: BACKUP_MIME_TYPE, text: result.text } : null,
    damagedCount: invalidRows.length,
  };
}
