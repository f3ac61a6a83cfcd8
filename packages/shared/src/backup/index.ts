export {
  BACKUP_MIME_TYPE,
  BACKUP_TYPES,
  BACKUP_VERSION,
  getBackupFileName,
  MAX_BACKUP_BYTES,
} from './format';
export type { Backup } from './format';
export * from './mergeBackup';
export * from './parseBackup';
export * from './readRecordLists';
export * from './serializeBackup';
export * from './summarizeRecords';
