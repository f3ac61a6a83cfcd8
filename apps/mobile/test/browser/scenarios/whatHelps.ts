import { createExerciseSession } from '@linden/shared';

import { buildRecord, buildSaveChanges } from '../../fixtures/records';
import { pressControls } from '../previewDriver';

const favoritePractice = ['breathing', 'rain', 'L1S4'].map((id) =>
  buildRecord('favoritePractice', { id })
);
const exerciseSession = [
  { kind: 'guided', practiceId: 'emptyHouse', intensityBefore: 7, intensityAfter: 4 },
  { kind: 'makingRoom', emotion: 'Longing', intensityBefore: 6, intensityAfter: 5 },
].map((fields) => createExerciseSession(fields));

export const scenarios = [
  {
    name: 'what-helps-every-kind',
    changes: buildSaveChanges({ favoritePractice, exerciseSession }),
    open: (page) => pressControls(page, 'Calm now', 'What helps me'),
  },
];
