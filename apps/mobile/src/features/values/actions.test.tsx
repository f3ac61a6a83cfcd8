import {
  advanceTime,
  enterText,
  failNextWrite,
  launchWithRecords,
  openStep,
  pressControl,
} from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { fireEvent, screen } from '@testing-library/react-native';

const TEXT_FIELD = 'One small action';
const FAMILY = buildRecord('value');
const DONE_ACTION = buildRecord('action');
const OVERDUE_ACTION = buildRecord('action', {
  status: 'planned',
  doneAt: null,
  dueDate: '2027-01-07',
});

async function openValuesScreen() {
  await pressControl('Journal');
  await pressControl(/^Values & Actions/);
}

async function launchValuesScreen(actions = []) {
  const services = await launchWithRecords({ value: [FAMILY], action: actions });
  await openValuesScreen();
  return services;
}

async function launchNewAction(text) {
  const services = await launchValuesScreen();
  await pressControl('Add an action for Family');
  await enterText(TEXT_FIELD, text);
  return services;
}

test('a new action with a past due date is stored and shown as overdue', async () => {
  const { repository } = await launchNewAction('Call my sister');
  await pressControl(/^Due date/);
  fireEvent(screen.getByLabelText('Choose a date'), 'change', new Date(2027, 0, 7, 23, 30));
  await pressControl('Save');

  expect(await repository.action.list()).toMatchObject([
    { valueId: FAMILY.id, dueDate: '2027-01-07' },
  ]);
  expect(screen.getByText('Overdue')).toBeVisible();
});

test('an action due today becomes overdue at midnight', async () => {
  jest.setSystemTime(new Date(2027, 0, 7, 23, 59));
  await launchValuesScreen([OVERDUE_ACTION]);
  expect(screen.queryByText('Overdue')).toBeNull();

  await advanceTime(60_000);
  expect(screen.getByText('Overdue')).toBeVisible();
});

test('checking an action makes it done and removes Overdue', async () => {
  const { repository } = await launchValuesScreen([OVERDUE_ACTION]);
  await pressControl(/^Call my sister/);

  expect(await repository.action.list()).toMatchObject([
    { status: 'done', doneAt: new Date().toISOString() },
  ]);
  expect(screen.queryByText('Overdue')).toBeNull();
});

test('unchecking an action clears doneAt', async () => {
  const { repository } = await launchValuesScreen([DONE_ACTION]);
  await pressControl(/^Earlier actions/);
  await pressControl(/^Call my sister/);

  expect(await repository.action.list()).toMatchObject([{ status: 'planned', doneAt: null }]);
});

test('tapping the words of a done action changes nothing', async () => {
  const { repository } = await launchValuesScreen([DONE_ACTION]);
  await pressControl(/^Earlier actions/);
  fireEvent.press(screen.getByText('Call my sister'));
  await advanceTime(0);

  expect(await repository.action.list()).toEqual([DONE_ACTION]);
});

test('Undo after unchecking restores doneAt', async () => {
  const { repository } = await launchValuesScreen([DONE_ACTION]);
  await pressControl(/^Earlier actions/);
  await pressControl(/^Call my sister/);
  await pressControl('Undo');

  expect(await repository.action.list()).toMatchObject([
    { status: 'done', doneAt: DONE_ACTION.doneAt },
  ]);
});

