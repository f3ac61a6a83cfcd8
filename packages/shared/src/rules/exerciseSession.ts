import { z } from 'zod/v3';

import { requireChoice } from '../drafts';
import { createRecordId, fieldSchemas, type ExerciseSession } from '../records';
import { toLocalDate } from './localDate';

/** Lets a session that starts just before midnight be finished just after it. */
const MIDNIGHT_GRACE_MS = 3_600_000;

/** The answers that Making room needs before it starts. */
export const makingRoomSchemas = {
  emotion: fieldSchemas.emotion,
  intensityBefore: requireChoice(
    z.number().int().min(0).max(10),
    'Please choose a number. A rough guess is fine.'
  ),
};

/** Returns an incomplete session of zero seconds. */
export function createExerciseSession(
  fields: Pick<ExerciseSession, 'kind'> & Partial<ExerciseSession>,
  startedAt = new Date()
): ExerciseSession {
  return {
    id: createRecordId(),
    stepId: null,
    practiceId: null,
    durationSec: 0,
    emotion: null,
    intensityBefore: null,
    intensityAfter: null,
    completed: false,
    localDate: toLocalDate(startedAt),
    startedAt: startedAt.toISOString(),
    updatedAt: startedAt.toISOString(),
    ...fields,
  };
}

/** A "before" rating describes one day, so a later day needs a session of its own. */
export function canContinueSession(
  session: Pick<ExerciseSession, 'localDate' | 'updatedAt'>,
  now: Date
): boolean {
  const idleMs = Math.abs(now.getTime() - Date.parse(session.updatedAt));
  return session.localDate === toLocalDate(now) || idleMs < MIDNIGHT_GRACE_MS;
}
