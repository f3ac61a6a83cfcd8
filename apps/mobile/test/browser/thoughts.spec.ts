import { expect } from '@playwright/test';

import { scenarioTest as test } from './fixtures';
import { getControl, getText } from './previewDriver';
import { openScenario, VARIANTS } from './scenarios';
import { submitThought } from './scenarios/thoughts';

const REFRAMED = 'I am noticing the thought that it was my fault';

async function dragLeaf(page, distance) {
  const { x, y } = await getText(page, REFRAMED).boundingBox();
  await page.mouse.move(x + 100, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 100 + distance, y + 20, { steps: 8 });
  await page.mouse.up();
}

test('dragging the leaf downstream floats it out of view', async ({ page }) => {
  await openScenario(page, {}, VARIANTS.light);
  await submitThought(page, 'It was my fault');
  await dragLeaf(page, 140);

  await expect(getControl(page, 'See it again')).toBeVisible();
  await expect(page.getByText(REFRAMED)).not.toBeInViewport();
});

test('the leaf does not move under reduce motion', async ({ page }) => {
  await openScenario(page, { profile: { reduceMotion: true } }, VARIANTS.light);
  await submitThought(page, 'It was my fault');
  const initialBox = await getText(page, REFRAMED).boundingBox();
  await dragLeaf(page, 140);

  expect(await getText(page, REFRAMED).boundingBox()).toEqual(initialBox);
});
