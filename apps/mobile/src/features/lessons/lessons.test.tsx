import { getLesson, LESSONS } from '@linden/shared';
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

test('Leave keeps the breathing settings that she chose', async () => {
  await launchWithRecords();
  const step = getLesson('L1').steps.find(({ type }) => type === 'breathing');
  await openStep(step.id);
  await pressControl('5 minutes');
  await pressControl('Leave');
  await pressControl(`${step.title}, In progress`);

  expect(screen.getByLabelText('5 minutes')).toBeChecked();
});

describe('Lesson Detail', () => {
  const { closing, steps } = getLesson('L1');

  async function openFirstLesson(completedSteps) {
    await launchWithRecords({
      stepProgress: completedSteps.map(({ id }) => buildRecord('stepProgress', { stepId: id })),
    });
    await pressControl('Lessons');
    await pressControl(/^Lesson 1,/);
  }

  test('shows the closing words and the skill only after the last step', async () => {
    await openFirstLesson(steps.slice(0, 3));
    expect(screen.queryByText(closing.words)).toBeNull();
    await pressControl('Go to step 4');
    await pressControl('Mark complete');

    for (const text of ['Complete, 100%', closing.words, closing.skill.text, closing.next.text]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('leads past complete lessons to the next unfinished one', async () => {
    await openFirstLesson([...steps, ...getLesson('L2').steps]);
    await pressControl('Go to Lesson 3');

    expect(screen.getByText(getLesson('L3').summary)).toBeVisible();
  });

  test('leads to Find support once every lesson is complete', async () => {
    await openFirstLesson(LESSONS.flatMap((lesson) => lesson.steps));

    expect(screen.getByLabelText('Find support')).toBeVisible();
  });
});
