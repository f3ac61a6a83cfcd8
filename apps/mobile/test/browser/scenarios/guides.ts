import { EMERGENCY_SIGNS_TEXT, getStep } from '@linden/shared';

import { buildRecord, buildSaveChanges } from '../../fixtures/records';
import { getControl, openStep, pressControls } from '../previewDriver';

async function pauseAfterStart(page) {
  await getControl(page, /^0:(?!00)\d\d of /).waitFor();
  await pressControls(page, 'Pause');
}

function buildPositionChanges(audioAsset) {
  const position = buildRecord('playbackPosition', { id: audioAsset, positionSec: 120 });
  return buildSaveChanges({ playbackPosition: [position] });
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
    inView: ['Your shoulders', 'Skip this part', 'Pause'],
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
    inView: ['Try grounding', 'Open Help now'],
  },
  {
    name: 'guides-making-room-read-resumed',
    async open(page) {
      await openStep(page, 'L5S2');
      await pressControls(page, 'Longing', '6 out of 10', 'Read the transcript instead', 'Leave');
      await pressControls(page, new RegExp(`^${getStep('L5S2').title}`));
    },
    inView: ['Play'],
  },
  {
    name: 'guides-hard-moment',
    open: (page) => pressControls(page, /^Hard moments/, /^The empty house/),
  },
  {
    name: 'guides-awake-at-night',
    open: (page) => pressControls(page, /^Hard moments/, /^Awake at 3/),
    inView: ['Play', EMERGENCY_SIGNS_TEXT],
  },
  {
    name: 'guides-content-warning',
    open: (page) => pressControls(page, /^Hard moments/, /^Asking why/),
  },
  { name: 'guides-calm-practice', open: (page) => pressControls(page, 'Calm now', /^Five senses/) },
  {
    name: 'guides-resume',
    changes: buildPositionChanges('moment_empty_house'),
    open: (page) => pressControls(page, /^Hard moments/, /^The empty house/),
    inView: ['Going on from 2:00', 'Start again', 'Play'],
  },
  {
    name: 'guides-resume-while-playing',
    changes: buildPositionChanges('calm_short_body_scan'),
    open: (page) => pressControls(page, 'Calm now', 'Short body scan'),
    inView: ['Skip this part', 'Pause'],
  },
  {
    name: 'guides-speed',
    open: (page) => pressControls(page, 'Calm now', 'Five senses', /^Speed,/, 'Slower'),
  },
  {
    name: 'guides-making-room-outside-lesson',
    changes: buildSaveChanges({
      favoritePractice: [buildRecord('favoritePractice', { id: 'makingRoom' })],
    }),
    open: (page) => pressControls(page, 'Calm now', 'What helps me', 'Make room for a feeling'),
    inView: ['Start the guide'],
  },
  { name: 'guides-reading', open: (page) => pressControls(page, 'Help now', /^Asking a doctor/) },
];
