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

export async function launchApp(page) {
  await page.goto('/');
  await getControl(page, 'Help now').waitFor();
}

/** Restarts the open app with only the given records. profile holds overrides of the default. */
export async function resetApp(page, { changes = [], profile = {}, device = {} }) {
  const profileChanges = buildSaveChanges({
    profile: [{ ...DEFAULT_PROFILE, ...profile }],
  });
  // Playwright's own serializer is slow for thousands of records.
  await page.evaluate(
    (json) => window.preview.resetApp(...JSON.parse(json)),
    JSON.stringify([[...profileChanges, ...changes], device])
  );
  await getControl(page, 'Help now').waitFor();
}

export async function launchWithRecords(page, changes = [], profile = {}) {
  await launchApp(page);
  await resetApp(page, { changes, profile });
}

export function listRecords(page, recordType) {
  return page.evaluate((type) => window.preview.services.repository[type].list(), recordType);
}

export function setDeviceState(page, changes) {
  return page.evaluate((state) => window.preview.deviceState.setState(state), changes);
}

/** Takes the keyboard's height from the screen. */
export function openKeyboard(page) {
  return setDeviceState(page, { isKeyboardOpen: true });
}

export async function openStep(page, stepId) {
  const step = getStep(stepId);
  await pressControls(page, 'Lessons', new RegExp(`^Lesson ${getLesson(step.lessonId).order},`));
  await getText(page, step.title).click();
}
