import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';

import { setPageClock } from '../clock';
import { resetApp } from '../previewDriver';

const loadModule = createRequire(__filename);

/**
 * Every screen and state, shared by the screenshot command and the sweep. A scenario has a name
 * and optionally:
 * - changes: records stored first
 * - profile: overrides of the default profile
 * - device: simulated device state
 * - time: the local date and time, such as '2027-01-09T03:00'
 * - open(page): navigates to the state
 * - inView: accessible names or texts that must then be wholly in view
 */
export const SCENARIOS = readdirSync(__dirname)
  .filter((fileName) => fileName !== 'index.ts')
  .flatMap((fileName) => loadModule(`./${fileName}`).scenarios);

export const VARIANTS = {
  light: { colorScheme: 'light', viewport: { width: 390, height: 844 }, textScale: 1 },
  dark: { colorScheme: 'dark', viewport: { width: 390, height: 844 }, textScale: 1 },
  smallLight: { colorScheme: 'light', viewport: { width: 360, height: 640 }, textScale: 1.6 },
  smallDark: { colorScheme: 'dark', viewport: { width: 360, height: 640 }, textScale: 1.6 },
  night: {
    colorScheme: 'light',
    viewport: { width: 390, height: 844 },
    textScale: 1,
    time: '2027-01-08T23:00',
  },
  tablet: { colorScheme: 'light', viewport: { width: 820, height: 1180 }, textScale: 1 },
};

export async function openScenario(page, scenario, { colorScheme, viewport, textScale, time }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await setPageClock(page, scenario.time ?? time);
  await resetApp(page, { ...scenario, profile: { textScale, ...scenario.profile } });
  await scenario.open?.(page);
  await page.evaluate(() => document.fonts.ready);
}
