import { test as baseTest, expect } from '@playwright/test';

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

/** Reuses one page per worker and clears its storage, which is much faster than a new context. */
export const scenarioTest = baseTest.extend({
  workerPage: [
    async ({ browser }, runWorker, { project }) => {
      const { baseURL, hasTouch } = project.use;
      const context = await browser.newContext({ baseURL, hasTouch });
      await runWorker(await context.newPage());
      await context.close();
    },
    { scope: 'worker' },
  ],
  page: async ({ workerPage, baseURL }, runTest) => {
    await runMonitoredTest(workerPage, baseURL, runTest);
    await workerPage.goto('about:blank');
    const devtools = await workerPage.context().newCDPSession(workerPage);
    await devtools.send('Storage.clearDataForOrigin', {
      origin: baseURL,
      storageTypes: 'file_systems,local_storage',
    });
    await devtools.detach();
  },
});
