import { z } from 'zod/v3';

import { CIRCUMSTANCES, type CircumstanceId } from '../../content/circumstances';
import { id, localDate, shortText, singletonFields, timestamp } from '../commonFields';
import { declareRecord, declareSettings, type DeclaredRecord } from '../declareRecord';
import { fieldSchemas, MAX_LENGTH } from '../fields';
import { combineTexts, keepNewer } from '../mergeRules';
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

const dayPlanSchema = z.object({ occurrence: localDate, ...dayPlanFields }).nullable();

type StoredPlan = z.infer<typeof dayPlanSchema>;

/** Returns the plan for the later occurrence. Two plans for one occurrence keep both notes. */
function combinePlans(kept: StoredPlan, dropped: StoredPlan): StoredPlan {
  if (!kept || !dropped) return kept ?? dropped;
  if (kept.occurrence !== dropped.occurrence) {
    return kept.occurrence > dropped.occurrence ? kept : dropped;
  }
  return { ...kept, note: combineTexts(kept.note, dropped.note, MAX_LENGTH.checkInNote) };
}

export const aboutYouRecords = {
  lossDetails: declareSettings({
    createSchema: () =>
      z.object({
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
    createSchema: () =>
      z.object({
        id,
        label: fieldSchemas.dateLabel,
        /** Recurs yearly on this month and day. */
        date: localDate,
        /** The occurrence whose offer on Home was dismissed. */
        dismissedOccurrence: localDate.nullable(),
        /** Applies to one occurrence only. */
        plan: dayPlanSchema,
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
      combine: (kept, dropped) => ({ ...kept, plan: combinePlans(kept.plan, dropped.plan) }),
      summary: { singular: 'date that matters', plural: 'dates that matter' },
    },
  }),
};

export type ImportantDate = DeclaredRecord<typeof aboutYouRecords.importantDate>;
