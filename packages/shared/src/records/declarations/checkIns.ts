import { z } from 'zod/v3';

import { id, localDate, localTime, singletonFields, timestamp } from '../commonFields';
import { declareRecord, type DeclaredRecord } from '../declareRecord';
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
    createSchema: () =>
      z.object({
        id,
        mood: z.number().int().min(1).max(5),
        tags: z.array(z.enum(CHECK_IN_TAGS)).max(CHECK_IN_TAGS.length),
        note: fieldSchemas.checkInNote.nullable(),
        localDate,
        /** Null when added for an earlier day without a time, and in version 1. */
        localTime: localTime.nullable(),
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
  /** Her latest "Not now" to Home's offer of help. The pattern behind the offer is never stored. */
  supportDismissal: declareRecord({
    createSchema: () => z.object({ ...singletonFields, localDate }),
    key: 'id',
    order: [],
    columnTypes: {},
    isCached: false,
    writingFields: [],
    backup: { merge: keepNewer, summary: null },
  }),
};

export type CheckIn = DeclaredRecord<typeof checkInRecords.checkIn>;
export type CheckInTag = CheckIn['tags'][number];
export type SupportDismissal = DeclaredRecord<typeof checkInRecords.supportDismissal>;
