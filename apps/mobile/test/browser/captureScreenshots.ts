import path from 'node:path';

import { scenarioTest as test } from './fixtures';
import { setDeviceState } from './previewDriver';
import { openScenario, SCENARIOS, VARIANTS } from './scenarios';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../../output/screenshots');
const ANIMATION_WAIT_MS = 500;
const MAX_HEIGHT = 3000;

function measureOverflowHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto'
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

for (const scenario of SCENARIOS) {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    const fileName = `${scenario.name}.${variantName}.png`;

    test(`captures ${fileName}`, async ({ page }) => {
      await openScenario(page, scenario, variant);
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });

      await setDeviceState(page, { isKeyboardOpen: false });
      const { width, height } = variant.viewport;
      const fullHeight = Math.min(
        MAX_HEIGHT,
        height + (await page.evaluate(measureOverflowHeight))
      );
      await page.setViewportSize({ width, height: fullHeight });
      await page.waitForTimeout(fullHeight > height ? ANIMATION_WAIT_MS : 0);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'full-height', fileName) });
    });
  }
}
