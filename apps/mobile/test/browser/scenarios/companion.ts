import { LESSONS } from '@linden/shared';

import { buildRecord, buildSaveChanges } from '../../fixtures/records';
import { pressControls } from '../previewDriver';

const NOTE_CARD = /^This week's note/;
const SKIP = 'Skip this question';

const lossDetails = [
  buildRecord('lossDetails', {
    estimatedLossDate: '2026-12-18',
    updatedAt: new Date().toISOString(),
  }),
];
const stepProgress = LESSONS.flatMap(({ steps }) =>
  steps.map(({ id }) => buildRecord('stepProgress', { stepId: id }))
);
const nearDate = buildSaveChanges({
  importantDate: [buildRecord('importantDate', { date: '1976-01-11' })],
});
const plannedToday = buildSaveChanges({
  importantDate: [
    buildRecord('importantDate', {
      date: '1976-01-08',
      plan: { ...buildRecord('importantDate').plan, occurrence: '2027-01-08' },
    }),
  ],
});
const dueAction = buildSaveChanges({
  value: [buildRecord('value')],
  action: [buildRecord('action', { status: 'planned', doneAt: null, dueDate: '2027-01-08' })],
});

export const scenarios = [
  {
    name: 'companion-first-visit',
    profile: { createdAt: new Date().toISOString() },
    inView: ['Continue', 'Calm now'],
  },
  {
    name: 'companion-early-days',
    changes: buildSaveChanges({ lossDetails }),
    time: '2027-01-08T14:00',
    inView: ['The first weeks'],
  },
  {
    name: 'companion-lessons-complete',
    changes: buildSaveChanges({ lossDetails, stepProgress }),
    time: '2028-03-08T19:00',
  },
  { name: 'companion-night', time: '2027-01-09T03:00', inView: [/^Play for 30 minutes,/] },
  { name: 'companion-invitation', inView: ['Yes, ask me'] },
  { name: 'companion-date-near', changes: nearDate, inView: ['Plan the day'] },
  {
    name: 'companion-date-today',
    changes: plannedToday,
    inView: ['Today: Our anniversary', 'See your plan'],
  },
  { name: 'companion-action-due', changes: dueAction, inView: ['Done'] },
  {
    name: 'companion-page-smaller-action',
    changes: dueAction,
    open: (page) => pressControls(page, 'Make it smaller', 'Five minutes only'),
  },
  {
    name: 'companion-page-day-plan',
    changes: nearDate,
    open: (page) => pressControls(page, 'Plan the day', 'With family'),
  },
  {
    name: 'companion-page-important-day',
    changes: plannedToday,
    open: (page) => pressControls(page, 'See your plan'),
  },
  {
    name: 'companion-page-note',
    open: (page) => pressControls(page, NOTE_CARD),
    inView: ['Listen', 'Write about it'],
  },
  {
    name: 'companion-page-earlier-notes',
    changes: buildSaveChanges({
      homeSettings: [buildRecord('homeSettings', { weeklyNotesEnabled: true })],
    }),
    open: (page) => pressControls(page, NOTE_CARD, 'Earlier notes'),
  },
  ...['name', 'when', 'country', 'circumstances'].map((question, index) => ({
    name: `companion-page-question-${question}`,
    open: (page) => pressControls(page, 'Yes, ask me', ...Array(index).fill(SKIP)),
    inView: [`Question ${index + 1} of 4`, SKIP],
  })),
];
