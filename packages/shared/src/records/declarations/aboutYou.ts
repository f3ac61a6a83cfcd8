import { z } from 'zod/v3';

import { CIRCUMSTANCES, type CircumstanceId } from '../../content/circumstances';
import { id, localDate, shortText, singletonFields, timestamp } from '../commonFields';
import { declareRecord, declareSettings } from '../declareRecord';
import { fieldSchemas } from '../fields';
import { keepNewer } from '../mergeRules';
import { getValueLabelKey } from '../valueLabelKey';

const circumstanceId = z.enum(
  CIRCUMSTANCES.map((circumstance) => circumstance.id) as [CircumstanceId, ...CircumstanceId[]]
);

const planChoice = shortText.nullable();

export const dayPlanFields = {
  company: planChoice,
  activity: planChoice,
  fallback: planChoice,
  note: fieldSchemas.checkInNote,
};

export const aboutYouRecords = {
  lossDetails: declareSettings({
    schema: z.object({
      ...singletonFields,
      partnerName: fieldSchemas.partnerName.nullable(),
      /** Derived from "about how long ago", so that the answer ages. Never shown as a date. */
      estimatedLossDate: localDate.nullable(),
      circumstanceIds: z.array(circumstanceId).max(CIRCUMSTANCES.length),
    }),
    defaults: { partnerName: null, estimatedLossDate: null, circumstanceIds: [] },
    columnTypes: { circumstanceIds: 'json' },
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
      /** Applies to one occurrence only. */
      plan: z.object({ occurrence: localDate, ...dayPlanFields }).nullable(),
      createdAt: timestamp,
      updatedAt: timestamp,
    }),
    key: 'id',
    order: ['createdAt'],
    columnTypes: { plan: 'json' },
    isCached: true,
    writingFields: ['label', 'plan'],
    backup: {
      merge: keepNewer,
      getIdentity: ({ date, label }) => `${date.slice('YYYY-'.length)} ${getValueLabelKey(label)}`,
      summary: { singular: 'date that matters', plural: 'dates that matter' },
    },
  }),
};

export type ImportantDate = z.infer<typeof aboutYouRecords.importantDate.schema>;
