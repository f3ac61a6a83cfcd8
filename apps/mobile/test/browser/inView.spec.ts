import { expect } from '@playwright/test';

import { scenarioTest as test } from './fixtures';
import { findObstruction } from './inView';
import { getControl, getText, openKeyboard, pressControls } from './previewDriver';
import { openScenario, VARIANTS } from './scenarios';

function expectObstruction(locator) {
  return expect.poll(() => locator.evaluate(findObstruction));
}

async function pinCalmNow(page, position) {
  const button = getControl(page, 'Calm now');
  await button.evaluate(
    (element, css) => (element.style.cssText = css),
    `position: fixed; ${position}`
  );
  return button;
}

test.describe('the in-view assertion', () => {
  test.beforeEach(({ page }) => openScenario(page, {}, VARIANTS.light));

  test('accepts a pinned button', async ({ page }) => {
    await expectObstruction(getControl(page, 'Calm now')).toBeNull();
  });

  test('rejects an element under the status bar', async ({ page }) => {
    await expectObstruction(await pinCalmNow(page, 'top: 40px')).toBe(
      'outside the safe area by 7 px'
    );
  });

  test('rejects an element under the keyboard', async ({ page }) => {
    await openKeyboard(page);
    await expectObstruction(await pinCalmNow(page, 'bottom: 300px')).toMatch(/^outside/);
  });

  test('rejects an element that is partly scrolled away', async ({ page }) => {
    await openKeyboard(page);
    const greeting = getText(page, /^Good morning/);
    await greeting.evaluate((element) => {
      element.scrollIntoView();
      element.closest('[tabindex="0"]').scrollTop += 10;
    });
    await expectObstruction(greeting).toBe('clipped by 10 px');
  });

  test('rejects an element behind a sheet', async ({ page }) => {
    await pressControls(page, 'Calm now');
    await expectObstruction(getText(page, /^Good morning/)).toMatch(/^covered/);
  });

  test('rejects an element behind a toast', async ({ page }) => {
    await openScenario(page, { device: { failWrites: true } }, VARIANTS.light);
    await pressControls(page, 'Settings', 'Larger text');
    await expectObstruction(page.getByRole('heading', { name: 'Settings' })).toMatch(/^covered/);
  });
});
