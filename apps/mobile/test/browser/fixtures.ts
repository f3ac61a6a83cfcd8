import { test as baseTest, expect } from '@playwright/test';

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

export const test = baseTest.extend({
  page: ({ page, baseURL }, runTest) => runMonitoredTest(page, baseURL, runTest),
});

/** Shares one loaded page per worker. Each test must start with openScenario, which resets the app. */
export const scenarioTest = baseTest.extend({
  workerPage: [
    async ({ browser }, runWorker, { project }) => {
      const { baseURL, hasTouch } = project.use;
      const context = await browser.newContext({ baseURL, hasTouch });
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
