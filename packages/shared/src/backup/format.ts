import { getDeclaration, RECORD_TYPES, type RecordLists, UPGRADES } from '../records';
import type { LocalDate } from '../rules/localDate';

export const BACKUP_FORMAT = 'linden-backup';
export const BACKUP_VERSION = UPGRADES.length + 1;
export const BACKUP_MIME_TYPE = 'application/json';
export const MAX_BACKUP_BYTES = 100_000_000;

export const BACKUP_TYPES = RECORD_TYPES.filter((type) => getDeclaration(type).backup !== null);

export interface Backup {
  createdAt: string;
  records: RecordLists;
}

export function getBackupFileName(localDate: LocalDate): string {
  return `${BACKUP_FORMAT}-${localDate}.json`;
}
