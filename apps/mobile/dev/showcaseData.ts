import {
  addDays,
  buildTaskSave,
  listSaveChanges,
  parseLocalDate,
  SINGLETON_ID,
  toLocalDate,
  type RecordChange,
  type RecordLists,
} from '@linden/shared';

import { createSampleData, createSampleHistory } from './sampleData';

/** Over six months, so that When it has not eased applies. */
const DAYS_SINCE_LOSS = 290;
const HISTORY_DAY_COUNT = 240;

function getPastDate(dayCount: number) {
  return addDays(toLocalDate(new Date()), -dayCount);
}

function getPastTimes(dayCount: number) {
  const createdAt = parseLocalDate(getPastDate(dayCount)).toISOString();
  return { createdAt, updatedAt: createdAt };
}

function createWriting(): Partial<RecordLists> {
  const entries = [
    ['memory', 3, 'José read me the weather for towns we had never been to.'],
    ['memory', 19, "String, a pencil stub and other people's pens, in every coat."],
    ['memory', 44, 'We never did agree about the heating.'],
    ['partnerLetter', 9, 'You were wrong about the fig tree. It has eleven figs.'],
    ['hardDayNote', 26, 'Open the back door. Eat something. Ring Ruth. She does not mind.'],
    ['selfLetter', 90, 'Have you been back to the coast yet? It is all right if you have not.'],
  ] as const;

  return {
    journalEntry: entries.map(([kind, dayCount, text]) => ({
      ...getPastTimes(dayCount),
      id: `sample-${kind}-${dayCount}`,
      kind,
      text,
      stepId: null,
      prompt: null,
      localDate: getPastDate(dayCount),
      localTime: '16:30',
      returnDate: kind === 'selfLetter' ? getPastDate(0) : null,
    })),
  };
}

function createCompanionRecords(): Partial<RecordLists> {
  const common = { id: SINGLETON_ID, updatedAt: new Date().toISOString() } as const;
  const noteIds = ['whatExactlyYouMiss', 'firstTenMinutes', 'music'];

  return {
    lossDetails: [
      {
        ...common,
        partnerName: 'José',
        estimatedLossDate: getPastDate(DAYS_SINCE_LOSS),
        circumstanceIds: ['laterLife'],
      },
    ],
    homeSettings: [
      {
        ...common,
        weeklyNotesEnabled: true,
        noteHistory: noteIds.map((noteId, index) => ({
          noteId,
          weekStart: getPastDate(new Date().getDay() + 7 * (noteIds.length - index)),
        })),
        keptNoteIds: ['music'],
        invitationDate: null,
        invitationClosed: true,
      },
    ],
  };
}

function createHelpRecords(): Partial<RecordLists> {
  const times = getPastTimes(12);
  const planItems = [
    ['warningSigns', 'I stop opening the curtains', null],
    ['copingAlone', 'Walk to the canal', null],
    ['peopleToTell', 'Ruth next door', '555 0142'],
  ] as const;

  return {
    safetyPlanItem: planItems.map(([section, text, phone]) => ({
      ...times,
      id: `sample-${section}`,
      section,
      text,
      phone,
    })),
    exerciseSession: [
      {
        id: 'sample-session',
        stepId: null,
        practiceId: null,
        kind: 'makingRoom',
        durationSec: 240,
        emotion: 'Sadness',
        intensityBefore: 7,
        intensityAfter: 4,
        completed: true,
        localDate: getPastDate(12),
        startedAt: times.createdAt,
        updatedAt: times.updatedAt,
      },
    ],
  };
}

function createCareRecords(): Partial<RecordLists> {
  const times = getPastTimes(20);
  const itemId = 'sample-drawer';
  const attempts = [
    { dayCount: 15, intensityBefore: 8, intensityAfter: 8 },
    { dayCount: 8, intensityBefore: 7, intensityAfter: 6 },
    { dayCount: 2, intensityBefore: 6, intensityAfter: 4 },
  ];
  const notes = [
    { dayCount: 70, answers: { sleep: 'mostNights', eating: 'hardly', safety: 'no' } },
    { dayCount: 5, answers: { sleep: 'someNights', eating: 'less', safety: 'no' } },
  ];

  return {
    doctorNote: notes.map(({ dayCount, answers }) => ({
      ...getPastTimes(dayCount),
      id: `sample-doctor-note-${dayCount}`,
      estimatedLossDate: getPastDate(DAYS_SINCE_LOSS),
      answers,
      requestIds: ['referral'],
      customRequest: null,
      localDate: getPastDate(dayCount),
    })),
    weekItem: [
      {
        id: 'contact',
        actionId: 'sample-call',
        endDate: addDays(getPastDate(0), 4),
        updatedAt: times.updatedAt,
      },
    ],
    avoidedItem: [
      {
        ...times,
        id: itemId,
        kind: 'object',
        text: 'The bedside drawer',
        rank: 0,
        isRegained: false,
      },
    ],
    approachStep: ['Open it and shut it again', 'Hold one thing for a minute'].map(
      (text, rank) => ({ ...times, id: `sample-step-${rank}`, itemId, text, rank })
    ),
    approachAttempt: attempts.map(({ dayCount, ...ratings }) => ({
      ...getPastTimes(dayCount),
      ...ratings,
      id: `sample-attempt-${dayCount}`,
      stepId: 'sample-step-0',
      status: 'finished',
      localDate: getPastDate(dayCount),
    })),
  };
}

/** Extends createSampleData to eight months, with records for every feature. Later saves win. */
export function createShowcaseData(): RecordChange[] {
  return [
    ...createSampleData(),
    ...createSampleHistory(HISTORY_DAY_COUNT),
    ...listSaveChanges({
      ...createWriting(),
      ...createCompanionRecords(),
      ...createHelpRecords(),
      ...createCareRecords(),
    }),
    buildTaskSave('registerDeath', null, { status: 'done' }),
    buildTaskSave('funeral', null, { status: 'done' }),
    buildTaskSave('deathCertificates', null, { status: 'waiting' }),
    buildTaskSave('findWill', null, { status: 'delegated' }),
  ];
}
