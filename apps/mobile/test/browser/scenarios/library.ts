import { addDays, toLocalDate } from '@linden/shared';

import { buildRecord, buildSaveChanges } from '../../fixtures/records';
import { pressControls } from '../previewDriver';

const history = buildSaveChanges({
  favoritePractice: [buildRecord('favoritePractice', { id: 'emptyHouse' })],
  exerciseSession: ['session-1', 'session-2'].map((id) =>
    buildRecord('exerciseSession', { id, kind: 'guided', practiceId: 'belongings', emotion: null })
  ),
});

export const scenarios = [
  {
    name: 'library-hard-moments',
    open: (page) => pressControls(page, /^Hard moments/),
    inView: [/^Awake at 3/],
  },
  { name: 'library-nights', open: (page) => pressControls(page, /^Hard moments/, /^Nights/) },
  {
    name: 'library-what-helps-empty',
    open: (page) => pressControls(page, /^Hard moments/, /^What helps me/),
  },
  {
    name: 'library-what-helps-full',
    changes: history,
    open: (page) => pressControls(page, /^Hard moments/, /^What helps me/),
  },
  {
    name: 'home-date-near',
    changes: buildSaveChanges({
      importantDate: [buildRecord('importantDate', { date: addDays(toLocalDate(new Date()), 3) })],
    }),
  },
];
