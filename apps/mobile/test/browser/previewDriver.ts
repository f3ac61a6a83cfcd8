import { getLesson, getStep } from '@linden/shared';

import { DEFAULT_PROFILE } from '../fixtures/defaultProfile';
import { buildSaveChanges } from '../fixtures/records';

/** Locates the visible control whose accessible name equals the string or matches the pattern. */
export function getControl(page, name) {
  return page
    .getByLabel(name, { exact: true })
    .and(page.locator(':not([aria-modal])'))
    .filter({ visible: true });
}

export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function pressControls(page, ...names) {
  for (const name of names) await getControl(page, name).click();
}

export async function launchApp(page, url = '/') {
  await page.goto(url);
  await getControl(page, 'Help now').waitFor();
}

/** Opens the app with a profile and the given record changes already stored. */
export async function launchWithRecords(page, changes = [], profileOverrides = {}) {
  const profileChanges = buildSaveChanges({
    profile: [{ ...DEFAULT_PROFILE, ...profileOverrides }],
  });
  // The preview waits for this lock, so holding it lets the records be stored in one page load.
  await page.addInitScript(() => {
    if (location.hash !== '#seed' || window.isSeeding) return;
    window.isSeeding = true;
    navigator.locks.request(
      'linden-database',
      () => new Promise((resolve) => window.addEventListener('hashchange', resolve))
    );
  });
  await page.goto('/#seed');
  await page.evaluate(
    async (json) => {
      await window.preview.services.repository.applyChanges(JSON.parse(json));
      location.hash = '';
    },
    JSON.stringify([...profileChanges, ...changes])
  );
  await getControl(page, 'Help now').waitFor();
}

export function listRecords(page, recordType) {
  return page.evaluate((type) => window.preview.services.repository[type].list(), recordType);
}

export function setDeviceState(page, changes) {
  return page.evaluate((state) => window.preview.deviceState.setState(state), changes);
}

export async function openStep(page, stepId) {
  const step = getStep(stepId);
  await pressControls(page, 'Lessons', new RegExp(`^Lesson ${getLesson(step.lessonId).order},`));
  await getText(page, step.title).click();
}
