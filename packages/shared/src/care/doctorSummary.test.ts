import {
  canEditDoctorNote,
  createDoctorPage,
  createDoctorSummary,
  DOCTOR_QUESTIONS,
  isCrisisAnswer,
} from '.';

function buildNote(fields = {}) {
  return {
    localDate: '2027-01-08',
    estimatedLossDate: null,
    answers: {},
    requestIds: [],
    customRequest: null,
    ...fields,
  };
}

function listChanges(previousAnswers, answers) {
  return createDoctorSummary(buildNote({ answers }), buildNote({ answers: previousAnswers }), [])
    .sections[0].lines;
}

test('every answer on suicide but No, and no other answer, is a crisis answer', () => {
  const crisisAnswers = DOCTOR_QUESTIONS.flatMap((question) =>
    question.answers.filter(({ id }) => isCrisisAnswer(question.id, id))
  );

  expect(crisisAnswers).toEqual(
    DOCTOR_QUESTIONS.at(-1).answers.filter(({ label }) => label !== 'No')
  );
});

test('sets a crisis answer apart from the others', () => {
  expect(createDoctorSummary(buildNote({ answers: { safety: 'wish' } }), null, [])).toMatchObject({
    urgentAnswer: { answer: 'I have wanted to die' },
    answers: [],
  });
});

test('names a skipped question, so that it is not read as No', () => {
  expect(createDoctorSummary(buildNote(), null, []).skippedText).toContain('thoughts of suicide');
});

test.each([
  ['2026-12-25', 'My partner died less than a month ago.'],
  ['2026-04-01', 'My partner died 6 to 12 months ago.'],
  [null, 'My partner has died.'],
])("describes a loss on %s as of the note's day", (estimatedLossDate, expected) => {
  expect(createDoctorSummary(buildNote({ estimatedLossDate }), null, []).lossText).toBe(expected);
});

test.each([
  ['well', 'mostNights', 'Harder: sleep.'],
  ['mostNights', 'someNights', 'Easier: sleep.'],
  ['mostNights', 'more', 'Different: sleep.'],
  ['well', 'well', 'No change in what I answered both times.'],
  ['well', undefined, 'I answered no question both times.'],
])('describes a change in sleep from %s to %s', (previous, current, expected) => {
  expect(listChanges({ sleep: previous }, { sleep: current })).toEqual([expected]);
});

test('counts check-ins by mood, and their days once each', () => {
  const moodCounts = [
    { localDate: '2027-01-01', mood: 1, count: 2 },
    { localDate: '2027-01-01', mood: 3, count: 1 },
    { localDate: '2027-01-05', mood: 1, count: 1 },
  ];

  expect(createDoctorSummary(buildNote(), null, moodCounts).sections[0].lines).toEqual([
    'I noted my mood on 2 of the last 30 days.',
    'Very hard 3, Hard 0, Getting by 1, All right 0, Good 0.',
  ]);
});

test('escapes her own question in the printable page', () => {
  const summary = createDoctorSummary(buildNote({ customRequest: '<i>Why?' }), null, []);

  expect(createDoctorPage(summary)).toContain('&#60;i&#62;Why?');
});

test.each([
  ['2027-01-14', true],
  ['2027-01-15', false],
])('on %s, canEditDoctorNote returns %s for a note of 8 January', (today, expected) => {
  expect(canEditDoctorNote(buildNote(), today)).toBe(expected);
});
