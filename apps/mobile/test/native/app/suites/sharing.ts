import { advanceTime, pressControl } from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';

import {
  device,
  isAndroid,
  launchPhone,
  leaveApp,
  openExportSheet,
  openShareSheet,
} from '../phoneDriver';

const ENTRY = buildRecord('journalEntry', { text: 'José planted them 🌿' });
const CANCELLED_RESULT = { success: false, message: 'CANCELED' };

const readStoredFiles = () => Buffer.concat([...device.fileSystem.files.values()]).toString();

describe('a share reported as cancelled', () => {
  beforeEach(async () => {
    await launchPhone({ journalEntry: [ENTRY] });
    await pressControl('Settings');
  });

  test('leaves nothing of a journal export', async () => {
    const closeSheet = await openExportSheet();
    expect(readStoredFiles()).toContain(ENTRY.text);
    await closeSheet(CANCELLED_RESULT);

    expect(readStoredFiles()).toBe('');
  });

  test('leaves a backup for a slow target only on Android, for ten minutes', async () => {
    await pressControl(/^Move to a new phone/);
    await pressControl(/^Save a backup/);
    const closeSheet = await openShareSheet('Choose where to keep it');
    await leaveApp();
    await closeSheet(CANCELLED_RESULT);
    expect(readStoredFiles().includes(ENTRY.text)).toBe(isAndroid);
    await advanceTime(10 * 60_000);

    expect(readStoredFiles()).toBe('');
  });
});
