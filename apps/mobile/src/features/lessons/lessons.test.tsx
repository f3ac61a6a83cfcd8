import {
  enterText,
  failNextWrite,
  launchWithRecords,
  openStep,
  pressControl,
} from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { screen } from '@testing-library/react-native';

test('Leave marks an unfinished step in progress', async () => {
  const { repository } = await launchWithRecords();
  await openStep('L2S1');
  await pressControl('Leave');

  expect(await repository.stepProgress.list()).toMatchObject([
    { stepId: 'L2S1', status: 'inProgress' },
  ]);
});

test('opening a step and going straight back does not start it', async () => {
  const { repository } = await launchWithRecords();
  await openStep('L2S3');
  await pressControl('Back');

  expect(await repository.stepProgress.list()).toEqual([]);
});

test('typing in a step starts it', async () => {
  const { repository } = await launchWithRecords();
  await openStep('L2S3');
  await enterText('Your thought', 'If only');

  expect(await repository.stepProgress.list()).toMatchObject([{ status: 'inProgress' }]);
});

test('Leave does not undo a completed step', async () => {
  const completed = buildRecord('stepProgress', { stepId: 'L1S1' });
  const { repository } = await launchWithRecords({ stepProgress: [completed] });
  await openStep('L1S1');
  await pressControl('Leave');

  expect(await repository.stepProgress.list()).toEqual([completed]);
});

test('Mark complete returns to Lesson Detail when the step was opened from Continue', async () => {
  await launchWithRecords();
  await pressControl(/Continue$/);
  await pressControl('Mark complete');

  expect(screen.getByLabelText('When grief floods in, Complete')).toBeVisible();
});

test('a failed Mark complete keeps the step open for a retry', async () => {
  const services = await launchWithRecords();
  await openStep('L1S1');
  failNextWrite(services);
  await pressControl('Mark complete');
  expect(await services.repository.stepProgress.list()).toEqual([]);
  await pressControl('Mark complete');

  expect(screen.getByText('In progress, 25%')).toBeVisible();
});
