import { z } from 'zod/v3';

import { id, intensity, localDate, timestamp } from '../commonFields';
import { declareRecord } from '../declareRecord';
import { fieldSchemas } from '../fields';
import { keepNewer, keepStored } from '../mergeRules';

export const practiceRecords = {
  exerciseSession: declareRecord({
    schema: z.object({
      id,
      stepId: id.nullable(),
      practiceId: id.nullable(),
      /** `guided` covers hard moments and night practices. */
      kind: z.enum(['breathing', 'bodyScan', 'makingRoom', 'quickCalm', 'guided']),
      durationSec: z.number().int().min(0),
      emotion: fieldSchemas.emotion.nullable(),
      intensityBefore: intensity.nullable(),
      intensityAfter: intensity.nullable(),
      completed: z.boolean(),
      localDate,
      startedAt: timestamp,
      updatedAt: timestamp,
    }),
    key: 'id',
    order: ['startedAt'],
    columnTypes: { completed: 'boolean' },
    isCached: false,
    writingFields: ['emotion'],
    backup: { merge: keepNewer, summary: { singular: 'practice', plural: 'practices' } },
  }),

  /** The id is the practice's id. */
  favoritePractice: declareRecord({
    schema: z.object({ id, createdAt: timestamp }),
    key: 'id',
    order: ['createdAt'],
    columnTypes: {},
    isCached: true,
    writingFields: [],
    backup: { merge: keepStored, summary: null },
  }),
};

export type ExerciseSession = z.infer<typeof practiceRecords.exerciseSession.schema>;
export type FavoritePractice = z.infer<typeof practiceRecords.favoritePractice.schema>;
