import { expect } from '@playwright/test';

import { test } from './fixtures';
import { launchWithRecords, pressControls } from './previewDriver';

test('the breathing circle expands gradually and then contracts, despite system reduce motion', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await launchWithRecords(page);
  await pressControls(page, 'Calm now', 'Start');

  const disc = page.getByTestId('breathing-circle').locator('> div').first();
  const measureScale = () =>
    disc.evaluate((element) => new DOMMatrix(getComputedStyle(element).transform).a);
  const pollOptions = { intervals: [100] };

  expect(await measureScale()).toBeLessThan(0.95);
  await expect.poll(measureScale, pollOptions).toBeGreaterThan(0.95);
  await expect.poll(measureScale, pollOptions).toBeLessThan(0.9);
});
