import { z } from 'zod/v3';

import { id, timestamp } from '../commonFields';
import { declareRecord } from '../declareRecord';
import { fieldSchemas } from '../fields';
import { keepNewer, type MergeContext } from '../mergeRules';

const paperworkTaskSchema = z.object({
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

export type PaperworkTask = z.infer<typeof paperworkTaskSchema>;

/** Marking a task on a new phone must not discard the notes that the backup has for it. */
function mergeTasks(stored: PaperworkTask, incoming: PaperworkTask, context: MergeContext) {
  const newer = keepNewer(stored, incoming, context);
  const older = newer === stored ? incoming : stored;
  return {
    ...newer,
    contactName: newer.contactName || older.contactName,
    reference: newer.reference || older.reference,
  };
}

export const paperworkRecords = {
  /** The id is the question's. */
  paperworkAnswer: declareRecord({
    schema: z.object({ id, answerId: id, updatedAt: timestamp }),
    key: 'id',
    order: [],
    columnTypes: {},
    isCached: false,
    writingFields: [],
    backup: { merge: keepNewer, summary: null },
  }),

  paperworkTask: declareRecord({
    schema: paperworkTaskSchema,
    key: 'id',
    order: ['createdAt'],
    columnTypes: {},
    isCached: false,
    writingFields: ['customTitle', 'contactName', 'reference'],
    backup: {
      merge: mergeTasks,
      summary: { singular: 'thing to sort out', plural: 'things to sort out' },
    },
  }),
};

export type PaperworkAnswer = z.infer<typeof paperworkRecords.paperworkAnswer.schema>;
