import { DOCUMENT_DIRECTORY } from '@test/doubles/fileSystem';
import backup from '@test/fixtures/backup-v1.json';

import { device, isAndroid } from './phoneDriver';

const BACKUP_PATH = isAndroid
  ? 'content://downloads/document/12'
  : `${DOCUMENT_DIRECTORY}/Inbox/backup.json`;

/** Puts a backup where the system would, and returns the URL that it would open the app with. */
export function storeBackupFile(): string {
  device.fileSystem.files.set(BACKUP_PATH, Buffer.from(JSON.stringify(backup)));
  return isAndroid ? BACKUP_PATH : `file:///private${BACKUP_PATH}`;
}
