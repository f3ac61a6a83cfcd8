import { z } from 'zod/v3';

import type { ProgressListener } from '../records';
import { createLockedProfile } from './createLockedProfile';
import { exceedsUtf8Size } from './exceedsUtf8Size';
import { type Backup, BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES } from './format';
import { countRecords, readRecordLists } from './readRecordLists';

export type BackupRefusalCause = 'truncated' | 'foreign' | 'newerVersion' | 'tooLarge' | 'altered';

export type ParseBackupResult =
  { ok: true; backup: Backup; unreadableCount: number } | { ok: false; cause: BackupRefusalCause };

const FORMAT_PROPERTY = `"format":"${BACKUP_FORMAT}"`;
const MAX_HEADER_LENGTH = 1000;
/** Less than the JSON of any valid record, which has at least a key and a timestamp. */
const MIN_RECORD_LENGTH = 32;

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number().int().min(1),
});

const bodySchema = z.object({
  createdAt: z.string().datetime(),
  // Not z.array, which would visit every element in one task.
  records: z.record(z.custom<unknown[]>(Array.isArray)),
});

function classifyInvalidJson(text: string): BackupRefusalCause {
  const header = text.slice(0, MAX_HEADER_LENGTH).replace(/\s/g, '');
  if (header.includes(FORMAT_PROPERTY) || `{${FORMAT_PROPERTY}`.startsWith(header)) {
    return 'truncated';
  }
  // UTF-16 without a byte-order mark decodes as UTF-8, with NUL between the characters.
  return header.replaceAll('\0', '').includes(FORMAT_PROPERTY) ? 'altered' : 'foreign';
}

/** Returns every readable record, upgraded to the current version and validated. */
export async function parseBackup(
  text: string,
  onProgress?: ProgressListener
): Promise<ParseBackupResult> {
  if (exceedsUtf8Size(text, MAX_BACKUP_BYTES)) return { ok: false, cause: 'tooLarge' };

  let json: unknown;
  try {
    // trim() also removes a byte-order mark.
    json = JSON.parse(text.trim());
  } catch {
    return { ok: false, cause: classifyInvalidJson(text) };
  }

  const header = headerSchema.safeParse(json).data;
  if (!header) return { ok: false, cause: 'foreign' };
  if (header.version > BACKUP_VERSION) return { ok: false, cause: 'newerVersion' };

  const body = bodySchema.safeParse(json).data;
  if (!body || countRecords(body.records) * MIN_RECORD_LENGTH > text.length) {
    return { ok: false, cause: 'altered' };
  }

  const { records, unreadableCount } = await readRecordLists(
    body.records,
    header.version,
    onProgress
  );
  if (unreadableCount > 0 && countRecords(records) === 0) return { ok: false, cause: 'altered' };
  const isProfileUnreadable =
    Boolean(body.records['profile']?.length) && records.profile.length === 0;
  if (isProfileUnreadable) records.profile = [createLockedProfile()];
  return { ok: true, backup: { createdAt: body.createdAt, records }, unreadableCount };
}
