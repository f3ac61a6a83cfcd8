import {
  enterText,
  failNextWrite,
  launchWithRecords,
  pressControl,
  pressControls,
} from '@test/appDriver';
import { openDoctorNotes, skipQuestions } from '@test/careDriver';
import { buildRecord } from '@test/fixtures/records';
import { closeAndRelaunch, leaveAndReturn } from '@test/interruptions';
import { screen } from '@testing-library/react-native';

const STORED_NOTE = { doctorNote: [buildRecord('doctorNote')] };
const STORED_NOTE_ROW = /^Wednesday 27 May 2026/;

async function startNote(recordLists = {}) {
  const services = await launchWithRecords(recordLists);
  await openDoctorNotes('Start a note');
  return services;
}

async function answerOnlySleep(answer) {
  await pressControls('Skip', answer, 'Next');
  await skipQuestions(11);
}

test('stores her answers and questions, and nothing for a skipped question', async () => {
  const { repository } = await startNote();
  await answerOnlySleep('Badly most nights');
  await pressControl('Could this be depression, or prolonged grief?');
  await enterText('A question of your own', ' Can I drive? ');
  await pressControl('See my note');

  expect(await repository.doctorNote.list()).toEqual([
    expect.objectContaining({
      localDate: '2027-01-08',
      estimatedLossDate: null,
      answers: { sleep: 'mostNights' },
      requestIds: ['diagnosis'],
      customRequest: 'Can I drive?',
    }),
  ]);
  expect(await repository.draft.list()).toEqual([]);
});

test('starts with the time since the death from About you', async () => {
  await startNote({
    lossDetails: [buildRecord('lossDetails', { estimatedLossDate: '2026-04-01' })],
  });

  expect(screen.getByLabelText('6 to 12 months')).toBeChecked();
});

test('Back returns to the previous question, with its answer', async () => {
  await startNote();
  await pressControls('Skip', 'Well enough', 'Next', 'Back');

  expect(screen.getByLabelText('Well enough')).toBeChecked();
});

test('an answer on suicide shows her crisis line at once, and then lets her go on', async () => {
  await startNote({ preferences: [buildRecord('preferences', { helplineCountry: 'GB' })] });
  await skipQuestions(12);
  await pressControl('I would rather say in person');
  expect(screen.getByLabelText(/^Call Samaritans/)).toBeVisible();

  await pressControls('Go on with my note', 'See my note');
  expect(screen.getByText('I would rather say in person')).toBeVisible();
});

test('a retry after a failed save makes exactly one note', async () => {
  const services = await startNote();
  await answerOnlySleep('Well enough');
  failNextWrite(services);
  await pressControls('See my note', 'See my note');

  expect(await services.repository.doctorNote.count()).toBe(1);
});

describe('an unfinished note', () => {
  async function interruptNote(relaunchTime) {
    const services = await startNote();
    await pressControls('1 to 2 years', 'Next', 'Well enough');
    await closeAndRelaunch(services, relaunchTime);
    await openDoctorNotes('Finish my note');
  }

  test('resumes after its last answer on the same day', async () => {
    await interruptNote();

    expect(screen.getByText('3 of 13')).toBeVisible();
  });

  test('shows each answer again on a later day', async () => {
    await interruptNote(new Date(2027, 0, 20, 9));

    expect(screen.getByLabelText('1 to 2 years')).toBeChecked();
  });

  test('starts afresh when it is thrown away', async () => {
    await interruptNote();
    await pressControl('Throw it away');

    expect(screen.getByLabelText('1 to 2 years')).not.toBeChecked();
  });
});

test('a second note says what changed since the first', async () => {
  await startNote(STORED_NOTE);
  await answerOnlySleep('Well enough');
  await pressControl('See my note');

  expect(screen.getByText('Since my note of 27 May 2026')).toBeVisible();
  expect(screen.getByText('Easier: sleep.')).toBeVisible();
});

test('changing an answer updates the same note', async () => {
  const doctorNote = [buildRecord('doctorNote', { localDate: '2027-01-07' })];
  const { repository } = await launchWithRecords({ doctorNote });
  await openDoctorNotes(
    /^Thursday 7 January/,
    'Change my answers',
    'Next',
    'Well enough',
    'Save my changes'
  );

  expect(screen.getByLabelText('Show my doctor')).toBeVisible();
  expect(await repository.doctorNote.list()).toMatchObject([
    { localDate: '2027-01-07', answers: { sleep: 'well', eating: 'less' } },
  ]);
});

test('the shared file counts her check-ins, and holds none of her other writing', async () => {
  const { files } = await launchWithRecords({
    ...STORED_NOTE,
    checkIn: [
      buildRecord('checkIn', { mood: 1, note: 'Private words' }),
      buildRecord('checkIn', { id: 'too-early', mood: 1, localDate: '2026-04-27' }),
    ],
    journalEntry: [buildRecord('journalEntry', { text: 'Private words' })],
  });
  await openDoctorNotes(STORED_NOTE_ROW, 'Share or print', 'Share the page');
  const [{ text }] = files.shareFile.mock.lastCall;

  expect(text).toContain('Very hard 1,');
  expect(text).not.toContain('Private words');
});

test('a note can be deleted', async () => {
  const { repository } = await launchWithRecords(STORED_NOTE);
  await openDoctorNotes(STORED_NOTE_ROW, 'Delete note', 'Delete');

  expect(await repository.doctorNote.list()).toEqual([]);
  expect(screen.getByLabelText('Start a note')).toBeVisible();
});

describe('a note whose answers are from an earlier day', () => {
  const APRIL = new Date(2027, 3, 8, 10);

  async function answerFirstAndLastQuestions() {
    const services = await startNote();
    await pressControls('Skip', 'Well enough', 'Next');
    await skipQuestions(10);
    await pressControls('No');
    return services;
  }

  test('starts at its first page, also after a second interruption', async () => {
    await closeAndRelaunch(await answerFirstAndLastQuestions(), APRIL);
    await openDoctorNotes('Finish my note', 'Skip', 'Badly most nights', 'Finish later');

    await pressControls('Finish my note');

    expect(screen.getByText('To begin')).toBeVisible();
  });

  test('returns to its first page on leaving a crisis page that has stayed open', async () => {
    await answerFirstAndLastQuestions();
    await pressControls('I have wanted to die');
    await leaveAndReturn(APRIL);

    await pressControls('Go on with my note');

    expect(screen.getByText('To begin')).toBeVisible();
  });

  test('returns to its first page when it has stayed open', async () => {
    await answerFirstAndLastQuestions();

    await leaveAndReturn(APRIL);

    expect(screen.getByText('To begin')).toBeVisible();
  });
});

test('an answered question offers Clear in place of Skip', async () => {
  await startNote();
  await pressControls('Skip', 'Well enough');
  expect(screen.queryByLabelText('Skip')).toBeNull();

  await pressControls('Clear my answer');

  expect(screen.getByLabelText('Well enough')).not.toBeChecked();
});
