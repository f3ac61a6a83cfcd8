import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { scenarioTest as test } from './fixtures';
import { expectInView } from './inView';
import { getControl, openKeyboard, openStep, pressControls } from './previewDriver';
import { openScenario, VARIANTS } from './scenarios';

const SMALL_SCREEN = { width: 320, height: 568 };

test('a journal entry survives a reload, is found by search and is exported', async ({ page }) => {
  await openScenario(page, {}, VARIANTS.light);
  await pressControls(page, 'Journal');
  for (const text of ['The roses are out. 🌹\nJosé planted them.', 'Soup for one.']) {
    await pressControls(page, 'New entry');
    await getControl(page, 'Your words').fill(text);
    await pressControls(page, 'Save');
  }
  await getControl(page, /Soup for one/).waitFor();

  await page.reload();
  await pressControls(page, 'Journal');
  await expect(getControl(page, /Free entry/)).toHaveCount(2);
  await getControl(page, 'Search your journal').fill('jose');
  await expect(getControl(page, /Free entry/)).toHaveText([/José planted them/]);

  const download = page.waitForEvent('download');
  await pressControls(page, 'Settings', /^Export journal/, 'Export');
  const fileText = await readFile(await (await download).path(), 'utf8');
  expect(fileText).toMatch(/The roses are out\. 🌹\nJosé planted them\..*Soup for one\./s);
});

for (const [screenName, openScreen] of Object.entries({
  editor: (page) => pressControls(page, 'Journal', 'New entry'),
  step: (page) => openStep(page, 'L4S3'),
})) {
  test(`the journal ${screenName} keeps its field, banner and Save above the keyboard`, async ({
    page,
  }) => {
    await openScenario(page, {}, { ...VARIANTS.smallLight, viewport: SMALL_SCREEN });
    await openScreen(page);
    await getControl(page, 'Your words').fill(`I want to die.${'\nAnother line.'.repeat(39)}`);
    await openKeyboard(page);

    for (const name of [/Find someone to talk to/, 'Your words', 'Save']) {
      await expectInView(getControl(page, name));
    }
  });
}