test('a failed write leaves the action unchecked', async () => {
  failNextWrite(await launchValuesScreen([OVERDUE_ACTION]));
  await pressControl(/^Call my sister/);

  expect(screen.getByLabelText(/^Call my sister/)).not.toBeChecked();
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

test.each([
  ['Tomorrow', '2027-01-09'],
  ['No date', null],
])('the preset "%s" sets dueDate to %s', async (presetLabel, dueDate) => {
  const { repository } = await launchValuesScreen([OVERDUE_ACTION]);
  await pressControl('Edit Call my sister');
  await pressControl(presetLabel);
  await pressControl('Save');

  expect(await repository.action.list()).toMatchObject([{ dueDate }]);
});

test('editing a done action changes only its text and updatedAt', async () => {
  const { repository } = await launchValuesScreen([DONE_ACTION]);
  await pressControl(/^Earlier actions/);
  await pressControl('Edit Call my sister');
  await enterText(TEXT_FIELD, 'Call Ann');
  await pressControl('Save');

  expect(await repository.action.list()).toEqual([
    { ...DONE_ACTION, text: 'Call Ann', updatedAt: new Date().toISOString() },
  ]);
});

test('Set aside makes the action dropped', async () => {
  const { repository } = await launchValuesScreen([OVERDUE_ACTION]);
  await pressControl('Edit Call my sister');
  await pressControl('Set aside');

  expect(await repository.action.list()).toMatchObject([{ status: 'dropped' }]);
});

test('Bring back makes a dropped action planned', async () => {
  const { repository } = await launchValuesScreen([{ ...OVERDUE_ACTION, status: 'dropped' }]);
  await pressControl(/^Earlier actions/);
  await pressControl('Edit Call my sister');
  await pressControl('Bring back');

  expect(await repository.action.list()).toMatchObject([{ status: 'planned' }]);
});

test('an action is deleted after confirmation', async () => {
  const { repository } = await launchValuesScreen([OVERDUE_ACTION]);
  await pressControl('Edit Call my sister');
  await pressControl('Delete action');
  await pressControl('Delete');

  expect(await repository.action.list()).toEqual([]);
  expect(screen.getByLabelText('Choose values')).toBeVisible();
});

test('blank text is refused with a message', async () => {
  await launchNewAction('   ');
  await pressControl('Save');

  expect(screen.getByText(/Please write the action first/)).toBeVisible();
});

test('a double tap on Save stores one action', async () => {
  const { repository } = await launchNewAction('Call Ann');
  fireEvent.press(screen.getByLabelText('Save'));
  await pressControl('Save');

  expect(await repository.action.list()).toHaveLength(1);
});

test('a retry after a failed save stores the text once', async () => {
  const services = await launchNewAction('Call Ann');
  failNextWrite(services);
  await pressControl('Save');
  await pressControl('Save');

  expect(await services.repository.action.list()).toMatchObject([{ text: 'Call Ann' }]);
});

test('Back with unsaved text can be canceled', async () => {
  await launchNewAction('Call Ann');
  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue('Call Ann')).toBeVisible();
});

test("a step's example action can be saved without typing", async () => {
  const { repository } = await launchWithRecords({ value: [FAMILY] });
  await openStep('L3S3');
  await pressControl('Add an action for Family');
  await pressControl('Water the plants');
  await pressControl('Save');

  expect(await repository.action.list()).toMatchObject([{ text: 'Water the plants' }]);
});

test('past actions are rendered ten at a time, on request', async () => {
  await launchValuesScreen(
    Array.from({ length: 500 }, (_, index) => ({ ...DONE_ACTION, id: `action-${index}` }))
  );
  expect(screen.queryByText(DONE_ACTION.text)).toBeNull();

  await pressControl('Earlier actions (500) for Family');
  await pressControl('Show more for Family');
  expect(screen.getAllByText(DONE_ACTION.text)).toHaveLength(20);
});

test('a failed read of the actions can be retried', async () => {
  const { repository } = await launchWithRecords({ value: [FAMILY], action: [OVERDUE_ACTION] });
  jest.spyOn(repository.action, 'list').mockRejectedValueOnce(new Error('Injected read failure.'));
  await openValuesScreen();
  await pressControl('Try again');

  expect(screen.getByText('Call my sister')).toBeVisible();
});

function buildPlannedActions() {
  return Array.from({ length: 20 }, (_, index) => ({
    ...OVERDUE_ACTION,
    id: `action-${index}`,
    text: `Task ${index}`,
    dueDate: index === 0 ? '2027-01-08' : null,
    createdAt: new Date(2026, 0, 1 + index).toISOString(),
  }));
}

test('checking one of many planned actions moves no row', async () => {
  await launchValuesScreen(buildPlannedActions());
  const listRows = () => screen.getAllByText(/^Task/).map((row) => row.props.children);
  const expectedRows = listRows();
  await pressControl('Task 19');

  expect(listRows()).toEqual(expectedRows);
});

test('of many planned actions, the newest and those due soon are listed first', async () => {
  await launchValuesScreen(buildPlannedActions());
  expect(screen.getByText('Task 0')).toBeVisible();
  expect(screen.getByText('Task 19')).toBeVisible();

  await pressControl('14 more planned for Family');
  expect(screen.getAllByText(/^Task/)).toHaveLength(20);
});

test('Plan an action asks which of her values it belongs to', async () => {
  const nature = buildRecord('value', { id: 'value-2', label: 'Nature' });
  const { repository } = await launchWithRecords({ value: [FAMILY, nature] });
  await openValuesScreen();
  await pressControl('Plan an action');
  await enterText(TEXT_FIELD, 'Walk to the river');
  await pressControl('Nature');
  await pressControl('Save');

  expect(await repository.action.list()).toMatchObject([{ valueId: nature.id }]);
});
