import { LESSONS, PRACTICES, type Practice, type Step } from '../content';
import { NIGHT_SOUNDS, type NightSound } from '../recordings';
import type { ExerciseSession } from '../records';

/** Anything that can be marked "This helps me" or rated. */
export type Exercise = { id: string; title: string } & (
  | { type: 'practice'; practice: Practice }
  | { type: 'step'; step: Step }
  | { type: 'sound'; sound: NightSound }
  | { type: 'breathing' | 'makingRoom' }
);

export const BREATHING_EXERCISE: Exercise = {
  type: 'breathing',
  id: 'breathing',
  title: 'Easy breathing',
};

/** Making room outside its lesson. */
export const MAKING_ROOM_EXERCISE: Exercise = {
  type: 'makingRoom',
  id: 'makingRoom',
  title: 'Make room for a feeling',
};

export function listExercises(): Exercise[] {
  return [
    BREATHING_EXERCISE,
    ...PRACTICES.map((practice): Exercise => ({
      type: 'practice',
      id: practice.id,
      title: practice.title,
      practice,
    })),
    ...NIGHT_SOUNDS.map((sound): Exercise => ({
      type: 'sound',
      id: sound.id,
      title: sound.title,
      sound,
    })),
    MAKING_ROOM_EXERCISE,
    ...LESSONS.flatMap(({ steps }) => steps).map((step): Exercise => ({
      type: 'step',
      id: step.id,
      title: step.title,
      step,
    })),
  ];
}

/** Looks up a stored id, which is not guaranteed to name an exercise. */
export function findExercise(exerciseId: string): Exercise | undefined {
  return listExercises().find(({ id }) => id === exerciseId);
}

export function getExerciseId({ practiceId, stepId, kind }: ExerciseSession): string {
  return kind === 'breathing' ? kind : (practiceId ?? stepId ?? kind);
}
