export * from './countRecords';
export { BACKUP_MIME_TYPE, BACKUP_VERSION, getBackupFileName, MAX_BACKUP_BYTES } from './format';
export type { Backup } from './format';
export * from './mergeBackup';
export * from './parseBackup';
export * from './serializeBackup';
export * from './valueLabelKey';
