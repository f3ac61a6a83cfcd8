// Runs the release bundles that tools/native/check.ts has built. Jest loads modules in another
// order than Metro's inline requires do, and replaces the libraries' JavaScript with mocks.
import assert from 'node:assert/strict';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { createNodeSqliteDriver } from '../repository/nodeSqliteDriver';
import { createPhoneRuntime } from './createPhoneRuntime';

const BUNDLE_DIRECTORY = path.join(__dirname, '../../../../output/native');
const TIMEOUT_MS = 20_000;
/** Lets a screen's queries and deferred artwork render. */
const SETTLE_MS = 200;

/** The label of each control to press, and a label that must then appear. */
const PRESSES = [
  ['Begin', 'Calm now'],
  ['Calm now', 'Start'],
  ['Start', 'Breathe in'],
  ['Pause', 'Resume'],
  ['Help now', 'Somewhere else'],
];

async function checkBundle(platform) {
  const { launchApp, pressControl, waitForLabel, hasAlert } = createPhoneRuntime(
    path.join(BUNDLE_DIRECTORY, platform, 'index.bundle'),
    createNodeSqliteDriver()
  );

  async function runStep(action, expectedLabel) {
    const failure = `${platform}: "${expectedLabel}" did not appear in ${TIMEOUT_MS} ms.`;
    const timeout = setTimeout(() => assert.fail(failure), TIMEOUT_MS);
    await Promise.all([waitForLabel(expectedLabel), action()]);
    clearTimeout(timeout);
    await sleep(SETTLE_MS);
    assert.ok(!hasAlert(), `${platform}: an alert appeared with "${expectedLabel}".`);
  }

  await runStep(launchApp, 'Begin');
  for (const [controlLabel, expectedLabel] of PRESSES)
    await runStep(() => pressControl(controlLabel), expectedLabel);
  console.log(`${platform}: the bundle runs from Welcome to breathing and Help now`);
}

async function checkBundles() {
  for (const platform of ['android', 'ios']) await checkBundle(platform);
  // The apps' timers would keep the process alive.
  process.exit();
}

void checkBundles();
