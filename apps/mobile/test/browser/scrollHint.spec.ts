import { expect } from '@playwright/test';

import { test } from './fixtures';
import { getControl, launchWithRecords } from './previewDriver';

test('with large text, an arrow shows until the end of the page is in view', async ({ page }) => {
  await launchWithRecords(page, [], { textScale: 1.6 });
  await expect(page.getByTestId('scroll-hint')).toBeVisible();

  await getControl(page, /^Lesson 1, step 1/).hover();
  await page.mouse.wheel(0, 5000);

  await expect(page.getByTestId('scroll-hint')).toBeHidden();
});
