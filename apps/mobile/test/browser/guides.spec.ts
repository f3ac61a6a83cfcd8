import { expect } from '@playwright/test';

import { test } from './fixtures';
import {
  getControl,
  getText,
  launchApp,
  launchWithRecords,
  listRecords,
  openStep,
  pressControls,
} from './previewDriver';
import { openScenario, VARIANTS } from './scenarios';

test('a body scan plays its recording and restores its region after a reload', async ({ page }) => {
  await launchWithRecords(page);
  await openStep(page, 'L1S4');
  await pressControls(page, 'Play');
  await getControl(page, /^0:0[2-9] of /).waitFor();
  await pressControls(page, 'Skip this part', 'Leave');
  await expect.poll(() => listRecords(page, 'stepDraft')).toHaveLength(1);

  await page.reload();
  await openStep(page, 'L1S4');

  await expect(getText(page, 'Your feet')).toBeVisible();
});

test('a caption change does not move the content below it', async ({ page }) => {
  await launchWithRecords(page);
  await openStep(page, 'L1S2');

  const buttonOffsets = new Set();
  for (let skipCount = 0; skipCount < 8; skipCount += 1) {
    await pressControls(page, 'Skip 15 seconds');
    buttonOffsets.add((await getControl(page, 'Show transcript').boundingBox()).y);
  }

  expect(buttonOffsets.size).toBe(1);
});

test('a hard moment shows Play without scrolling on a small screen', async ({ page }) => {
  await launchApp(page);
  await openScenario(page, {}, VARIANTS.smallLight);

  await pressControls(page, /^Hard moments/, /^Someone said something hurtful/);

  await expect(getControl(page, 'Play')).toBeInViewport({ ratio: 1 });
});
