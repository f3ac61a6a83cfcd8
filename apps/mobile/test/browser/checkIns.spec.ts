import { expect } from '@playwright/test';

import { buildRecord, buildSaveChanges } from '../fixtures/records';
import { test } from './fixtures';
import { getControl, getText, launchApp, launchWithRecords, pressControls } from './previewDriver';

test.use({ timezoneId: 'Europe/Berlin' });

test('a check-in on 3 June at 01:37, UTC+2, is charted on 3 June', async ({ page }) => {
  await page.clock.install({ time: new Date('2026-06-03T01:37:00+02:00') });
  const earlierCheckIn = buildRecord('checkIn', { localDate: '2026-05-27', mood: 2 });
  await launchWithRecords(page, buildSaveChanges({ checkIn: [earlierCheckIn] }));
  await pressControls(page, /^Check in,/, 'Getting by', 'Save');
  await expect(getText(page, 'Saved for today')).toBeVisible();

  await launchApp(page);
  await pressControls(page, 'History');

  const chart = getControl(page, 'Chart of the last 30 days. 27 May: Hard. 3 June: Getting by.');
  await expect(chart.locator('circle')).toHaveCount(2);
});
