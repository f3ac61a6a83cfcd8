import { getDeclaration, type AnyRecord, type RawRecordLists, type RecordType } from '../records';
import { exceedsUtf8Size } from './exceedsUtf8Size';
import { BACKUP_FORMAT, BACKUP_TYPES, BACKUP_VERSION, MAX_BACKUP_BYTES } from './format';

type SerializeBackupResult = { ok: true; text: string } | { ok: false; cause: 'tooLarge' };

function listIncludedRecords(type: RecordType, lists: RawRecordLists): unknown[] {
  const records = (lists[type] ?? []) as AnyRecord[];
  const isExcluded = getDeclaration(type).backup?.isExcluded;
  return isExcluded ? records.filter((record) => !isExcluded(record)) : records;
}

/** Does not validate: the repository has, and parseBackup accepts a file with invalid records. */
export function serializeBackup(backup: {
  createdAt: string;
  records: RawRecordLists;
}): SerializeBackupResult {
  const text = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: backup.createdAt,
    records: Object.fromEntries(
      BACKUP_TYPES.map((type) => [type, listIncludedRecords(type, backup.records)])
    ),
  });
  return exceedsUtf8Size(text, MAX_BACKUP_BYTES)
    ? { ok: false, cause: 'tooLarge' }
    : { ok: true, text };
}
