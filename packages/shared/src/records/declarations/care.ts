import { z } from 'zod/v3';

import { id, intensity, localDate, timestamp } from '../commonFields';
import { declareRecord, type DeclaredRecord } from '../declareRecord';
import { fieldSchemas } from '../fields';
import { keepNewer } from '../mergeRules';
import { getValueLabelKey } from '../valueLabelKey';

const timestamps = { createdAt: timestamp, updatedAt: timestamp };

/** Ascends with difficulty. A restore can produce equal ranks, which createdAt then orders. */
const rank = z.number().int();

const PLACEHOLDER_ITEM = {
  id: 'recovered-steps',
  kind: 'activity',
  text: 'Other steps',
  rank: 0,
  isRegained: false,
};

export const careRecords = {
  /** Holds only her answers. Check-in counts and changes are derived when it is shown. */
  doctorNote: declareRecord({
    createSchema: () =>
      z.object({
        id,
        estimatedLossDate: localDate.nullable(),
        /** Answer ids by question id. A skipped question has no entry. */
        answers: z.record(id, id),
        /** The bundled questions that she wants to ask. */
        requestIds: z.array(id),
        customRequest: fieldSchemas.doctorRequest.nullable(),
        localDate,
        ...timestamps,
      }),
    key: 'id',
    order: ['localDate', 'createdAt'],
    columnTypes: { answers: 'json', requestIds: 'json' },
    isCached: false,
    writingFields: ['answers', 'requestIds', 'customRequest'],
    backup: {
      merge: keepNewer,
      summary: { singular: 'note for your doctor', plural: 'notes for your doctor' },
    },
  }),

  /** Links an action to one of the three slots of My week. The id is the slot's. */
  weekItem: declareRecord({
    createSchema: () =>
      z.object({
        id: z.enum(['selfCare', 'contact', 'personal']),
        actionId: id,
        endDate: localDate,
        updatedAt: timestamp,
      }),
    key: 'id',
    order: [],
    columnTypes: {},
    isCached: false,
    writingFields: [],
    references: { actionId: { type: 'action' } },
    backup: { merge: keepNewer, summary: null },
  }),

  avoidedItem: declareRecord({
    createSchema: () =>
      z.object({
        id,
        kind: z.enum(['place', 'object', 'activity']),
        text: fieldSchemas.avoidanceText,
        rank,
        isRegained: z.boolean(),
        ...timestamps,
      }),
    key: 'id',
    order: ['rank', 'createdAt'],
    columnTypes: { isRegained: 'boolean' },
    isCached: false,
    writingFields: ['text'],
    backup: {
      merge: keepNewer,
      getIdentity: ({ kind, text }) => `${kind} ${getValueLabelKey(text)}`,
      summary: { singular: 'thing you want back', plural: 'things you want back' },
    },
  }),

  approachStep: declareRecord({
    createSchema: () =>
      z.object({ id, itemId: id, text: fieldSchemas.avoidanceText, rank, ...timestamps }),
    key: 'id',
    order: ['rank', 'createdAt'],
    columnTypes: {},
    isCached: false,
    writingFields: ['text'],
    references: { itemId: { type: 'avoidedItem', placeholder: PLACEHOLDER_ITEM } },
    backup: {
      merge: keepNewer,
      getIdentity: ({ itemId, text }) => `${itemId} ${getValueLabelKey(text)}`,
      summary: null,
    },
  }),

  approachAttempt: declareRecord({
    createSchema: () =>
      z.object({
        id,
        stepId: id,
        status: z.enum(['started', 'finished', 'stopped']),
        intensityBefore: intensity,
        intensityAfter: intensity.nullable(),
        localDate,
        ...timestamps,
      }),
    key: 'id',
    order: ['createdAt'],
    columnTypes: {},
    isCached: false,
    writingFields: [],
    references: { stepId: { type: 'approachStep' } },
    backup: { merge: keepNewer, summary: null },
  }),
};

export type DoctorNote = DeclaredRecord<typeof careRecords.doctorNote>;
export type WeekItem = DeclaredRecord<typeof careRecords.weekItem>;
export type AvoidedItem = DeclaredRecord<typeof careRecords.avoidedItem>;
export type ApproachStep = DeclaredRecord<typeof careRecords.approachStep>;
export type ApproachAttempt = DeclaredRecord<typeof careRecords.approachAttempt>;
