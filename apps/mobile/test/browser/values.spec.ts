import { addDays, toLocalDate } from '@linden/shared';
import { expect } from '@playwright/test';

import { scenarioTest as test } from './fixtures';
import {
  getControl,
  getText,
  launchApp,
  listRecords,
  openStep,
  pressControls,
} from './previewDriver';
import { openScenario, VARIANTS } from './scenarios';

test('an action planned in Lesson 3 persists until its value is deleted', async ({ page }) => {
  await openScenario(page, {}, VARIANTS.light);
  await openStep(page, 'L3S3');
  await pressControls(page, 'Family', 'Add an action for Family', /^Due date/);
  await getControl(page, 'Choose a date').fill(addDays(toLocalDate(new Date()), -1));
  await getControl(page, 'One small action').fill('Call my sister');
  await pressControls(page, 'Save');
  await expect(getText(page, 'Overdue')).toBeVisible();

  await launchApp(page);
  await pressControls(page, 'Journal', /^Values & Actions/, /^Call my sister, Overdue/);
  await expect(getControl(page, 'Call my sister, Done today')).toBeChecked();

  await pressControls(page, 'Delete Family', 'Delete');
  await expect.poll(() => listRecords(page, 'action')).toEqual([]);
});
