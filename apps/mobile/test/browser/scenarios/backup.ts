import { serializeBackup } from '@linden/shared';

import { buildRecord, buildSaveChanges, FIXTURE_RECORD_LISTS } from '../../fixtures/records';
import { dropFile } from '../dropFile';
import { getControl, pressControls } from '../previewDriver';

const BACKUP_TEXT = serializeBackup({
  createdAt: '2026-12-01T12:00:00.000Z',
  records: FIXTURE_RECORD_LISTS,
}).text;

const openBackup = (page, ...names) =>
  pressControls(page, 'Settings', /^Move to a new phone/, ...names);

/** Damages the real database file, which the first read of the journal then meets. */
async function openRescue(page, ...names) {
  await page.evaluate(() => window.preview.zeroRootPage('journalEntryByOrder'));
  await pressControls(page, 'Journal');
  await getControl(page, 'Rescue my writing').waitFor();
  await pressControls(page, ...names);
}

const ONE_ENTRY = buildSaveChanges({
  journalEntry: [buildRecord('journalEntry', { text: 'Other words' })],
});

export const scenarios = [
  {
    name: 'backup',
    open: (page) => openBackup(page),
    inView: ['Save a backup', 'Restore a backup'],
  },
  {
    name: 'backup-save',
    open: (page) => openBackup(page, 'Save a backup'),
    inView: [/^Anyone who has the file/],
  },
  { name: 'backup-guide', open: (page) => openBackup(page, 'Restore a backup') },
  {
    name: 'backup-sent',
    open: (page) =>
      openBackup(page, 'Save a backup', /^Choose where/).then(() =>
        getControl(page, 'Done').waitFor()
      ),
    inView: ['Your backup was sent'],
  },
  {
    name: 'backup-unconfirmed',
    device: { hideShareResult: true },
    async open(page) {
      await openBackup(page, 'Save a backup', /^Choose where/);
      await getControl(page, 'Yes, it was sent').waitFor();
    },
    inView: ['Was your backup sent?', 'No, try again'],
  },
  {
    name: 'backup-partly-readable',
    async open(page) {
      await dropFile(page, BACKUP_TEXT.replace('"mood":2', '"mood":9'));
      await getControl(page, 'Restore').waitFor();
    },
    inView: [/^1 item in this file/],
  },
  {
    name: 'backup-conflict',
    changes: ONE_ENTRY,
    async open(page) {
      await dropFile(
        page,
        serializeBackup({
          createdAt: '2026-12-01T12:00:00.000Z',
          records: { journalEntry: FIXTURE_RECORD_LISTS.journalEntry },
        }).text
      );
      await pressControls(page, 'Restore');
      await getControl(page, 'Done').waitFor();
    },
    inView: [/^1 entry has different words/],
  },
  {
    name: 'backup-rescue',
    open: (page) => openRescue(page),
    inView: ["Linden's storage is damaged"],
  },
  {
    name: 'backup-rescued',
    changes: ONE_ENTRY,
    async open(page) {
      await openRescue(page, 'Rescue my writing');
      await getControl(page, 'Continue').waitFor();
    },
    inView: [/^Linden saved 1 journal entry/, /^The damaged file stays/],
  },
  {
    name: 'backup-damaged-file',
    async open(page) {
      await openRescue(page, 'Rescue my writing', 'Continue', 'Settings');
      await getControl(page, 'Remove it now').scrollIntoViewIfNeeded();
    },
  },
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
