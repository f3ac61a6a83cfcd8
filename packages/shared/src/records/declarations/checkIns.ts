import { z } from 'zod/v3';

import { id, localDate, timestamp } from '../commonFields';
import { declareRecord } from '../declareRecord';
import { fieldSchemas } from '../fields';
import { keepNewer } from '../mergeRules';

export const CHECK_IN_TAGS = [
  'sad',
  'anxious',
  'angry',
  'lonely',
  'numb',
  'calm',
  'hopeful',
] as const;

export const checkInRecords = {
  checkIn: declareRecord({
    schema: z.object({
      id,
      mood: z.number().int().min(1).max(5),
      tags: z.array(z.enum(CHECK_IN_TAGS)).max(CHECK_IN_TAGS.length),
      note: fieldSchemas.checkInNote.nullable(),
      localDate,
      at: timestamp,
      updatedAt: timestamp,
    }),
    key: 'id',
    order: ['localDate', 'at'],
    columnTypes: { tags: 'json' },
    isCached: false,
    writingFields: ['note'],
    backup: { merge: keepNewer, summary: { singular: 'check-in', plural: 'check-ins' } },
  }),
};

export type CheckIn = z.infer<typeof checkInRecords.checkIn.schema>;
