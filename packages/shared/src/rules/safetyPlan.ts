import { z } from 'zod/v3';

import { SAFETY_PLAN_PARTS } from '../content/crisisSupport';
import { COUNTRIES, type Country } from '../countries';
import { buildDraftDelete, type DraftKey } from '../drafts/draft';
import {
  createRecordId,
  fieldSchemas,
  isBlank,
  SAFETY_PLAN_SECTIONS,
  type CrisisContact,
  type RecordChange,
  type RecordLists,
  type SafetyPlanItem,
} from '../records';
import { getDialString } from './phoneNumber';

export type PlanEntry = Pick<SafetyPlanItem, 'text' | 'phone'>;

type PlanRecords = Pick<RecordLists, 'crisisContact' | 'safetyPlanItem'>;

export const planEntrySchemas = {
  text: fieldSchemas.safetyPlanText,
  phone: z
    .string()
    .transform((phone) => (isBlank(phone) ? null : phone))
    .pipe(fieldSchemas.phone.nullable()),
};

function isSamePhone(first: string | null, second: string | null): boolean {
  return getDialString(first ?? '') === getDialString(second ?? '');
}

function isSameText(first: string, second: string): boolean {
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
  records: PlanRecords,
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

function includesName(text: string, name: string): boolean {
  const joinWords = (words: string) =>
    ` ${words
      .toLowerCase()
      .split(/[\s\p{P}]+/u)
      .filter(Boolean)
      .join(' ')} `;
  return joinWords(text).includes(joinWords(name));
}

function isBundledLine(item: PlanEntry): boolean {
  return COUNTRIES.some(({ crisisLine: { name, phone } }) =>
    isSamePlanEntry(item, { text: name, phone })
  );
}

/** Returns the contacts with the item's number, and those of them whose name is in its text. */
function findItemContacts({ crisisContact }: PlanRecords, item: SafetyPlanItem) {
  const byPhone = crisisContact.filter(({ phone }) => isSamePhone(phone, item.phone));
  return { byPhone, byName: byPhone.filter(({ label }) => includesName(item.text, label)) };
}

/** An item follows a contact that it names or, when it names none, the only one with its number. */
function listFollowingItems(records: PlanRecords, contactId: string): SafetyPlanItem[] {
  return records.safetyPlanItem.filter((item) => {
    const { byPhone, byName } = findItemContacts(records, item);
    const owners = byPhone.length === 1 && !isBundledLine(item) ? byPhone : byName;
    return owners.some(({ id }) => id === contactId);
  });
}

/** Saves the contact and updates its plan items, so that the plan never dials an old number. */
export function createContactSaveChanges(
  records: PlanRecords,
  contact: CrisisContact
): RecordChange[] {
  const { id, label, phone, updatedAt } = contact;
  const previousLabel = records.crisisContact.find((stored) => stored.id === id)?.label ?? '';
  const itemChanges = listFollowingItems(records, id).map((item): RecordChange => {
    const text = isSameText(item.text, previousLabel) ? label : item.text;
    return {
      operation: 'save',
      type: 'safetyPlanItem',
      record: { ...item, text, phone, updatedAt },
    };
  });
  return [{ operation: 'save', type: 'crisisContact', record: contact }, ...itemChanges];
}

/** Deletes the contact, and the plan items that name it and no other contact. */
export function createContactDeleteChanges(
  records: PlanRecords,
  contactId: string
): RecordChange[] {
  const itemChanges = records.safetyPlanItem.flatMap((item) => {
    const { byName } = findItemContacts(records, item);
    const isOwned = byName.length === 1 && byName[0]?.id === contactId;
    return isOwned ? createPlanItemDeleteChanges(item.id) : [];
  });
  return [{ operation: 'delete', type: 'crisisContact', id: contactId }, ...itemChanges];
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
