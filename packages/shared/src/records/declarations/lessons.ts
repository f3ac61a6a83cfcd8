import { z } from 'zod/v3';

import { id, timestamp } from '../commonFields';
import { declareRecord, type DeclaredRecord } from '../declareRecord';
import { isLaterTimestamp, keepNewer } from '../mergeRules';

export const lessonRecords = {
  stepProgress: declareRecord({
    createSchema: () =>
      z.object({
        stepId: id,
        status: z.enum(['notStarted', 'inProgress', 'complete']),
        completedAt: timestamp.nullable(),
        updatedAt: timestamp,
      }),
    key: 'stepId',
    order: ['updatedAt'],
    columnTypes: {},
    isCached: true,
    writingFields: [],
    backup: {
      // A restore never undoes a completion.
      merge(stored, incoming, context) {
        if (incoming.status !== 'complete') {
          return stored.status === 'complete' ? stored : keepNewer(stored, incoming, context);
        }
        if (stored.status !== 'complete') return incoming;
        return isLaterTimestamp(incoming.completedAt ?? '', stored.completedAt ?? '', context.now)
          ? incoming
          : stored;
      },
      summary: {
        singular: 'finished step',
        plural: 'finished steps',
        isCounted: ({ status }) => status === 'complete',
      },
    },
  }),
};

export type StepProgress = DeclaredRecord<typeof lessonRecords.stepProgress>;
