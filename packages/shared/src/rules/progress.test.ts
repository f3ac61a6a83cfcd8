import fc from 'fast-check';

import { getLesson, LESSONS } from '../content';
import { completeStep, countCompleteLessons, getContinueStep, getLessonProgress } from './progress';

const TIMESTAMP = '2027-01-08T10:00:00.000Z';
const ALL_STEP_IDS = LESSONS.flatMap((lesson) => lesson.steps.map((step) => step.id));

const createCompleted = (stepIds) => stepIds.map((stepId) => completeStep(stepId, [], TIMESTAMP));
const createStarted = (stepId) => ({
  stepId,
  status: 'inProgress',
  completedAt: null,
  updatedAt: TIMESTAMP,
});

test('the lesson percentage is rounded down', () => {
  expect(getLessonProgress(getLesson('L3'), createCompleted(['L3S1'])).percent).toBe(16);
});

test('a started step puts its lesson in progress at 0%', () => {
  expect(getLessonProgress(getLesson('L2'), [createStarted('L2S3')])).toEqual({
    status: 'inProgress',
    percent: 0,
  });
});

test('Continue prefers a lesson in progress to an earlier unstarted lesson', () => {
  expect(getContinueStep([createStarted('L4S3')]).id).toBe('L4S1');
});

test('Continue picks the earliest of several lessons in progress', () => {
  expect(getContinueStep(createCompleted(['L5S1', 'L2S1'])).id).toBe('L2S2');
});

test('Continue picks the first unstarted lesson when none is in progress', () => {
  expect(getContinueStep(createCompleted(['L1S1', 'L1S2', 'L1S3', 'L1S4'])).id).toBe('L2S1');
});

test('following Continue from any state visits each unfinished step once', () => {
  fc.assert(
    fc.property(fc.subarray(ALL_STEP_IDS), (completedIds) => {
      const progress = createCompleted(completedIds);
      while (progress.length < ALL_STEP_IDS.length) {
        progress.push(completeStep(getContinueStep(progress).id, progress, TIMESTAMP));
      }
      expect(countCompleteLessons(progress)).toBe(5);
      expect(getContinueStep(progress)).toBeNull();
    }),
    { seed: 1 }
  );
});

test('completing a step again changes only completedAt', () => {
  const progress = createCompleted(['L1S1']);
  const laterTimestamp = '2027-02-01T10:00:00.000Z';
  expect(completeStep('L1S1', progress, laterTimestamp)).toEqual({
    ...progress[0],
    completedAt: laterTimestamp,
  });
});
