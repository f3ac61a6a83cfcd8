import {
  enterText,
  failNextWrite,
  launchWithRecords,
  pressControl,
  setAppState,
} from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { closeAndRelaunch } from '@test/interruptions';
import { fireEvent, screen } from '@testing-library/react-native';

const NOTE_FIELD = 'Names, times or your own idea (optional)';

function launchWithDate(date) {
  return launchWithRecords({ importantDate: [buildRecord('importantDate', { date })] });
}

test.each([[[]], [['Not this time']], [[/^Check in,/, 'Very hard', 'Save']]])(
  'on the day, the date is named under the greeting after pressing %p',
  async (controlNames) => {
    await launchWithDate('1976-01-08');
    for (const name of controlNames) await pressControl(name);

    expect(screen.getByText('Today: Our anniversary')).toBeVisible();
  }
);

test('"Not this time" hides the card, also after a failed write', async () => {
  failNextWrite(await launchWithDate('1976-01-11'));
  await pressControl('Not this time');
  await pressControl('Not this time');

  expect(screen.queryByText('Our anniversary')).toBeNull();
});

test('Undo brings the card back', async () => {
  await launchWithDate('1976-01-11');
  await pressControl('Not this time');
  await pressControl('Undo');

  expect(screen.getByText('Our anniversary')).toBeVisible();
});

test('a plan made by tapping comes back on the day', async () => {
  const choices = ['With one friend', 'Go for a walk', 'Step outside'];
  const services = await launchWithDate('1976-01-11');
  for (const name of ['Plan the day', ...choices, 'Save']) await pressControl(name);
  await closeAndRelaunch(services, new Date(2027, 0, 11, 9));
  await pressControl('See your plan');

  for (const choice of choices) expect(screen.getByText(choice)).toBeVisible();
});

test('correcting the day keeps its plan', async () => {
  const { repository } = await launchWithDate('1976-01-11');
  for (const name of ['Plan the day', 'Go for a walk', 'Save']) await pressControl(name);
  for (const name of ['Remembering', /^Our anniversary/, /^Day and month/])
    await pressControl(name);
  fireEvent(screen.getByLabelText('Choose a date'), 'change', new Date(1976, 0, 12));
  await pressControl('Save');

  expect(await repository.importantDate.list()).toMatchObject([
    { plan: { occurrence: '2027-01-12', activity: 'Go for a walk' } },
  ]);
});

test("the day's page, left open overnight, no longer says Today", async () => {
  await launchWithDate('1976-01-08');
  await pressControl('Today: Our anniversary');
  jest.setSystemTime(new Date(2027, 0, 10, 9));
  await setAppState('active');

  expect(screen.getByText('Friday 8 January')).toBeVisible();
});

test("last year's plan is not filled in", async () => {
  await launchWithDate('1976-01-11');
  await pressControl('Plan the day');

  expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue('');
});

test('an unsaved plan comes back after a kill', async () => {
  const services = await launchWithDate('1976-01-11');
  await pressControl('Plan the day');
  await enterText(NOTE_FIELD, 'Ask Ruth');
  await closeAndRelaunch(services);
  await pressControl('Plan the day');

  expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue('Ask Ruth');
});

test.each([
  ['', ["Your partner's birthday", 'The day your partner died']],
  ['Joe', ["Joe's birthday", 'The day Joe died']],
  ['J'.repeat(29), [`${'J'.repeat(29)}'s birthday`, 'The day your partner died']],
])('changing the name to %j rewrites only the suggested labels', async (name, expectedLabels) => {
  const labels = ["José's birthday", 'The day José died', 'José came home'];
  const { repository } = await launchWithRecords({
    lossDetails: [buildRecord('lossDetails', { partnerName: 'José' })],
    importantDate: labels.map((label, index) =>
      buildRecord('importantDate', { id: `date-${index}`, label })
    ),
  });
  await pressControl('Settings');
  await pressControl(/^About you/);
  await enterText("Your partner's name", name);
  await pressControl('Save');

  const storedLabels = (await repository.importantDate.list()).map(({ label }) => label);
  expect(storedLabels).toEqual([...expectedLabels, 'José came home']);
});
