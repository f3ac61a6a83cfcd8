import { expect } from '@playwright/test';

import { buildRecord, buildSaveChanges } from '../fixtures/records';
import { scenarioTest as test } from './fixtures';
import { expectInView } from './inView';
import { getControl, getText, listRecords, pressControls } from './previewDriver';
import { openScenario, VARIANTS } from './scenarios';

test('a word typed across the length limit moves whole to a new entry', async ({ page }) => {
  const keptText = 'word '.repeat(1999);
  await openScenario(page, {}, VARIANTS.light);
  await pressControls(page, 'Journal', 'New entry');
  await getControl(page, 'Your words').fill(keptText);
  await page.keyboard.type('remember');
  await expectInView(getControl(page, 'Go on in a new entry'));
  await pressControls(page, 'Go on in a new entry');

  await expect(getControl(page, 'Your words')).toHaveValue('remember');
  expect(await listRecords(page, 'journalEntry')).toMatchObject([
    { text: keptText },
    { text: 'remember' },
  ]);
});

test('an overtyped entry goes back to its last save after a reload', async ({ page }) => {
  const entry = buildRecord('journalEntry', { text: 'The roses came out.' });
  await openScenario(
    page,
    { changes: buildSaveChanges({ journalEntry: [entry] }) },
    VARIANTS.light
  );
  await pressControls(page, 'Journal', /The roses came out/);
  await getControl(page, 'Your words').fill('xyz');
  await pressControls(page, 'Help now');
  await expect.poll(() => listRecords(page, 'journalEntry')).toMatchObject([{ text: 'xyz' }]);
  await page.reload();
  await pressControls(page, 'Journal', /xyz/, 'Go back to what I last saved');

  await expect(getControl(page, 'Your words')).toHaveValue(entry.text);
});

test('Undo toasts do not cover the field of the next form', async ({ page }) => {
  await openScenario(page, {}, VARIANTS.light);
  await pressControls(page, 'Journal', 'New entry');
  // Two toasts reach well into the field.
  for (const text of ['A quiet day.', 'A long night.']) {
    await getControl(page, 'Your words').fill(text);
    await pressControls(page, 'Back', 'Discard', 'New entry');
  }

  await expectInView(getControl(page, 'Your words'));
  await expect(page.getByRole('alert')).toHaveCount(2);
});

test('an Undo toast does not cover the crisis line on a small screen', async ({ page }) => {
  const preferences = [buildRecord('preferences', { helplineCountry: 'US' })];
  await openScenario(page, { changes: buildSaveChanges({ preferences }) }, VARIANTS.smallLight);
  await pressControls(page, 'Journal', 'New entry');
  await getControl(page, 'Your words').fill('A quiet day.');
  await pressControls(page, 'Back', 'Discard');
  await expectInView(getControl(page, 'Undo'));
  await pressControls(page, 'Help now');

  await expectInView(getText(page, '988 Suicide & Crisis Lifeline'));
  await expectInView(getControl(page, 'Call 988 Suicide & Crisis Lifeline'));
  await expectInView(getControl(page, 'Undo'));
});
