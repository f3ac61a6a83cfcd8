import { expect } from '@playwright/test';

import { test } from './fixtures';
import { getControl, launchWithRecords, pressControls } from './previewDriver';

test('a slow double tap does not act on the next screen', async ({ page, context }) => {
  await launchWithRecords(page);
  await pressControls(page, 'Settings', 'Privacy', 'Help now');
  await page.evaluate(() => (window.clickSpacingMs = 0));
  const { x, y } = await getControl(page, 'Back').boundingBox();
  const devtools = await context.newCDPSession(page);
  const startSec = globalThis.SystemDate.now() / 1000;

  // Explicit timestamps keep the interval exact on a busy machine.
  for (const timestamp of [startSec, startSec + 0.5]) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await devtools.send('Input.dispatchMouseEvent', {
        type,
        timestamp,
        x: x + 20,
        y: y + 20,
        button: 'left',
        clickCount: 1,
      });
    }
    await expect(page.getByRole('heading', { name: 'Privacy', exact: true })).toBeVisible();
  }
});
