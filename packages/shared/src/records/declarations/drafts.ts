import { z } from 'zod/v3';

import { id, intensity, shortText, timestamp } from '../commonFields';
import { declareRecord } from '../declareRecord';
import { keepNewer } from '../mergeRules';

export const draftRecords = {
  /** The partial state that Leave keeps. Forms store unsaved text here too, under their own key. */
  stepDraft: declareRecord({
    schema: z.object({
      stepId: id,
      audioPositionSec: z.number().min(0).nullable(),
      text: shortText.nullable(),
      /** The journal entry being edited, or the value of the action being typed. */
      recordId: id.nullable(),
      emotion: shortText.nullable(),
      intensityBefore: intensity.nullable(),
      updatedAt: timestamp,
    }),
    key: 'stepId',
    order: ['updatedAt'],
    columnTypes: {},
    isCached: true,
    writingFields: ['text', 'emotion'],
    references: { recordId: { type: 'value', onDelete: 'ignore' } },
    backup: { merge: keepNewer, summary: null },
  }),
};

export type StepDraft = z.infer<typeof draftRecords.stepDraft.schema>;
