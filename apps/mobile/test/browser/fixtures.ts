import { test as baseTest, expect } from '@playwright/test';

import { installClock } from './clock';
import { launchApp } from './previewDriver';

/** Runs the test, and fails it if the page throws, logs an error or requests another origin. */
async function runMonitoredTest(page, baseURL, runTest) {
  const problems = [];
  const listeners = Object.entries({
    pageerror: (error) => problems.push(error.stack),
    console: (message) => message.type() === 'error' && problems.push(message.text()),
    request(request) {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(baseURL)) problems.push(url);
    },
  });

  for (const [eventName, listener] of listeners) page.on(eventName, listener);
  await runTest(page);
  for (const [eventName, listener] of listeners) page.off(eventName, listener);
  expect(problems).toEqual([]);
}

/**
 * Runs in the page. A test clicks faster than any hand, so each click is stamped a second later
 * than the last, and the app does not take it for a double tap.
 */
function spaceClickTimestamps() {
  let offsetMs = 0;
  window.clickSpacingMs = 1000;
  window.addEventListener(
    'click',
    (event) => {
      offsetMs += window.clickSpacingMs;
      Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + offsetMs });
    },
    { capture: true }
  );
}

async function prepareContext(context) {
  await installClock(context);
  await context.addInitScript(spaceClickTimestamps);
}

export const test = baseTest.extend({
  async context({ context }, runTest) {
    await prepareContext(context);
    await runTest(context);
  },
  page: ({ page, baseURL }, runTest) => runMonitoredTest(page, baseURL, runTest),
});

/**
 * Shares one loaded page per worker, since a new context costs more than most tests. Each test must
 * start with openScenario, which resets the app.
 */
export const scenarioTest = baseTest.extend({
  workerPage: [
    async ({ browser }, runWorker, { project }) => {
      const { baseURL, hasTouch } = project.use;
      const context = await browser.newContext({ baseURL, hasTouch });
      await prepareContext(context);
      const page = await context.newPage();
      await launchApp(page);
      await page.addScriptTag({ path: require.resolve('axe-core') });
      await runWorker(page);
      await context.close();
    },
    { scope: 'worker' },
  ],
  page: ({ workerPage, baseURL }, runTest) => runMonitoredTest(workerPage, baseURL, runTest),
});
