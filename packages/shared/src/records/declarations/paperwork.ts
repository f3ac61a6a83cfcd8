import { z } from 'zod/v3';

import { id, timestamp } from '../commonFields';
import { declareRecord, type DeclaredRecord } from '../declareRecord';
import { fieldSchemas, MAX_LENGTH } from '../fields';
import { combineTexts, keepNewer } from '../mergeRules';

function createTaskSchema() {
  return z.object({
    /** The id of a bundled task, or a generated id for a custom task. */
    id,
    /** Both are null for a bundled task. */
    customTitle: fieldSchemas.taskTitle.nullable(),
    customPeriod: z.enum(['thisWeek', 'thisMonth', 'canWait']).nullable(),
    status: z.enum(['open', 'done', 'waiting', 'delegated', 'notNeeded']),
    contactName: fieldSchemas.taskNote,
    reference: fieldSchemas.taskNote,
    createdAt: timestamp,
    updatedAt: timestamp,
  });
}

export type PaperworkTask = z.infer<ReturnType<typeof createTaskSchema>>;

/** Two createdAt values mean that each phone wrote its own notes, so neither corrects the other. */
function combineTasks(kept: PaperworkTask, dropped: PaperworkTask): PaperworkTask {
  const combineNotes = (field: 'contactName' | 'reference') =>
    kept.createdAt === dropped.createdAt
      ? kept[field] || dropped[field]
      : combineTexts(kept[field], dropped[field], MAX_LENGTH.taskNote);
  return {
    ...kept,
    contactName: combineNotes('contactName'),
    reference: combineNotes('reference'),
  };
}

export const paperworkRecords = {
  /** The id is the question's. */
  paperworkAnswer: declareRecord({
    createSchema: () => z.object({ id, answerId: id, updatedAt: timestamp }),
    key: 'id',
    order: [],
    columnTypes: {},
    isCached: false,
    writingFields: [],
    backup: { merge: keepNewer, summary: null },
  }),

  paperworkTask: declareRecord({
    createSchema: createTaskSchema,
    key: 'id',
    order: ['createdAt'],
    columnTypes: {},
    isCached: false,
    writingFields: ['customTitle', 'contactName', 'reference'],
    backup: {
      merge: keepNewer,
      combine: combineTasks,
      summary: { singular: 'thing to sort out', plural: 'things to sort out' },
    },
  }),
};

export type PaperworkAnswer = DeclaredRecord<typeof paperworkRecords.paperworkAnswer>;
