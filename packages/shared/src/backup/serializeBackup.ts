import { backupSchema, listLinkedActions } from './backupSchema';
import { exceedsUtf8Size } from './exceedsUtf8Size';
import { type Backup, BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES } from './format';

type SerializeBackupResult = { ok: true; text: string } | { ok: false; cause: 'tooLarge' };

/**
 * Applies the checks of parseBackup, so the text is always restorable.
 * Throws a ZodError for an invalid record, which a repository never returns.
 */
export function serializeBackup({ createdAt, records }: Backup): SerializeBackupResult {
  const backup = backupSchema.parse({
    createdAt,
    // A repository omits an invalid value row but still lists its actions.
    records: { ...records, action: listLinkedActions(records) },
  });
  const text = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
  return exceedsUtf8Size(text, MAX_BACKUP_BYTES)
    ? { ok: false, cause: 'tooLarge' }
    : { ok: true, text };
}
