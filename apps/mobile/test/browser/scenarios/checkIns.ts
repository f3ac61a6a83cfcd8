import { addDays } from '@linden/shared';

import { createSampleHistory } from '../../../dev/sampleData';
import { buildCheckIn } from '../../fixtures/checkIns';
import { buildRecord, buildSaveChanges } from '../../fixtures/records';
import { getControl, pressControls } from '../previewDriver';

const changes = createSampleHistory(30);
const yearWithGaps = createSampleHistory(365).filter(
  ({ type }, index) => type === 'checkIn' && index % 5 !== 0
);

const buildCheckIns = (ages, mood) =>
  ages.map((age) => buildCheckIn(addDays('2027-01-08', -age), mood));
const veryHardDays = buildCheckIns([1, 2, 3], 1);

export const scenarios = [
  { name: 'check-in-new', open: (page) => pressControls(page, /^Check in,/, 'Hard') },
  {
    name: 'check-in-lowest-mood',
    async open(page) {
      await pressControls(page, /^Check in,/, 'Very hard', 'Save');
      await getControl(page, 'Try grounding').waitFor();
    },
  },
  {
    name: 'check-in-edit',
    changes: createSampleHistory(1),
    open: (page) => pressControls(page, 'History', /, Edit$/),
  },
  { name: 'check-in-history-empty', open: (page) => pressControls(page, 'History') },
  { name: 'check-in-history-full', changes, open: (page) => pressControls(page, 'History') },
  {
    name: 'check-in-other-day',
    open: (page) => pressControls(page, /^Check in,/, /, Change$/),
    inView: ['Yesterday'],
  },
  ...Object.entries({
    'three-months': ['3 months'],
    year: ['Year'],
    calendar: ['Calendar'],
    'calendar-last-month': ['Calendar', 'Previous month'],
    'calendar-months': ['Calendar', /choose a month$/, 'Previous year'],
    day: ['Calendar', /^Thursday 7 January:/],
  }).map(([name, controlNames]) => ({
    name: `check-in-history-${name}`,
    changes: yearWithGaps,
    open: (page) => pressControls(page, 'History', ...controlNames),
  })),
  {
    name: 'check-in-support-sustained',
    changes: buildSaveChanges({ checkIn: buildCheckIns([1, 4, 8, 11, 15], 2) }),
    open: (page) => getControl(page, 'Talk to someone').waitFor(),
    inView: ['Talk to someone'],
  },
  {
    name: 'check-in-support-early',
    changes: buildSaveChanges({
      checkIn: veryHardDays,
      lossDetails: [buildRecord('lossDetails', { estimatedLossDate: '2026-12-20' })],
    }),
    open: (page) => getControl(page, 'Talk to someone').waitFor(),
    inView: ['Talk to someone'],
  },
  {
    name: 'check-in-support-people',
    changes: buildSaveChanges({
      checkIn: veryHardDays,
      crisisContact: [buildRecord('crisisContact')],
    }),
    open: (page) => pressControls(page, 'Talk to someone'),
    inView: [/^Call /],
  },
];
