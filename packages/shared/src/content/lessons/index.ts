import type { LessonId, Step } from '../types';
import { ACTING_ON_VALUES_LESSON } from './actingOnValues';
import { BEING_KIND_LESSON } from './beingKind';
import { GROUNDING_LESSON } from './grounding';
import { MAKING_ROOM_LESSON } from './makingRoom';
import type { Lesson } from './types';
import { UNHOOKING_LESSON } from './unhooking';

export const LESSONS: readonly Lesson[] = [
  GROUNDING_LESSON,
  UNHOOKING_LESSON,
  ACTING_ON_VALUES_LESSON,
  BEING_KIND_LESSON,
  MAKING_ROOM_LESSON,
];

export const STEPS: readonly Step[] = LESSONS.flatMap((lesson) => lesson.steps);

export function getLesson(id: LessonId): Lesson {
  const lesson = LESSONS.find((candidate) => candidate.id === id);
  if (!lesson) throw new Error(`Unknown lesson id: ${id}`);
  return lesson;
}

export function getStep(id: string): Step {
  const step = STEPS.find((candidate) => candidate.id === id);
  if (!step) throw new Error(`Unknown step id: ${id}`);
  return step;
}
