import { readFile } from 'node:fs/promises';

import { BACKUP_TYPES } from '@linden/shared';
import { expect } from '@playwright/test';

import { buildSaveChanges, FIXTURE_RECORD_LISTS } from '../fixtures/records';
import { dropFile } from './dropFile';
import { scenarioTest as test } from './fixtures';
import { getControl, getText, listRecords, pressControls } from './previewDriver';
import { openScenario, VARIANTS } from './scenarios';

test('a backup restores every record after Erase', async ({ page }) => {
  await openScenario(page, { changes: buildSaveChanges(FIXTURE_RECORD_LISTS) }, VARIANTS.light);
  const download = page.waitForEvent('download');
  await pressControls(page, 'Settings', /^Move to a new phone/, 'Save a backup', /^Choose where/);
  const backupText = await readFile(await (await download).path(), 'utf8');

  await pressControls(page, 'Done', 'Erase all data');
  await getControl(page, 'Type ERASE to confirm').fill('ERASE');
  await pressControls(page, 'Erase everything');
  await getControl(page, 'Begin').waitFor();
  expect(await listRecords(page, 'journalEntry')).toEqual([]);

  await dropFile(page, backupText);
  await pressControls(page, 'Restore');
  await expect(getText(page, '0 of 5 lessons complete')).toBeVisible();
  for (const type of BACKUP_TYPES) {
    expect(await listRecords(page, type)).toEqual(FIXTURE_RECORD_LISTS[type]);
  }
});
