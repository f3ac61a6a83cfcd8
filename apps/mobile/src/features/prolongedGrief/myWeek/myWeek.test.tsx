import { enterText, launchWithRecords, pressControl, pressControls } from '@test/appDriver';
import { openNotEased } from '@test/careDriver';
import { buildRecord } from '@test/fixtures/records';
import { screen } from '@testing-library/react-native';

async function openMyWeek(recordLists = {}) {
  const { repository } = await launchWithRecords(recordLists);
  await openNotEased(/^My week/);
  return repository;
}

function openEndedWeek(actionFields = { status: 'planned', doneAt: null }) {
  return openMyWeek({
    value: [buildRecord('value')],
    action: [buildRecord('action', actionFields)],
    weekItem: [buildRecord('weekItem', { endDate: '2027-01-07' })],
  });
}

test('the first page points to other help in the early months', async () => {
  await launchWithRecords({
    lossDetails: [buildRecord('lossDetails', { estimatedLossDate: '2026-12-01' })],
  });
  await openNotEased();

  expect(screen.getByText(/^This is not for the early months/)).toBeVisible();
  expect(screen.getByLabelText('Help for the early days')).toBeVisible();
});

test("an idea becomes an ordinary action, due at the week's end, under the value she tapped", async () => {
  const repository = await openMyWeek();
  await pressControls(/^Looking after myself/, 'Cook myself one hot meal', 'Health', 'Save');

  expect(screen.getByText('Filed under Health')).toBeVisible();
  expect(await repository.action.list()).toMatchObject([
    { text: 'Cook myself one hot meal', status: 'planned', dueDate: '2027-01-14' },
  ]);
});

test('no value is created until she taps it', async () => {
  const repository = await openMyWeek();
  await pressControl(/^Something of my own/);
  await enterText(/^What did you once enjoy/, 'Tune the piano');
  await pressControl('Save');

  expect(screen.getByText('Please tap a word to keep it under.')).toBeVisible();
  expect(await repository.value.list()).toEqual([]);
});

describe("at the week's end", () => {
  test('Keep carries a planned action into a new week', async () => {
    const repository = await openEndedWeek();
    await pressControl(/^Keep it/);

    expect(await repository.action.list()).toMatchObject([
      { id: 'action-1', dueDate: '2027-01-14' },
    ]);
  });

  test('Keep leaves a done action done, and plans another', async () => {
    const repository = await openEndedWeek({ status: 'done' });
    await pressControl(/^Keep it/);

    expect(await repository.action.list()).toMatchObject([
      { status: 'done' },
      { status: 'planned', text: 'Call my sister' },
    ]);
  });

  test('Make it smaller replaces the words, under the same value', async () => {
    const repository = await openEndedWeek();
    await pressControls(/^Make it smaller/, 'Send a friend one line', 'Save');

    expect(await repository.action.list()).toMatchObject([
      { text: 'Send a friend one line', valueId: 'value-1', dueDate: '2027-01-14' },
    ]);
  });

  test.each([[[/^Drop it/]], [['Stop my week', 'Stop']]])(
    '%s sets the action aside and empties its slot',
    async (names) => {
      const repository = await openEndedWeek();
      await pressControls(...names);

      expect(await repository.action.list()).toMatchObject([{ status: 'dropped' }]);
      expect(screen.getByLabelText('One other person, Choose one thing')).toBeVisible();
    }
  );
});
