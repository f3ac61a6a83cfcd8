import { z } from 'zod/v3';

import { SAFETY_PLAN_PARTS } from '../content/crisisSupport';
import type { Country } from '../countries';
import { buildDraftDelete, type DraftKey } from '../drafts/draft';
import {
  createRecordId,
  fieldSchemas,
  isBlank,
  SAFETY_PLAN_SECTIONS,
  type RecordChange,
  type RecordLists,
  type SafetyPlanItem,
} from '../records';
import { getDialString } from './phoneNumber';

export type PlanEntry = Pick<SafetyPlanItem, 'text' | 'phone'>;

export const planEntrySchemas = {
  text: fieldSchemas.safetyPlanText,
  phone: z
    .string()
    .transform((phone) => (isBlank(phone) ? null : phone))
    .pipe(fieldSchemas.phone.nullable()),
};

export function isSamePhone(first: string | null, second: string | null): boolean {
  return getDialString(first ?? '') === getDialString(second ?? '');
}

export function isSameText(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

export function isSamePlanEntry(first: PlanEntry, second: PlanEntry): boolean {
  return isSameText(first.text, second.text) && isSamePhone(first.phone, second.phone);
}

export function formatPlanEntry({ text, phone }: PlanEntry): string {
  return phone === null ? text : `${text}, ${phone}`;
}

export function getPlanItemDraftKey(itemId: string): DraftKey {
  return { form: 'safetyPlanItemEdit', subject: itemId };
}

/** Returns no change when the section already has the entry. */
export function createPlanItemAddChanges(
  records: Pick<RecordLists, 'safetyPlanItem'>,
  entry: Pick<SafetyPlanItem, 'section' | 'text' | 'phone'>
): RecordChange[] {
  const isDuplicate = records.safetyPlanItem.some(
    (item) => item.section === entry.section && isSamePlanEntry(item, entry)
  );
  if (isDuplicate) return [];

  const timestamp = new Date().toISOString();
  const record = { ...entry, id: createRecordId(), createdAt: timestamp, updatedAt: timestamp };
  return [{ operation: 'save', type: 'safetyPlanItem', record }];
}

export function createPlanItemDeleteChanges(itemId: string): RecordChange[] {
  return [
    { operation: 'delete', type: 'safetyPlanItem', id: itemId },
    buildDraftDelete(getPlanItemDraftKey(itemId)),
  ];
}

/** Formats the plan as plain text, with the crisis numbers of country. Empty parts are omitted. */
export function formatSafetyPlan(
  items: readonly SafetyPlanItem[],
  country: Country | undefined
): string {
  const parts = SAFETY_PLAN_SECTIONS.map((section) => ({
    title: SAFETY_PLAN_PARTS[section].title,
    lines: items.filter((item) => item.section === section).map(formatPlanEntry),
  }));
  if (country) {
    const { crisisLine, emergency } = country;
    const lines = [
      `${crisisLine.name}, ${crisisLine.phone}`,
      `Emergency services, ${emergency.phone}`,
    ];
    parts.push({ title: 'At any point', lines });
  }
  const paragraphs = parts
    .filter(({ lines }) => lines.length > 0)
    .map(({ title, lines }) => [title, ...lines].join('\n- '));
  return ['My safety plan', ...paragraphs].join('\n\n');
}
