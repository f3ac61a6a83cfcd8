import { buildRecord, buildSaveChanges } from '../fixtures/records';

import { scenarioTest as test } from './fixtures';
import { expectInView } from './inView';
import { getControl, getText, pressControls } from './previewDriver';
import { openScenario, VARIANTS } from './scenarios';

const UNITED_STATES = buildSaveChanges({
  preferences: [buildRecord('preferences', { helplineCountry: 'US' })],
});

async function expectCrisisLineInView(page, name = '988 Suicide & Crisis Lifeline') {
  await expectInView(getText(page, name));
  await expectInView(getControl(page, `Call ${name}`));
}

for (const variant of [VARIANTS.light, VARIANTS.smallLight]) {
  const { viewport, textScale } = variant;

  test.describe(`at ${viewport.width} by ${viewport.height}, text size ${textScale}`, () => {
    test('the crisis line is in view on returning from the reading on suicide', async ({
      page,
    }) => {
      await openScenario(page, { changes: UNITED_STATES }, variant);
      await pressControls(
        page,
        'Help now',
        /^If you have thoughts of suicide/,
        'Continue',
        'Open Help now'
      );

      await expectCrisisLineInView(page);
    });

    test('the crisis line is in view after Help now in the Calm now sheet', async ({ page }) => {
      await openScenario(page, { changes: UNITED_STATES }, variant);
      await pressControls(page, 'Help now', 'Calm now', 'Help now');

      await expectCrisisLineInView(page);
    });

    test('the banner leads to the choice of country, and a choice to its line', async ({
      page,
    }) => {
      await openScenario(page, {}, variant);
      await pressControls(page, 'Journal', 'New entry');
      await page.getByRole('textbox').last().fill('I want to die');
      await pressControls(page, /Find someone to talk to$/);
      await expectInView(getControl(page, 'United States'));
      await pressControls(page, 'South Africa');

      await expectCrisisLineInView(page, 'SADAG Suicide Crisis Helpline');
    });
  });
}
