import { scenarioTest as test } from './fixtures';
import { expectInView } from './inView';
import { getControl, getText } from './previewDriver';
import { openScenario, SCENARIOS, VARIANTS } from './scenarios';
import { expectAccessible } from './sweep/accessibility';
import { expectErrorInView, sweepTextFields } from './sweep/textFields';

/** The width at which WCAG asks for no sideways scrolling. */
const NARROWEST_VIEWPORT = { width: 320, height: 568 };

async function expectDeclaredInView(page, { inView = [] }) {
  for (const name of inView) {
    // A control precedes its own text, so the whole control is checked.
    await expectInView(
      getControl(page, name).or(getText(page, name)).first(),
      `${name} is in view`
    );
  }
}

for (const scenario of SCENARIOS) {
  for (const [variantName, accessibilityViewport] of [
    ['light', VARIANTS.light.viewport],
    ['smallDark', NARROWEST_VIEWPORT],
  ]) {
    // One test makes every check, because opening the scenario takes longer than any of them.
    test(`${scenario.name} (${variantName})`, async ({ page }) => {
      await openScenario(page, scenario, VARIANTS[variantName]);
      await expectDeclaredInView(page, scenario);
      await expectErrorInView(page);

      await page.setViewportSize(accessibilityViewport);
      await expectAccessible(page);

      await page.setViewportSize(VARIANTS[variantName].viewport);
      await sweepTextFields(page);
    });
  }
}
