import { buildTaskSave, listTaskQuestions, listTasks } from '@linden/shared';

import { buildRecord, buildSaveChanges } from '../../fixtures/records';
import { pressControls } from '../previewDriver';

const ANSWERED = buildSaveChanges({
  preferences: [buildRecord('preferences', { helplineCountry: 'GB' })],
  paperworkAnswer: listTaskQuestions().map(({ id }) =>
    buildRecord('paperworkAnswer', { id, answerId: 'unsure' })
  ),
});

const UNDER_WAY = [
  ...ANSWERED,
  ...buildSaveChanges({ paperworkTask: [buildRecord('paperworkTask')] }),
  buildTaskSave('registerDeath', null, { status: 'done' }),
  buildTaskSave('deathCertificates', null, { status: 'waiting' }),
  buildTaskSave('findWill', null, { status: 'notNeeded' }),
  buildTaskSave('funeral', null, { status: 'delegated' }),
];

const FINISHED = [
  ...ANSWERED,
  ...listTasks({ answers: [], records: [] }).map(({ id }) =>
    buildTaskSave(id, null, { status: 'done' })
  ),
];

const BENEFITS_TASK = /^Ask about survivor's benefits/;

function createScenario(name, changes, controlNames, inView) {
  return {
    name: `paperwork-${name}`,
    changes,
    profile: { createdAt: '2027-01-05T10:00:00.000Z' },
    open: (page) => pressControls(page, 'Things to sort out', ...controlNames),
    inView,
  };
}

export const scenarios = [
  createScenario('country', [], [], ['Not now']),
  createScenario('question', [], ['Not now'], ['Yes', 'No', 'Skip to the list']),
  createScenario(
    'question-last',
    ANSWERED.filter(({ record }) => record.id !== 'job'),
    [],
    ['I was']
  ),
  createScenario('overview', ANSWERED, [], [/^Register the death/]),
  createScenario('overview-under-way', UNDER_WAY, [], [/^Save voice messages/]),
  createScenario('overview-finished', FINISHED, [], [/^Nothing here needs you/]),
  createScenario('period', UNDER_WAY, [/^This week,/], ['Finished: Register the death']),
  createScenario('task', ANSWERED, [BENEFITS_TASK], ['Mark this task']),
  createScenario('marks', ANSWERED, [BENEFITS_TASK, 'Mark this task'], ['Done', 'Not needed']),
  createScenario('marked', ANSWERED, [BENEFITS_TASK, 'Mark this task', 'Waiting'], ['Undo']),
  createScenario('notes', ANSWERED, [BENEFITS_TASK, /^Add a note/], ['Save']),
  createScenario('custom-editor', ANSWERED, ['Add your own'], ['What needs doing']),
  createScenario('custom-task', UNDER_WAY, [/^Give back the allotment key/], ['Back to the list']),
  createScenario('time-limits', UNDER_WAY, [/^Claims and time limits/], [/^Rules change/]),
  createScenario('share', UNDER_WAY, [/^Share the list/], ['Share', /^These words will leave/]),
  {
    name: 'paperwork-sources',
    open: (page) =>
      pressControls(page, 'Settings', /^About and disclaimer/, /^Where the time limits come from/),
  },
];
