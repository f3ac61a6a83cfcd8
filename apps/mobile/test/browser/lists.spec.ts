import { expect } from '@playwright/test';

import { createSampleHistory } from '../../dev/sampleData';
import { scenarioTest as test } from './fixtures';
import { getControl, pressControls } from './previewDriver';
import { openScenario, VARIANTS } from './scenarios';

const ROW_COUNT = 100;

const changes = createSampleHistory(ROW_COUNT)
  .filter(({ type }) => type === 'checkIn')
  .map((change, index) => ({
    ...change,
    record: { ...change.record, note: `Row ${ROW_COUNT - index}.` },
  }));

const getRow = (page, rowNumber) => getControl(page, new RegExp(`Row ${rowNumber}\\..*, Edit$`));
const getRowTop = async (page, rowNumber) => (await getRow(page, rowNumber).boundingBox()).y;

/** Runs in the page. Scrolls the list that holds element until the row is rendered. */
async function scrollToRow(element, rowNumber) {
  let scrollView = element;
  while (getComputedStyle(scrollView).overflowY !== 'auto') scrollView = scrollView.parentElement;
  while (!scrollView.textContent.includes(`Row ${rowNumber}.`)) {
    scrollView.scrollTop += 300;
    await new Promise(requestAnimationFrame);
  }
}

test.beforeEach(async ({ page }) => {
  await openScenario(page, { changes }, VARIANTS.light);
  await pressControls(page, 'History');
  await page.getByRole('heading', { name: 'History' }).evaluate(scrollToRow, 70);
  await getRow(page, 70).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await getRow(page, 70).click({ trial: true });
});

test('a list keeps its place when she opens row 70 and goes back', async ({ page }) => {
  const expectedTop = await getRowTop(page, 70);
  await getRow(page, 70).click();
  await pressControls(page, 'Back');

  await expect.poll(() => getRowTop(page, 70)).toBe(expectedTop);
});

test('a list keeps its place when she deletes row 70', async ({ page }) => {
  const expectedTop = await getRowTop(page, 69);
  await getRow(page, 70).click();
  await pressControls(page, 'Delete check-in', 'Delete');
  await getRow(page, 69).waitFor();

  await expect(getRow(page, 70)).toHaveCount(0);
  await expect.poll(() => getRowTop(page, 69)).toBe(expectedTop);
});
