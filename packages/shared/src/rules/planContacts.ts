import { COUNTRIES } from '../countries';
import { findDraft } from '../drafts/draft';
import type { CrisisContact, RecordChange, RecordLists, SafetyPlanItem } from '../records';
import {
  createPlanItemDeleteChanges,
  getPlanItemDraftKey,
  isSamePhone,
  isSamePlanEntry,
  isSameText,
} from './safetyPlan';

type PlanRecords = Pick<RecordLists, 'crisisContact' | 'safetyPlanItem' | 'draft'>;

/** Leaves out first words such as "My" and "Dr". */
const MIN_FIRST_NAME_LENGTH = 3;

function listWords(text: string): string[] {
  return text.toLowerCase().match(/[^\s\p{P}]+/gu) ?? [];
}

function includesWords(text: string, words: string): boolean {
  return ` ${listWords(text).join(' ')} `.includes(` ${listWords(words).join(' ')} `);
}

function isBundledLine(item: SafetyPlanItem): boolean {
  return COUNTRIES.some(({ crisisLine: { name, phone } }) =>
    isSamePlanEntry(item, { text: name, phone })
  );
}

/** A whole label outranks a first name, and "Ruth's husband" outranks "Ruth". */
function listNamedContacts(text: string, contacts: readonly CrisisContact[]): CrisisContact[] {
  const matches = contacts.filter(({ label }) => includesWords(text, label));
  if (matches.length > 0) {
    return matches.filter(
      ({ label }) =>
        !matches.some(
          (other) => other.label.length > label.length && includesWords(other.label, label)
        )
    );
  }
  return contacts.filter(({ label }) => {
    const [firstName = ''] = listWords(label);
    return firstName.length >= MIN_FIRST_NAME_LENGTH && includesWords(text, firstName);
  });
}

/** Returns the contacts with the item's number, and those of them that its text names. */
function findItemContacts({ crisisContact }: PlanRecords, item: SafetyPlanItem) {
  const byPhone = crisisContact.filter(({ phone }) => isSamePhone(phone, item.phone));
  return { byPhone, byName: listNamedContacts(item.text, byPhone) };
}

/** An item follows a contact that it names or, when it names none, the only one with its number. */
function listFollowingItems(records: PlanRecords, contactId: string): SafetyPlanItem[] {
  return records.safetyPlanItem.filter((item) => {
    const { byPhone, byName } = findItemContacts(records, item);
    const owners = byPhone.length === 1 && !isBundledLine(item) ? byPhone : byName;
    return owners.some(({ id }) => id === contactId);
  });
}

/** Saving the item's draft would otherwise bring the old number back. */
function createDraftPhoneChanges(
  records: PlanRecords,
  item: SafetyPlanItem,
  phone: string
): RecordChange[] {
  const draft = findDraft(records.draft, getPlanItemDraftKey(item.id));
  if (!draft || draft.fields['phone'] !== item.phone) return [];
  const record = { ...draft, fields: { ...draft.fields, phone } };
  return [{ operation: 'save', type: 'draft', record }];
}

/** Saves the contact and updates its plan items, so that the plan never dials an old number. */
export function createContactSaveChanges(
  records: PlanRecords,
  contact: CrisisContact
): RecordChange[] {
  const { id, label, phone, updatedAt } = contact;
  const previousLabel = records.crisisContact.find((stored) => stored.id === id)?.label ?? '';
  const itemChanges = listFollowingItems(records, id).flatMap((item): RecordChange[] => {
    const text = isSameText(item.text, previousLabel) ? label : item.text;
    return [
      { operation: 'save', type: 'safetyPlanItem', record: { ...item, text, phone, updatedAt } },
      ...createDraftPhoneChanges(records, item, phone),
    ];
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
