import { expect } from '@playwright/test';

import { dropFile } from './dropFile';
import { scenarioTest as test } from './fixtures';
import { expectInView } from './inView';
import { getControl, getText, openKeyboard, pressControls } from './previewDriver';
import { openScenario, VARIANTS } from './scenarios';

test.describe('a form error at text size 1.6', () => {
  const getError = (page) => getText(page, 'Please type ERASE in capital letters.');

  test.beforeEach(async ({ page }) => {
    await openScenario(page, {}, VARIANTS.smallLight);
    await pressControls(page, 'Settings', 'Erase all data');
    await getControl(page, 'Type ERASE to confirm').fill('erase');
    await pressControls(page, 'Erase everything');
    await expectInView(getError(page));
  });

  test('stays in view when the keyboard opens', async ({ page }) => {
    await openKeyboard(page);

    await expectInView(getError(page));
  });

  test('returns when she scrolls away and presses the button again', async ({ page }) => {
    await page.getByRole('heading', { name: 'Erase all data' }).scrollIntoViewIfNeeded();
    await expect(getError(page)).not.toBeInViewport();
    await pressControls(page, 'Erase everything');

    await expectInView(getError(page));
  });
});

test('guidance below a switch at the bottom of the view is scrolled to', async ({ page }) => {
  await openScenario(page, { device: { denyNotifications: true } }, VARIANTS.light);
  await pressControls(page, 'Settings');
  await getControl(page, /^Reminders/).evaluate((row) => row.scrollIntoView({ block: 'end' }));
  await pressControls(page, /^Reminders/);

  await expectInView(getText(page, /^Your phone is not allowing/));
  await expectInView(getControl(page, 'Open phone Settings'));
});

test('the reason for refusing a backup is in view at text size 1.6', async ({ page }) => {
  await openScenario(page, {}, VARIANTS.smallLight);
  await dropFile(page, 'A shopping list');

  await expectInView(getText(page, 'Nothing was restored').locator('+ *'));
});

test('a refused paste keeps its reason and the banner in view as the keyboard opens', async ({
  page,
}) => {
  await openScenario(page, {}, VARIANTS.smallLight);
  await pressControls(page, /^Check in,/);
  await getControl(page, 'Note (optional)').fill('I want to die. '.repeat(60));
  await openKeyboard(page);

  await expectInView(getControl(page, /Find someone to talk to$/));
  await expectInView(getText(page, /^That would not fit/));
});
