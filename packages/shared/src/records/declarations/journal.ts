import { z } from 'zod/v3';

import { id, localDate, shortText, timestamp } from '../commonFields';
import { declareRecord } from '../declareRecord';
import { fieldSchemas } from '../fields';
import { getOriginalId, keepBothTexts, keepStored } from '../mergeRules';

export const journalRecords = {
  journalEntry: declareRecord({
    schema: z.object({
      id,
      stepId: id.nullable(),
      prompt: shortText.nullable(),
      text: fieldSchemas.journalText,
      localDate,
      createdAt: timestamp,
      updatedAt: timestamp,
    }),
    key: 'id',
    order: ['localDate', 'createdAt'],
    columnTypes: {},
    isCached: false,
    writingFields: ['text'],
    backup: {
      merge: keepBothTexts,
      // Recognizes a copy that the other phone made of this phone's text.
      getIdentity: (entry) => `${getOriginalId(entry.id)} ${entry.text}`,
      summary: { singular: 'journal entry', plural: 'journal entries' },
    },
  }),

  thoughtNote: declareRecord({
    schema: z.object({
      id,
      text: fieldSchemas.thoughtText,
      reframed: shortText,
      localDate,
      createdAt: timestamp,
    }),
    key: 'id',
    order: ['createdAt'],
    columnTypes: {},
    isCached: false,
    writingFields: ['text'],
    backup: {
      merge: keepStored,
      summary: { singular: 'saved thought', plural: 'saved thoughts' },
    },
  }),
};

export type JournalEntry = z.infer<typeof journalRecords.journalEntry.schema>;
export type ThoughtNote = z.infer<typeof journalRecords.thoughtNote.schema>;
