import { buildRecord, buildSaveChanges } from '../../fixtures/records';
import { pressControls } from '../previewDriver';

const TOPIC = [/^Find support/, 'Anxiety and depression'];
const NOTES = [...TOPIC, /^A note for my doctor/];
const NOTE = [...NOTES, /^Friday 8 January/];
const TOOL = [...TOPIC, /^When it has not eased/];
const WEEK = [...TOOL, /^My week/];
const LIST = [...TOOL, /^Things I keep away from/];
const ITEM = [...LIST, /^The bedside drawer/];
const STARTED_ATTEMPT = [...ITEM, 'Try step 1', '6 out of 10', 'Start'];

const listQuestionControls = (skipCount) => [
  ...NOTES,
  'Start a note',
  ...Array(skipCount).fill('Skip'),
];

const changes = buildSaveChanges({
  preferences: [buildRecord('preferences', { helplineCountry: 'GB' })],
  doctorNote: [
    buildRecord('doctorNote', {
      localDate: '2026-11-12',
      answers: { sleep: 'someNights', eating: 'hardly', company: 'fewTimes', safety: 'no' },
    }),
    buildRecord('doctorNote', {
      id: 'doctor-note-2',
      localDate: '2027-01-08',
      estimatedLossDate: '2026-04-01',
      answers: {
        sleep: 'mostNights',
        eating: 'less',
        longing: 'everyDay',
        interest: 'none',
        hope: 'mostDays',
        worry: 'someDays',
        tasks: 'some',
        company: 'rarely',
        alcohol: 'no',
        health: 'worse',
        safety: 'wish',
      },
      requestIds: ['diagnosis', 'referral'],
    }),
  ],
  checkIn: [1, 2, 1, 1, 3, 2].map((mood, index) =>
    buildRecord('checkIn', { id: `check-in-${index}`, mood, localDate: `2027-01-0${index + 1}` })
  ),
  value: [buildRecord('value')],
  action: [buildRecord('action', { status: 'planned', doneAt: null, dueDate: '2027-01-12' })],
  weekItem: [buildRecord('weekItem', { endDate: '2027-01-12' })],
  avoidedItem: [
    buildRecord('avoidedItem'),
    buildRecord('avoidedItem', {
      id: 'cafe',
      kind: 'place',
      text: 'The cafe on the front',
      rank: 1,
    }),
    buildRecord('avoidedItem', {
      id: 'choir',
      kind: 'activity',
      text: 'Singing in the choir',
      rank: 2,
    }),
  ],
  approachStep: [
    buildRecord('approachStep'),
    buildRecord('approachStep', { id: 'hold', text: 'Hold one thing for a minute', rank: 1 }),
  ],
  approachAttempt: [
    [8, null],
    [7, 8],
    [6, 4],
  ].map(([intensityBefore, intensityAfter], index) =>
    buildRecord('approachAttempt', {
      id: `attempt-${index}`,
      intensityBefore,
      intensityAfter,
      localDate: `2027-01-0${3 + 2 * index}`,
    })
  ),
});

function createScenario(name, controlNames, options = {}) {
  return {
    name: `care-${name}`,
    changes,
    open: (page) => pressControls(page, ...controlNames),
    ...options,
  };
}

export const scenarios = [
  createScenario('doctor-empty', NOTES, { changes: [] }),
  createScenario('doctor-list', NOTES, { inView: [/^Friday 8 January/] }),
  createScenario('doctor-question', [...listQuestionControls(1), 'Badly most nights'], {
    inView: ['Far too much', 'Next'],
  }),
  createScenario('doctor-suicide', listQuestionControls(12)),
  createScenario('doctor-crisis', [...listQuestionControls(12), 'I have wanted to die'], {
    inView: [/^Call Samaritans/, 'Go on with my note'],
  }),
  createScenario('doctor-requests', listQuestionControls(13)),
  createScenario('doctor-note', NOTE),
  {
    name: 'care-doctor-hand-over',
    changes,
    profile: { lockEnabled: true },
    async open(page) {
      page.once('dialog', (dialog) => dialog.accept());
      await pressControls(page, 'Unlock', ...NOTE, 'Show my doctor');
    },
  },
  createScenario('tool', TOOL, { inView: [/^This is not for the early months/] }),
  createScenario('week-empty', WEEK, { changes: [], inView: [/^Looking after myself/] }),
  createScenario('week', WEEK, { inView: [/^Looking after myself/] }),
  createScenario('week-editor', [...WEEK, /^Looking after myself/, 'Cook myself one hot meal'], {
    inView: ['Health'],
  }),
  createScenario('week-review', WEEK, { time: '2027-01-13T10:00', inView: [/^Keep it/] }),
  createScenario('guide', [...WEEK, 'Hear how it works'], { inView: ['Stop'] }),
  createScenario('avoid-empty', LIST, { changes: [] }),
  createScenario('avoid-list', LIST),
  createScenario('avoid-editor', [...LIST, 'Add something']),
  createScenario('avoid-order', [...LIST, 'Change the order', /^Easier: The cafe/]),
  createScenario('avoid-item', ITEM),
  createScenario('avoid-step', [...ITEM, 'Add a step']),
  createScenario('try-before', [...ITEM, 'Try step 1'], { inView: ['Stop', 'Start'] }),
  createScenario('try-during', STARTED_ATTEMPT, { inView: ['Stop'] }),
  createScenario('try-after', [...STARTED_ATTEMPT, 'Stop', '9 out of 10'], {
    inView: ['Open Help now'],
  }),
];
