import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';

import { resetApp } from '../previewDriver';

const loadModule = createRequire(__filename);

/**
 * Every screen and state, shared by the screenshot command and the accessibility tests.
 * A scenario has a name and optionally: changes (records stored first), profile (overrides),
 * device (simulated device state) and open(page), which navigates to the state.
 */
export const SCENARIOS = readdirSync(__dirname)
  .filter((fileName) => fileName !== 'index.ts')
  .flatMap((fileName) => loadModule(`./${fileName}`).scenarios);

export const VARIANTS = {
  light: { colorScheme: 'light', viewport: { width: 390, height: 844 }, textScale: 1 },
  dark: { colorScheme: 'dark', viewport: { width: 390, height: 844 }, textScale: 1 },
  smallLight: { colorScheme: 'light', viewport: { width: 320, height: 568 }, textScale: 1.6 },
  smallDark: { colorScheme: 'dark', viewport: { width: 320, height: 568 }, textScale: 1.6 },
  tablet: { colorScheme: 'light', viewport: { width: 820, height: 1180 }, textScale: 1 },
};

export async function openScenario(page, scenario, { colorScheme, viewport, textScale }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await resetApp(page, { ...scenario, profile: { textScale, ...scenario.profile } });
  await scenario.open?.(page);
  await page.evaluate(() => document.fonts.ready);
}
