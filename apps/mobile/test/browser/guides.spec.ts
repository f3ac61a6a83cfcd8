import { getNarrationScript } from '@linden/shared';
import { expect } from '@playwright/test';

import { scenarioTest as test } from './fixtures';
import { expectInView } from './inView';
import { getControl, getText, listRecords, openStep, pressControls } from './previewDriver';
import { openScenario, VARIANTS } from './scenarios';

test('a body scan plays its recording and restores its region after a reload', async ({ page }) => {
  await openScenario(page, {}, VARIANTS.light);
  await openStep(page, 'L1S4');
  await pressControls(page, 'Play');
  await getControl(page, /^0:0[2-9] of /).waitFor();
  await pressControls(page, 'Skip this part', 'Leave');
  await expect.poll(() => listRecords(page, 'playbackPosition')).toHaveLength(1);

  await page.reload();
  await openStep(page, 'L1S4');

  await expect(getText(page, 'Your feet')).toBeVisible();
});

test('captions stay in view at one height, at the largest text on a small screen', async ({
  page,
}) => {
  await openScenario(page, {}, VARIANTS.smallLight);
  await pressControls(page, 'Calm now', 'Short body scan');

  const caption = page.getByTestId('caption');
  const heights = new Set();
  for (let skipCount = 0; skipCount < 8; skipCount += 1) {
    await pressControls(page, 'Skip 15 seconds');
    await expectInView(caption);
    heights.add((await caption.boundingBox()).height);
  }

  expect(heights.size).toBe(1);
});

test('the caption stays in view during a pause, at the largest text', async ({ page }) => {
  await openScenario(page, {}, VARIANTS.smallLight);
  await pressControls(page, 'Calm now', 'Short body scan');
  await getControl(page, /^0:(?!00)\d\d of /).waitFor();

  await pressControls(page, 'Pause');

  await expectInView(page.getByTestId('caption'));
});

test('Show transcript brings the transcript into view on a small screen', async ({ page }) => {
  await openScenario(page, {}, VARIANTS.smallLight);

  await pressControls(page, /^Hard moments/, /^The empty house/, 'Show transcript');

  const [{ text }] = getNarrationScript('moment_empty_house').segments;
  await expect(getText(page, text)).toBeInViewport({ ratio: 0.5 });
});

test('a hard moment shows Play without scrolling on a small screen', async ({ page }) => {
  await openScenario(page, {}, VARIANTS.smallLight);

  await pressControls(page, /^Hard moments/, /^Someone said something hurtful/);

  await expect(getControl(page, 'Play')).toBeInViewport({ ratio: 1 });
});
