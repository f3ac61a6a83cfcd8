import { z } from 'zod/v3';

import { id, localDate, localTime, shortText, singletonFields, timestamp } from '../commonFields';
import { declareRecord, declareSettings, type DeclaredRecord } from '../declareRecord';
import { fieldSchemas } from '../fields';
import { getOriginalId, keepBothTexts, keepStored } from '../mergeRules';

export const journalRecords = {
  journalEntry: declareRecord({
    createSchema: () =>
      z.object({
        id,
        stepId: id.nullable(),
        prompt: shortText.nullable(),
        kind: z.enum(['entry', 'memory', 'partnerLetter', 'selfLetter', 'hardDayNote']),
        text: fieldSchemas.journalText,
        localDate,
        /** Null for an entry from version 1, or one dated to another day. */
        localTime: localTime.nullable(),
        /** The day from which Home offers a selfLetter. Null once she has put it away. */
        returnDate: localDate.nullable(),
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

  rememberingSettings: declareSettings({
    createSchema: () =>
      z.object({
        ...singletonFields,
        isShown: z.boolean(),
        hasSeenDictationTip: z.boolean(),
      }),
    defaults: { isShown: true, hasSeenDictationTip: false },
    columnTypes: { isShown: 'boolean', hasSeenDictationTip: 'boolean' },
    writingFields: [],
  }),

  thoughtNote: declareRecord({
    createSchema: () =>
      z.object({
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

export type JournalEntry = DeclaredRecord<typeof journalRecords.journalEntry>;
export type EntryKind = JournalEntry['kind'];
export type ThoughtNote = DeclaredRecord<typeof journalRecords.thoughtNote>;
