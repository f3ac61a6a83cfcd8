import { z } from 'zod/v3';

import { getDialString } from '../../rules/phoneNumber';
import { id, timestamp } from '../commonFields';
import { declareRecord, type DeclaredRecord } from '../declareRecord';
import { fieldSchemas } from '../fields';
import { keepNewer } from '../mergeRules';
import { getValueLabelKey } from '../valueLabelKey';

export const SAFETY_PLAN_SECTIONS = [
  'warningSigns',
  'copingAlone',
  'distractions',
  'peopleToTell',
  'professionals',
  'saferHome',
] as const;

export const helpRecords = {
  crisisContact: declareRecord({
    createSchema: () =>
      z.object({
        id,
        label: fieldSchemas.contactLabel,
        phone: fieldSchemas.phone,
        createdAt: timestamp,
        updatedAt: timestamp,
      }),
    key: 'id',
    order: ['createdAt'],
    columnTypes: {},
    isCached: true,
    writingFields: ['label', 'phone'],
    backup: {
      merge: keepNewer,
      getIdentity: ({ label, phone }) => `${getDialString(phone)} ${getValueLabelKey(label)}`,
      summary: { singular: 'contact', plural: 'contacts' },
    },
  }),

  safetyPlanItem: declareRecord({
    createSchema: () =>
      z.object({
        id,
        section: z.enum(SAFETY_PLAN_SECTIONS),
        text: fieldSchemas.safetyPlanText,
        phone: fieldSchemas.phone.nullable(),
        createdAt: timestamp,
        updatedAt: timestamp,
      }),
    key: 'id',
    order: ['createdAt'],
    columnTypes: {},
    isCached: true,
    writingFields: ['text', 'phone'],
    backup: {
      merge: keepNewer,
      getIdentity: ({ section, phone, text }) =>
        `${section} ${getDialString(phone ?? '')} ${getValueLabelKey(text)}`,
      summary: { singular: 'safety plan note', plural: 'safety plan notes' },
    },
  }),
};

export type CrisisContact = DeclaredRecord<typeof helpRecords.crisisContact>;
export type SafetyPlanItem = DeclaredRecord<typeof helpRecords.safetyPlanItem>;
