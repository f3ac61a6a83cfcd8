import { expect } from '@playwright/test';

import { scenarioTest as test } from './fixtures';
import { getControl, pressControls } from './previewDriver';
import { openScenario, VARIANTS } from './scenarios';

test('a touch on the dark screen does not press the control beneath it', async ({ page }) => {
  await openScenario(page, {}, VARIANTS.light);
  await pressControls(page, /^Hard moments/, /^Nights/, /^Rain/, 'Play');
  const { x, y, width, height } = await getControl(page, 'Pause').boundingBox();
  await pressControls(page, 'Dark screen', 'Go dark');

  await page.touchscreen.tap(x + width / 2, y + height / 2);

  await expect(page.getByTestId('dark-screen')).toBeHidden();
  await expect(getControl(page, 'Pause')).toBeVisible();
});
