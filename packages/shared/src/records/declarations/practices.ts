import { z } from 'zod/v3';

import { id, intensity, localDate, singletonFields, timestamp } from '../commonFields';
import { declareRecord, declareSettings, type DeclaredRecord } from '../declareRecord';
import { fieldSchemas } from '../fields';
import { keepNewer, keepStored } from '../mergeRules';

export const practiceRecords = {
  exerciseSession: declareRecord({
    createSchema: () =>
      z.object({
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

  /** The id is the exercise's id. */
  favoritePractice: declareRecord({
    createSchema: () => z.object({ id, createdAt: timestamp }),
    key: 'id',
    order: ['createdAt'],
    columnTypes: {},
    isCached: true,
    writingFields: [],
    backup: { merge: keepStored, summary: null },
  }),

  /** Where an unfinished recording was left. The id is its audioAsset. */
  playbackPosition: declareRecord({
    createSchema: () =>
      z.object({
        id,
        positionSec: z.number().min(0),
        /** The session that resuming on the same day continues. */
        sessionId: id.nullable(),
        updatedAt: timestamp,
      }),
    key: 'id',
    order: [],
    columnTypes: {},
    isCached: true,
    writingFields: [],
    backup: { merge: keepNewer, summary: null },
  }),

  playbackSettings: declareSettings({
    createSchema: () =>
      z.object({
        ...singletonFields,
        speed: z.union([z.literal(0.8), z.literal(1), z.literal(1.25)]),
        /** The recording or sound that her last night started with. */
        nightChoiceId: id.nullable(),
        /** The sound that follows a night recording, or null for more recordings. */
        nightSoundId: id.nullable(),
        nightDurationMin: z.union([z.literal(30), z.literal(60), z.literal(90)]),
      }),
    defaults: { speed: 1, nightChoiceId: null, nightSoundId: null, nightDurationMin: 30 },
    columnTypes: {},
    writingFields: [],
  }),
};

export type ExerciseSession = DeclaredRecord<typeof practiceRecords.exerciseSession>;
export type FavoritePractice = DeclaredRecord<typeof practiceRecords.favoritePractice>;
export type PlaybackPosition = DeclaredRecord<typeof practiceRecords.playbackPosition>;
export type PlaybackSettings = DeclaredRecord<typeof practiceRecords.playbackSettings>;
