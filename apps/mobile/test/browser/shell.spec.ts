import { expect } from '@playwright/test';

import { test } from './fixtures';
import { getControl, getText, launchApp, launchWithRecords, pressControls } from './previewDriver';

test('a sheet takes keyboard focus and returns it', async ({ page }) => {
  await launchWithRecords(page);
  await getControl(page, 'Calm now').press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toBeAttached();
  await page.keyboard.press('Escape');

  await expect(getControl(page, 'Calm now')).toBeFocused();
});

test('a dialog takes keyboard focus and returns it', async ({ page }) => {
  await launchWithRecords(page);
  await pressControls(page, 'Journal', 'New entry');
  await getControl(page, 'Your words').fill('Unsaved');
  await getControl(page, 'Back').press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toBeAttached();
  await pressControls(page, 'Keep editing');

  await expect(getControl(page, 'Back')).toBeFocused();
});

test('a second tab explains why it is waiting, and starts when the first closes', async ({
  page,
  context,
}) => {
  await launchApp(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(getText(secondPage, /open in another tab/)).toBeVisible();
  await page.close();

  await expect(getControl(secondPage, 'Begin')).toBeVisible();
});
