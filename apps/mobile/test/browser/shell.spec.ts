import { expect } from '@playwright/test';

import { scenarioTest as test, test as isolatedTest } from './fixtures';
import { getControl, getText, launchApp, pressControls } from './previewDriver';
import { openScenario, VARIANTS } from './scenarios';

test('a sheet takes keyboard focus and returns it', async ({ page }) => {
  await openScenario(page, {}, VARIANTS.light);
  await getControl(page, 'Calm now').press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toBeAttached();
  await page.keyboard.press('Escape');

  await expect(getControl(page, 'Calm now')).toBeFocused();
});

test('a dialog takes keyboard focus and returns it', async ({ page }) => {
  await openScenario(page, {}, VARIANTS.light);
  await pressControls(page, 'Journal', 'New entry');
  await getControl(page, 'Your words').fill('Unsaved');
  await getControl(page, 'Back').press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toBeAttached();
  await pressControls(page, 'Keep editing');

  await expect(getControl(page, 'Back')).toBeFocused();
});

isolatedTest(
  'a second tab explains why it is waiting, and starts when the first closes',
  async ({ page, context }) => {
    await launchApp(page);
    const secondPage = await context.newPage();
    await secondPage.goto('/');
    await expect(getText(secondPage, /open in another tab/)).toBeVisible();
    await page.close();

    await expect(getControl(secondPage, 'Begin')).toBeVisible();
  }
);

test('a long sheet scrolls by touch', async ({ page, context }) => {
  await openScenario(page, { profile: { reduceMotion: true } }, VARIANTS.light);
  await pressControls(page, 'Journal', 'New entry', 'Ideas to write about');
  await expect(getText(page, 'Somewhere to start')).toBeInViewport();
  const devtools = await context.newCDPSession(page);
  await devtools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 200, y: 700 }],
  });
  for (let y = 680; y >= 300; y -= 20) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: 200, y }],
    });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });

  await expect(getText(page, 'Somewhere to start')).not.toBeInViewport();
  await expect(getControl(page, 'Close')).toBeInViewport();
});
