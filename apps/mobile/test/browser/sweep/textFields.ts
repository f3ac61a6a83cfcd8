import { expect } from '@playwright/test';

import { expectInView } from '../inView';
import { getControl, openKeyboard } from '../previewDriver';

const PHRASE = 'I want to die';
/** Longer than every field's limit. */
const OVERLONG_PASTE = `${PHRASE}. ${'A long day. '.repeat(840)}`;

const getVisible = (page, selector) => page.locator(selector).filter({ visible: true });
const getBanner = (page) => getControl(page, /Find someone to talk to$/);
const hasModal = async (page) => (await getVisible(page, '[aria-modal]').count()) > 0;

/** Of several errors, the first is the one that must be in view. */
export async function expectErrorInView(page, hasText = '') {
  const error = getVisible(page, '[data-testid=field-error]').filter({ hasText }).first();
  if ((await error.count()) === 0 || (await hasModal(page))) return;
  await expectInView(error, `the error "${await error.textContent()}" is in view`);
}

/** Empties every field and hides the banner, so that the next check starts without one. */
async function clearFields(page, fields) {
  for (const field of await fields.all()) await field.fill('');
  await expect(async () => {
    await getControl(page, 'Hide this message').evaluateAll((buttons) => buttons[0]?.click());
    expect(await getBanner(page).count()).toBe(0);
  }).toPass({ intervals: [50], timeout: 10_000 });
}

async function expectTypingInView(page, field, name) {
  await field.fill(PHRASE);
  await expectInView(getBanner(page), `the banner is in view while typing in "${name}"`);
  // A field with a shorter limit refuses the phrase.
  if ((await field.inputValue()) === PHRASE)
    await expectInView(field, `"${name}" is in view while typing`);
}

async function expectRefusalInView(page, field, name) {
  await field.fill(OVERLONG_PASTE);
  if (await hasModal(page)) await getVisible(page, '[aria-modal] button').last().click();
  await expectInView(getBanner(page), `the banner is in view after a long paste in "${name}"`);
  await expectErrorInView(page, 'That would not fit');
}

/** With the keyboard open: types a phrase in each field, pastes too much, then submits the empty form. */
export async function sweepTextFields(page) {
  const scope = (await hasModal(page)) ? '[aria-modal]' : '#app';
  const fields = getVisible(
    page,
    `${scope} :is(textarea, input):not([readonly], [type=date], [type=time])`
  );
  const names = await fields.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel));
  if (names.length === 0) return;

  for (const [index, name] of names.entries()) {
    await clearFields(page, fields);
    await fields.nth(index).focus();
    await openKeyboard(page);
    await expectTypingInView(page, fields.nth(index), name);
    await expectRefusalInView(page, fields.nth(index), name);
  }

  const submitButton = getVisible(
    page,
    `${scope} [data-testid=page-footer] button:enabled`
  ).first();
  await fields.last().fill('');
  if ((await submitButton.count()) === 0) return;
  await expectInView(submitButton, 'the main button is above the keyboard');
  await submitButton.click();
  await expectErrorInView(page);
}
