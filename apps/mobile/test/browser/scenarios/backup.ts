import { serializeBackup } from '@linden/shared';

import { buildRecord, buildSaveChanges, FIXTURE_RECORD_LISTS } from '../../fixtures/records';
import { dropFile } from '../dropFile';
import { getControl, pressControls } from '../previewDriver';

const BACKUP_TEXT = serializeBackup({
  createdAt: '2026-12-01T12:00:00.000Z',
  records: FIXTURE_RECORD_LISTS,
}).text;

export const scenarios = [
  { name: 'backup', open: (page) => pressControls(page, 'Settings', /^Move to a new phone/) },
  {
    name: 'backup-offer',
    changes: buildSaveChanges({
      journalEntry: Array.from({ length: 10 }, (_, index) =>
        buildRecord('journalEntry', { id: `entry-${index}` })
      ),
    }),
    async open(page) {
      await pressControls(page, 'Journal');
      await getControl(page, 'Not now').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'backup-restore',
    async open(page) {
      await dropFile(page, BACKUP_TEXT);
      await getControl(page, 'Restore').waitFor();
    },
  },
  {
    name: 'backup-refused',
    async open(page) {
      await dropFile(page, BACKUP_TEXT.slice(0, -20));
      await getControl(page, 'Close').waitFor();
    },
  },
];
