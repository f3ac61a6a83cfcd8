import type { Draft } from '../records/declarations/drafts';
import type { RecordChange } from '../records/types';
import { toLocalDate } from '../rules/localDate';

export type DraftFields = Draft['fields'];

/** A form's name, and the record, value, section, step or day that its draft belongs to. */
export type DraftKey = Pick<Draft, 'form' | 'subject'>;

/** The subject of a draft whose owner is unknown. Its form offers it and never fills it in. */
export const UNKNOWN_SUBJECT = '(unknown subject)';

/** Marks a hard-day note that has only been autosaved. Its subject is the entry's id. */
export const UNSAVED_NOTE_FORM = 'unsavedHardDayNote';

export function getDraftId({ form, subject }: DraftKey): string {
  return `${form}:${subject}`;
}

export function findDraft(drafts: readonly Draft[], key: DraftKey): Draft | undefined {
  return drafts.find(({ form, subject }) => form === key.form && subject === key.subject);
}

export function createDraft({ form, subject }: DraftKey, fields: DraftFields, now: Date): Draft {
  const id = getDraftId({ form, subject });
  return { id, form, subject, fields, localDate: toLocalDate(now), updatedAt: now.toISOString() };
}

export function buildDraftSave(key: DraftKey, fields: DraftFields): RecordChange {
  return { operation: 'save', type: 'draft', record: createDraft(key, fields, new Date()) };
}

export function buildDraftDelete(key: DraftKey): RecordChange {
  return { operation: 'delete', type: 'draft', id: getDraftId(key) };
}
