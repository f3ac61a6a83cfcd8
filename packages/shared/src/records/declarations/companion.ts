import { z } from 'zod/v3';

import { mergeNoteHistories } from '../../companion/noteHistory';
import { id, localDate, singletonFields } from '../commonFields';
import { declareSettings, type DeclaredRecord } from '../declareRecord';

export const companionRecords = {
  /** One singleton, so that Home adds one query to the launch. */
  homeSettings: declareSettings({
    createSchema: () =>
      z.object({
        ...singletonFields,
        weeklyNotesEnabled: z.boolean(),
        /** Bounded by the number of notes, because showing a note removes its earlier entries. */
        noteHistory: z.array(z.object({ noteId: id, weekStart: localDate })),
        keptNoteIds: z.array(id),
        /** The day on which Home first showed the invitation to About you. */
        invitationDate: localDate.nullable(),
        invitationClosed: z.boolean(),
      }),
    defaults: {
      weeklyNotesEnabled: true,
      noteHistory: [],
      keptNoteIds: [],
      invitationDate: null,
      invitationClosed: false,
    },
    columnTypes: {
      weeklyNotesEnabled: 'boolean',
      noteHistory: 'json',
      keptNoteIds: 'json',
      invitationClosed: 'boolean',
    },
    writingFields: [],
    mergeExceptions: (stored, incoming) => ({
      noteHistory: mergeNoteHistories(stored.noteHistory, incoming.noteHistory),
      keptNoteIds: [...new Set([...stored.keptNoteIds, ...incoming.keptNoteIds])],
    }),
  }),
};

export type HomeSettings = DeclaredRecord<typeof companionRecords.homeSettings>;
