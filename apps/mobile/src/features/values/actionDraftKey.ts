import { getValueLabelKey, type Action, type DraftKey } from '@linden/shared';

/** A new action's draft goes by its value's label, which is empty when the editor asks for it. */
export function getActionDraftKey(valueLabel: string, storedAction: Action | null): DraftKey {
  return storedAction
    ? { form: 'action', subject: storedAction.id }
    : { form: 'newAction', subject: getValueLabelKey(valueLabel) };
}
