import { getControl, openStep, pressControls } from '../previewDriver';

async function pauseAfterStart(page) {
  await getControl(page, /^0:(?!00)\d\d of /).waitFor();
  await pressControls(page, 'Pause');
}

export const scenarios = [
  {
    name: 'guides-read-step',
    async open(page) {
      await openStep(page, 'L1S1');
      await pressControls(page, 'Listen');
    },
  },
  {
    name: 'guides-audio-step',
    async open(page) {
      await openStep(page, 'L1S2');
      await pressControls(page, 'Play', 'Skip 15 seconds');
    },
  },
  {
    name: 'guides-load-failed',
    device: { failAudio: true },
    async open(page) {
      await openStep(page, 'L2S2');
      await pressControls(page, 'Play', 'Show transcript');
    },
  },
  {
    name: 'guides-body-scan',
    async open(page) {
      await openStep(page, 'L1S4');
      await pressControls(page, ...Array(5).fill('Skip this part'), 'Play');
    },
  },
  {
    name: 'guides-making-room-form',
    async open(page) {
      await openStep(page, 'L5S2');
      await pressControls(page, 'Longing', 'Start the guide');
    },
  },
  {
    name: 'guides-making-room-after',
    async open(page) {
      await openStep(page, 'L5S2');
      await pressControls(page, 'Longing', '6 out of 10', 'Start the guide');
      await pauseAfterStart(page);
      await pressControls(page, '8 out of 10');
    },
  },
  {
    name: 'guides-hard-moment',
    open: (page) => pressControls(page, /^Hard moments/, /^The empty house/),
  },
  {
    name: 'guides-awake-at-night',
    open: (page) => pressControls(page, /^Hard moments/, /^Awake at 3/),
  },
  {
    name: 'guides-content-warning',
    open: (page) => pressControls(page, /^Hard moments/, /^Asking why/),
  },
  { name: 'guides-calm-practice', open: (page) => pressControls(page, 'Calm now', /^Five senses/) },
  {
    name: 'guides-night',
    open: (page) => pressControls(page, /^Hard moments/, 'Nights', /^An evening walk/, 'Play'),
  },
  { name: 'guides-reading', open: (page) => pressControls(page, 'Help now', /^Asking a doctor/) },
];
