import { z } from 'zod/v3';

import { id, localDate, singletonFields, timestamp } from '../commonFields';
import { declareRecord, declareSettings } from '../declareRecord';
import { fieldSchemas } from '../fields';
import { keepNewer } from '../mergeRules';
import { getValueLabelKey } from '../valueLabelKey';

export const aboutYouRecords = {
  lossDetails: declareSettings({
    schema: z.object({
      ...singletonFields,
      partnerName: fieldSchemas.partnerName.nullable(),
      /** Derived from "about how long ago", so that the answer ages. Never shown as a date. */
      estimatedLossDate: localDate.nullable(),
    }),
    defaults: { partnerName: null, estimatedLossDate: null },
    columnTypes: {},
    writingFields: ['partnerName'],
  }),

  importantDate: declareRecord({
    schema: z.object({
      id,
      label: fieldSchemas.dateLabel,
      /** Recurs yearly on this month and day. */
      date: localDate,
      /** The occurrence whose offer on Home was dismissed. */
      dismissedOccurrence: localDate.nullable(),
      createdAt: timestamp,
      updatedAt: timestamp,
    }),
    key: 'id',
    order: ['createdAt'],
    columnTypes: {},
    isCached: true,
    writingFields: ['label'],
    backup: {
      merge: keepNewer,
      getIdentity: ({ date, label }) => `${date.slice('YYYY-'.length)} ${getValueLabelKey(label)}`,
      summary: { singular: 'date that matters', plural: 'dates that matter' },
    },
  }),
};

export type ImportantDate = z.infer<typeof aboutYouRecords.importantDate.schema>;
