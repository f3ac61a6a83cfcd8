import type { PieceDeclaration } from '../declarations';
import type { PracticeId } from '../practices';
import type { LessonId, Step } from '../types';

/** Shown once a lesson is complete. It holds in whatever order the lessons are done. */
interface LessonClosing {
  words: string;
  skill: { title: string; text: string };
  /** `text` introduces a practice that applies the skill to daily life. */
  next: { text: string; practiceId: PracticeId };
}

export interface Lesson extends PieceDeclaration<LessonId> {
  kind: 'lesson';
  order: number;
  steps: readonly Step[];
  closing: LessonClosing;
}
