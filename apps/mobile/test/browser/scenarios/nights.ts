import { EMERGENCY_SIGNS_TEXT } from '@linden/shared';

import { buildRecord, buildSaveChanges } from '../../fixtures/records';
import { pressControls } from '../previewDriver';

const openNights = (page, ...names) => pressControls(page, /^Hard moments/, /^Nights/, ...names);

export const scenarios = [
  {
    name: 'nights-last-choice',
    changes: buildSaveChanges({ playbackSettings: [buildRecord('playbackSettings')] }),
    open: (page) => openNights(page),
    inView: [/^Play for 60 minutes/, EMERGENCY_SIGNS_TEXT],
  },
  {
    name: 'nights-recording',
    open: (page) => openNights(page, /^An evening walk/),
    inView: ['Play', EMERGENCY_SIGNS_TEXT],
  },
  {
    name: 'nights-options',
    open: (page) => openNights(page, /^An evening walk/, 'Change', 'The sea'),
  },
  {
    name: 'nights-recording-playing',
    open: (page) => openNights(page, /^An evening walk/, 'Play'),
    inView: ['Pause', 'Dark screen', EMERGENCY_SIGNS_TEXT],
  },
  {
    name: 'nights-sound-playing',
    open: (page) => openNights(page, /^Rain/, 'Play'),
    inView: ['Pause', 'Dark screen', EMERGENCY_SIGNS_TEXT],
  },
  {
    name: 'nights-dark-screen-instructions',
    open: (page) => openNights(page, /^Rain/, 'Play', 'Dark screen'),
    inView: ['Go dark'],
  },
  {
    name: 'nights-dark-screen',
    open: (page) => openNights(page, /^Rain/, 'Play', 'Dark screen', 'Go dark'),
  },
];
