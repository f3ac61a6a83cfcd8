import { createDraft, UNKNOWN_SUBJECT } from '../../../drafts/draft';
import { toLocalDate } from '../../../rules/localDate';
import type { Draft } from '../../declarations';
import { isBlank } from '../../fields';
import type { Version1Records } from '../version1';
import { convertFrom, type Conversions } from './convertFrom';

type StepDraftV1 = Version1Records['stepDraft'];

/** stepId is a step's id, or "<record type>-<record id or 'new'>" for the text of a form. */
function assignToForm(stepDraft: StepDraftV1): Pick<Draft, 'form' | 'subject' | 'fields'> {
  const { stepId, text, recordId: entryId, emotion, intensityBefore, updatedAt } = stepDraft;
  switch (stepId) {
    case 'checkIn-new':
      return {
        form: 'newCheckIn',
        subject: toLocalDate(new Date(updatedAt)),
        fields: { note: text },
      };
    // Version 1 stored neither a new action's value nor a plan item's section.
    case 'action-new':
      return { form: 'newAction', subject: UNKNOWN_SUBJECT, fields: { text } };
    case 'safetyPlanItem-new':
      return { form: 'safetyPlanItem', subject: UNKNOWN_SUBJECT, fields: { text } };
  }
  const [, form, subject = stepId] = /^(checkIn|action)-(.+)$/.exec(stepId) ?? [];
  if (form === 'checkIn') return { form, subject, fields: { note: text } };
  if (form === 'action') return { form, subject, fields: { text } };
  return { form: 'step', subject, fields: { text, entryId, emotion, intensityBefore } };
}

/** Returns no draft when stepDraft holds no input. */
function convertStepDraft(stepDraft: StepDraftV1): Draft[] {
  const { fields, ...key } = assignToForm(stepDraft);
  const filledFields = Object.entries(fields).filter(([, value]) =>
    typeof value === 'string' ? !isBlank(value) : value !== null
  );
  if (filledFields.length === 0) return [];
  return [createDraft(key, Object.fromEntries(filledFields), new Date(stepDraft.updatedAt))];
}

export const draftConversions = {
  draft: convertFrom('stepDraft', convertStepDraft),
  stepDraft: null,
} satisfies Conversions;
