import fc from 'fast-check';

import { paperworkRecords } from '../records';
import { formatTaskList } from './formatTaskList';
import { listTaskQuestions, UNSURE_ANSWER_ID } from './questions';
import { buildTaskSave, listTasks, listTimeLimitedTasks, selectNextTasks } from './taskList';

function buildInput({ answers = {}, ...overrides } = {}) {
  return {
    answers: Object.entries(answers).map(([id, answerId]) => ({ id, answerId })),
    records: [],
    countryCode: undefined,
    partnerName: null,
    ...overrides,
  };
}

const buildTask = (id, changes) => buildTaskSave(id, null, changes).record;
const getIds = (tasks) => tasks.map((task) => task.id);
const ALL_TASKS = listTasks(buildInput());

describe('answers', () => {
  it.each([
    [{ children: 'no' }, ['school']],
    [{ car: 'no' }, ['carInsurance', 'carOwnership']],
    [{ home: 'rented' }, ['mortgage', 'homeTitle']],
    [{ home: 'owned' }, ['landlord']],
    [{ job: 'self' }, ['partnerEmployer']],
    [{ job: 'partner' }, ['ownWork']],
    [{ job: 'neither' }, ['partnerEmployer', 'ownWork']],
    [{ children: 'unsure', car: 'unsure', home: 'unsure', job: 'unsure' }, []],
  ])('%j leaves out %j', (answers, expectedIds) => {
    const listedIds = getIds(listTasks(buildInput({ answers })));

    expect(getIds(ALL_TASKS).filter((id) => !listedIds.includes(id))).toEqual(expectedIds);
  });

  it('never leave out a task with a time limit', () => {
    const answerArbitraries = listTaskQuestions().map(({ id, answers }) => [
      id,
      fc.constantFrom(UNSURE_ANSWER_ID, ...getIds(answers)),
    ]);

    fc.assert(
      fc.property(fc.record(Object.fromEntries(answerArbitraries)), (answers) => {
        expect(getIds(listTimeLimitedTasks(listTasks(buildInput({ answers }))))).toEqual(
          getIds(listTimeLimitedTasks(ALL_TASKS))
        );
      }),
      { seed: 1 }
    );
  });

  it('never leave out a task that holds her notes', () => {
    const records = [buildTask('carInsurance', { reference: 'C-1' })];

    expect(getIds(listTasks(buildInput({ answers: { car: 'no' }, records })))).toContain(
      'carInsurance'
    );
  });
});

describe('selectNextTasks', () => {
  it("starts with registering the death and survivor's benefits", () => {
    expect(getIds(selectNextTasks(ALL_TASKS))).toEqual(['registerDeath', 'survivorBenefits']);
  });

  it('includes the most urgent open claim, whatever else is marked', () => {
    fc.assert(
      fc.property(fc.subarray(getIds(ALL_TASKS)), (doneIds) => {
        const records = doneIds.map((id) => buildTask(id, { status: 'done' }));
        const tasks = listTasks(buildInput({ records }));
        const openClaims = tasks.filter(
          (task) => task.status === 'open' && task.declaration.timeLimitKind === 'claim'
        );

        expect(getIds(selectNextTasks(tasks))).toEqual(
          expect.arrayContaining(getIds(openClaims).slice(0, 1))
        );
      }),
      { seed: 1 }
    );
  });

  it.each(['done', 'waiting', 'delegated', 'notNeeded'])('skips a task that is %s', (status) => {
    const tasks = listTasks(buildInput({ records: [buildTask('registerDeath', { status })] }));

    expect(selectNextTasks(tasks)[0].id).toBe('deathCertificates');
  });

  it('keeps a claim in view beside her own tasks', () => {
    const records = ['first', 'second'].map((id) =>
      buildTask(id, { customTitle: id, customPeriod: 'thisWeek' })
    );

    expect(getIds(selectNextTasks(listTasks(buildInput({ records }))))).toEqual([
      'first',
      'survivorBenefits',
    ]);
  });
});

describe('formatTaskList', () => {
  it('lists a marked task under its mark, with her notes', () => {
    const records = [
      buildTask('bank', { status: 'waiting', contactName: 'Priya', reference: 'B-7' }),
    ];

    expect(formatTaskList(buildInput({ records }))).toContain(
      'WAITING\n\n- Tell the bank\nSpoke to: Priya\nReference: B-7\n\n'
    );
  });

  it('keeps the time limit on a task that someone else is doing', () => {
    const records = [buildTask('tellGovernment', { status: 'delegated' })];

    expect(formatTaskList(buildInput({ records, countryCode: 'ZA' }))).toContain(
      'SOMEONE ELSE IS DOING IT\n\n- Tell the government\nReporting the estate: Report it within 14 days of the death. (Master of the High Court, 012 315 1207)'
    );
  });

  it.each([
    [null, "Tell my partner's work"],
    ['Sam', "Tell Sam's work"],
  ])('names the partner as %s', (partnerName, expectedTitle) => {
    expect(formatTaskList(buildInput({ partnerName }))).toContain(expectedTitle);
  });

  it('leaves her own words as she wrote them', () => {
    const records = [
      buildTask('own', { customTitle: '{partner} $& key', customPeriod: 'canWait' }),
    ];

    expect(formatTaskList(buildInput({ records }))).toContain('CAN WAIT\n\n- {partner} $& key\n');
  });
});

it("keeps the backup's notes when the task was marked later on this phone", () => {
  const incoming = {
    ...buildTask('bank', { status: 'waiting', contactName: 'Priya', reference: 'B-7' }),
    updatedAt: '2020-01-01T00:00:00.000Z',
  };
  const stored = buildTask('bank', { status: 'done' });
  const { merge, combine } = paperworkRecords.paperworkTask.backup;
  const kept = merge(stored, incoming, { now: stored.updatedAt });

  expect(combine(kept, incoming)).toMatchObject({
    status: 'done',
    contactName: 'Priya',
    reference: 'B-7',
  });
});
