import { getValueLabelKey, type Action, type DraftKey } from '@linden/shared';

/** A new action's draft goes by its value's label, because that value may not be stored yet. */
export function getActionDraftKey(valueLabel: string, storedAction: Action | null): DraftKey {
  return storedAction
    ? { form: 'action', subject: storedAction.id }
    : { form: 'newAction', subject: getValueLabelKey(valueLabel) };
}
