export { createLockedProfile } from './createLockedProfile';
export {
  BACKUP_MIME_TYPE,
  BACKUP_TYPES,
  BACKUP_VERSION,
  getBackupFileName,
  MAX_BACKUP_BYTES,
} from './format';
export type { Backup } from './format';
export { mergeBackup } from './mergeBackup';
export { parseBackup, type ParseBackupResult } from './parseBackup';
export { countRecords, readRecordLists } from './readRecordLists';
export { serializeBackup } from './serializeBackup';
export { formatQuantity, summarizeRecords } from './summarizeRecords';
