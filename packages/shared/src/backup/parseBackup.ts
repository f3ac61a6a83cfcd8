import { z } from 'zod/v3';

import { backupSchema } from './backupSchema';
import { exceedsUtf8Size } from './exceedsUtf8Size';
import { type Backup, BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES } from './format';

export type BackupRefusalCause =
  'truncated' | 'foreign' | 'newerVersion' | 'tooLarge' | 'invalidRecord';

export type ParseBackupResult =
  { ok: true; backup: Backup } | { ok: false; cause: BackupRefusalCause };

const FORMAT_PROPERTY = `"format":"${BACKUP_FORMAT}"`;
const MAX_HEADER_LENGTH = 1000;

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number().int().min(1),
});

/** True when text contains the format property near its start, or ends before the property does. */
function hasBackupHeader(text: string): boolean {
  const header = text.slice(0, MAX_HEADER_LENGTH).replace(/\s/g, '');
  return header.includes(FORMAT_PROPERTY) || `{${FORMAT_PROPERTY}`.startsWith(header);
}

export function parseBackup(text: string): ParseBackupResult {
  if (exceedsUtf8Size(text, MAX_BACKUP_BYTES)) return { ok: false, cause: 'tooLarge' };

  let json: unknown;
  try {
    // trim() also removes a byte-order mark.
    json = JSON.parse(text.trim());
  } catch {
    return { ok: false, cause: hasBackupHeader(text) ? 'truncated' : 'foreign' };
  }

  const header = headerSchema.safeParse(json);
  if (!header.success) return { ok: false, cause: 'foreign' };
  if (header.data.version > BACKUP_VERSION) return { ok: false, cause: 'newerVersion' };

  const backup = backupSchema.safeParse(json);
  return backup.success ? { ok: true, backup: backup.data } : { ok: false, cause: 'invalidRecord' };
}
