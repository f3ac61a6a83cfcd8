import { createRecordId, type ExerciseSession } from '../records';
import { toLocalDate } from './localDate';

/** Returns an incomplete session of zero seconds that starts now. */
export function createExerciseSession(
  fields: Pick<ExerciseSession, 'kind'> & Partial<ExerciseSession>
): ExerciseSession {
  const now = new Date();
  return {
    id: createRecordId(),
    stepId: null,
    practiceId: null,
    durationSec: 0,
    emotion: null,
    intensityBefore: null,
    intensityAfter: null,
    completed: false,
    localDate: toLocalDate(now),
    startedAt: now.toISOString(),
    updatedAt: now.toISOString(),
    ...fields,
  };
}
