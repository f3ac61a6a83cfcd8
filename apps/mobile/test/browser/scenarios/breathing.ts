import { EMERGENCY_SIGNS_TEXT } from '@linden/shared';

import { getText, openStep, pressControls } from '../previewDriver';

export const scenarios = [
  {
    name: 'breathing-calm-now',
    open: (page) => pressControls(page, 'Calm now'),
    inView: ['Start', 'Change', EMERGENCY_SIGNS_TEXT],
  },
  {
    name: 'breathing-calm-now-settings',
    open: (page) => pressControls(page, 'Calm now', 'Change'),
    inView: ['Start'],
  },
  { name: 'breathing-step', open: (page) => openStep(page, 'L1S3'), inView: ['Start'] },
  {
    name: 'breathing-running',
    async open(page) {
      await pressControls(page, 'Calm now', 'Start');
      await getText(page, /^1:5\d$/).waitFor();
    },
  },
  {
    name: 'breathing-paused-reduce-motion',
    profile: { reduceMotion: true },
    open: (page) => pressControls(page, 'Calm now', 'Start', 'Pause'),
  },
  {
    name: 'breathing-finished',
    async open(page) {
      await pressControls(page, 'Calm now', 'Start');
      await getText(page, 'Breathe in').waitFor();
      await page.evaluate(() => {
        const readClock = performance.now.bind(performance);
        performance.now = () => readClock() + 120_000;
      });
      await getText(page, '0:00').waitFor();
      await page.evaluate(() => delete performance.now);
    },
  },
];
