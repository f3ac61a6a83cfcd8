import {
  enterText,
  failNextWrite,
  launchApp,
  launchWithRecords,
  openStep,
  pressControl,
  setAppState,
} from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { fireEvent, screen } from '@testing-library/react-native';

const CUSTOM_VALUE_FIELD = 'Or write your own';
const FAMILY_ONLY = { value: [buildRecord('value')] };
const FAMILY_WITH_ACTION = { ...FAMILY_ONLY, action: [buildRecord('action')] };

async function launchValuesStep(recordLists) {
  const services = await launchWithRecords(recordLists);
  await openStep('L3S3');
  return services;
}

async function addCustomValue(label) {
  await enterText(CUSTOM_VALUE_FIELD, label);
  await pressControl('Add this value');
}

test('a double tap on a value stores it once', async () => {
  const { repository } = await launchValuesStep();
  fireEvent.press(screen.getByLabelText('Family'));
  await pressControl('Family');

  expect(await repository.value.list()).toMatchObject([{ label: 'Family', isCustom: false }]);
});

test('a custom value is stored with normalized spacing', async () => {
  const { repository } = await launchValuesStep();
  await addCustomValue('  My   garden ');

  expect(await repository.value.list()).toMatchObject([{ label: 'My garden', isCustom: true }]);
});

test('a duplicate in another case is refused with a message', async () => {
  const { repository } = await launchValuesStep(FAMILY_ONLY);
  await addCustomValue('FAMILY');

  expect(screen.getByText('You have already chosen Family.')).toBeVisible();
  expect(await repository.value.list()).toHaveLength(1);
});

test('a custom value can be added again after a failed write', async () => {
  const services = await launchValuesStep();
  await enterText('Or write your own', 'Music');
  failNextWrite(services);
  await pressControl('Add this value');
  await pressControl('Add this value');

  expect(await services.repository.value.list()).toMatchObject([{ label: 'Music' }]);
});

test('deselecting a value without actions deletes it immediately', async () => {
  const { repository } = await launchValuesStep(FAMILY_ONLY);
  await pressControl('Family');

  expect(await repository.value.list()).toEqual([]);
});

test('deselecting a value with actions can be canceled', async () => {
  const { repository } = await launchValuesStep(FAMILY_WITH_ACTION);
  await pressControl('Family');
  await pressControl('Keep it');

  expect(await repository.action.list()).toHaveLength(1);
});

test('a deselected custom value keeps its chip', async () => {
  await launchValuesStep();
  await addCustomValue('Music');
  await pressControl('Music');

  expect(screen.getByLabelText('Music')).not.toBeChecked();
});

test('deleting a value deletes its actions', async () => {
  const { repository } = await launchValuesStep(FAMILY_WITH_ACTION);
  await pressControl('Delete Family');
  await pressControl('Delete');

  expect(await repository.value.list()).toEqual([]);
  expect(await repository.action.list()).toEqual([]);
});

test('a failed delete keeps the value and shows a toast', async () => {
  const services = await launchValuesStep(FAMILY_WITH_ACTION);
  await pressControl('Delete Family');
  failNextWrite(services);
  await pressControl('Delete');

  expect(screen.getByLabelText('Family')).toBeChecked();
  expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
});

test('Leave keeps the selection and the typed text', async () => {
  await launchValuesStep();
  await pressControl('Nature');
  await enterText(CUSTOM_VALUE_FIELD, 'Mus');
  await pressControl('Leave');
  await pressControl(/^One small thing/);

  expect(screen.getByLabelText('Nature')).toBeChecked();
  expect(screen.getByDisplayValue('Mus')).toBeVisible();
});

test('typed text is restored after the app is killed in the background', async () => {
  const services = await launchValuesStep();
  await enterText(CUSTOM_VALUE_FIELD, 'Mus');
  await setAppState('background');
  screen.unmount();
  await setAppState('active');
  await launchApp(services);
  await openStep('L3S3');

  expect(screen.getByDisplayValue('Mus')).toBeVisible();
});

test('Mark complete stores a value that was typed but not added', async () => {
  const { repository } = await launchValuesStep();
  await enterText(CUSTOM_VALUE_FIELD, 'Music');
  await pressControl('Mark complete');

  expect(await repository.value.list()).toMatchObject([{ label: 'Music' }]);
});

test('Done in the picker opened from Lesson 3 lists a value that was typed but not added', async () => {
  await launchWithRecords();
  await pressControl('Lessons');
  await pressControl(/^Lesson 3,/);
  await pressControl(/^Values & Actions/);
  await pressControl('Choose values');
  await enterText(CUSTOM_VALUE_FIELD, 'Music');
  await pressControl('Done');

  expect(screen.getByLabelText('Add an action for Music')).toBeVisible();
});

test('an unfinished step counts an action that was stored just before its progress', async () => {
  const action = buildRecord('action', { stepId: 'L3S3', createdAt: '2026-05-26T20:00:00.000Z' });
  const progress = buildRecord('stepProgress', {
    stepId: 'L3S3',
    status: 'inProgress',
    completedAt: null,
    updatedAt: '2026-05-26T20:00:00.020Z',
  });
  await launchValuesStep({ ...FAMILY_ONLY, action: [action], stepProgress: [progress] });

  expect(screen.getByText('Saved in Journal, under Values & Actions.')).toBeVisible();
});
