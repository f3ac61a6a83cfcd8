import { z } from 'zod/v3';

import { id, localDate, timestamp } from '../commonFields';
import { declareRecord, type DeclaredRecord } from '../declareRecord';
import { fieldSchemas } from '../fields';
import { keepNewer } from '../mergeRules';
import { getValueLabelKey } from '../valueLabelKey';

export const valueRecords = {
  value: declareRecord({
    createSchema: () =>
      z.object({
        id,
        label: fieldSchemas.valueLabel,
        isCustom: z.boolean(),
        createdAt: timestamp,
        updatedAt: timestamp,
      }),
    key: 'id',
    order: ['createdAt'],
    columnTypes: { isCustom: 'boolean' },
    isCached: true,
    writingFields: ['label'],
    backup: {
      merge: keepNewer,
      getIdentity: ({ label }) => getValueLabelKey(label),
      summary: { singular: 'value', plural: 'values' },
    },
  }),

  action: declareRecord({
    createSchema: () =>
      z.object({
        id,
        valueId: id,
        /** The lesson step in which it was planned. Null when planned elsewhere, and in version 1. */
        stepId: id.nullable(),
        text: fieldSchemas.actionText,
        dueDate: localDate.nullable(),
        status: z.enum(['planned', 'done', 'dropped']),
        doneAt: timestamp.nullable(),
        createdAt: timestamp,
        updatedAt: timestamp,
      }),
    key: 'id',
    order: ['createdAt'],
    columnTypes: {},
    isCached: false,
    writingFields: ['text'],
    references: {
      valueId: {
        type: 'value',
        placeholder: { id: 'recovered-actions', label: 'Other actions', isCustom: true },
      },
    },
    backup: { merge: keepNewer, summary: { singular: 'action', plural: 'actions' } },
  }),
};

export type Value = DeclaredRecord<typeof valueRecords.value>;
export type Action = DeclaredRecord<typeof valueRecords.action>;
