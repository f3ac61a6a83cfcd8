import {
  enterText,
  launchWithRecords,
  openStep,
  pressControl,
  pressControls,
} from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { closeAndRelaunch } from '@test/interruptions';
import { screen } from '@testing-library/react-native';

const TEXT_FIELD = 'One small action';
const VALUES = [buildRecord('value'), buildRecord('value', { id: 'value-2', label: 'Nature' })];

async function openValuesScreen() {
  await pressControl('Journal');
  await pressControl(/^Values & Actions/);
}

async function relaunchWithFamilyDraft() {
  const services = await launchWithRecords({ value: VALUES });
  await openValuesScreen();
  await pressControl('Add an action for Family');
  await enterText(TEXT_FIELD, 'Call Ann');
  await pressControl('Tomorrow');
  const relaunchedServices = await closeAndRelaunch(services);
  await openValuesScreen();
  return relaunchedServices;
}

test('a draft waits under its value, with its due date', async () => {
  await relaunchWithFamilyDraft();
  await pressControl('Add an action for Family');

  expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('Call Ann');
  expect(screen.getByLabelText('Tomorrow')).toBeChecked();
});

test('a draft does not appear under another value', async () => {
  await relaunchWithFamilyDraft();
  await pressControl('Add an action for Nature');

  expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('');
});

test('deleting a value deletes its draft', async () => {
  const { repository } = await relaunchWithFamilyDraft();
  await pressControl('Delete Family');
  await pressControl('Delete');

  expect(await repository.draft.list()).toEqual([]);
});

test('a draft without a value comes back after the first value is chosen', async () => {
  const services = await launchWithRecords();
  await openStep('L3S3');
  await pressControl('Plan an action');
  await enterText(TEXT_FIELD, 'Ring my sister');
  await closeAndRelaunch(services);
  await openStep('L3S3');

  await pressControls('Family', 'Plan an action');

  expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('Ring my sister');
});
