import { LESSONS, type Lesson, type Step } from '../content';
import type { StepProgress } from '../records';

export type ProgressStatus = StepProgress['status'];

export interface LessonProgress {
  status: ProgressStatus;
  percent: number;
}

export function getStepStatus(stepId: string, progress: readonly StepProgress[]): ProgressStatus {
  return progress.find((record) => record.stepId === stepId)?.status ?? 'notStarted';
}

export function getLessonProgress(
  lesson: Lesson,
  progress: readonly StepProgress[]
): LessonProgress {
  const statuses = lesson.steps.map((step) => getStepStatus(step.id, progress));
  const completedCount = statuses.filter((status) => status === 'complete').length;
  const percent = Math.floor((completedCount * 100) / statuses.length);

  if (completedCount === statuses.length) return { status: 'complete', percent };
  const isStarted = statuses.some((status) => status !== 'notStarted');
  return { status: isStarted ? 'inProgress' : 'notStarted', percent };
}

function filterLessons(status: ProgressStatus, progress: readonly StepProgress[]): Lesson[] {
  return LESSONS.filter((lesson) => getLessonProgress(lesson, progress).status === status);
}

export function countCompleteLessons(progress: readonly StepProgress[]): number {
  return filterLessons('complete', progress).length;
}

export function findUnfinishedStep(lesson: Lesson, progress: readonly StepProgress[]): Step | null {
  return lesson.steps.find((step) => getStepStatus(step.id, progress) !== 'complete') ?? null;
}

/** Returns the first unfinished lesson after this one, or else the first before it. */
export function findNextLesson(lesson: Lesson, progress: readonly StepProgress[]): Lesson | null {
  const unfinished = LESSONS.filter(
    (other) => other.id !== lesson.id && findUnfinishedStep(other, progress)
  );
  return unfinished.find(({ order }) => order > lesson.order) ?? unfinished[0] ?? null;
}

/** Returns null when every lesson is complete. */
export function getContinueStep(progress: readonly StepProgress[]): Step | null {
  const lesson =
    filterLessons('inProgress', progress)[0] ?? filterLessons('notStarted', progress)[0];
  return lesson ? findUnfinishedStep(lesson, progress) : null;
}

/** Completing a step again changes only completedAt. */
export function completeStep(
  stepId: string,
  progress: readonly StepProgress[],
  timestamp: string
): StepProgress {
  const previous = progress.find((record) => record.stepId === stepId);
  const updatedAt = previous?.status === 'complete' ? previous.updatedAt : timestamp;
  return { stepId, status: 'complete', completedAt: timestamp, updatedAt };
}
