import type { DraftKey } from '@linden/shared';

export function getItemDraftKey(itemId: string | undefined): DraftKey {
  return { form: 'avoidedItem', subject: itemId ?? '' };
}

/** subjectId is a stored step's id or, for a new step, its item's id. */
export function getApproachStepDraftKey(subjectId: string): DraftKey {
  return { form: 'approachStep', subject: subjectId };
}
