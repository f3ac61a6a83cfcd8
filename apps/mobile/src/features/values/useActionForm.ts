import {
  createValue,
  fieldSchemas,
  findValueByLabel,
  getRecordSchema,
  requireChoice,
  setActionStatus,
  type Action,
  type RecordSave,
  type ValidValues,
  type Value,
} from '@linden/shared';

import { useForm } from '@/components/forms';
import { useAsyncAction, useRecords } from '@/hooks';
import { useServices } from '@/store';
import type { StackRoutes } from '@/types/routes';

import { getActionDraftKey } from './actionDraftKey';
import { findPlannedAction } from './actionQueries';

export const ACTION_SAVED_MESSAGE = 'Saved in Journal, under Values & Actions.';
const ALREADY_PLANNED_MESSAGE = 'This is already in Journal, under Values & Actions.';

const SCHEMAS = {
  text: fieldSchemas.actionText,
  dueDate: getRecordSchema('action').shape.dueDate,
  valueLabel: requireChoice(fieldSchemas.valueLabel, 'Please tap a word to keep it under.'),
};

export interface ActionFormOptions extends Omit<StackRoutes['ActionEditor'], 'actionId'> {
  /** Null for a new action. */
  storedAction: Action | null;
}

function buildActionSave(
  base: Action | Pick<Action, 'id' | 'stepId'>,
  { valueLabel, ...fields }: ValidValues<typeof SCHEMAS>,
  status: Action['status'],
  storedValues: Value[]
): RecordSave[] {
  const timestamp = new Date().toISOString();
  const storedValue = findValueByLabel(storedValues, valueLabel);
  const value = storedValue ?? createValue(valueLabel, timestamp);
  const defaults = { status, doneAt: null, createdAt: timestamp, updatedAt: timestamp };
  const action = { ...defaults, ...base, ...fields, valueId: value.id };
  const record = setActionStatus(action, status, timestamp);
  const actionSave: RecordSave = { operation: 'save', type: 'action', record };
  return storedValue
    ? [actionSave]
    : [{ operation: 'save', type: 'value', record: value }, actionSave];
}

export function useActionForm(options: ActionFormOptions) {
  const { valueLabel = '', storedAction, initialText, stepId = null } = options;
  const { repository } = useServices();
  const values = useRecords('value');
  const isOffered = initialText !== undefined;
  // Only a value that she has chosen is ever filled in for her.
  const initialValue = storedAction
    ? values.find(({ id }) => id === storedAction.valueId)
    : findValueByLabel(values, valueLabel);

  const form = useForm({
    draftKey:
      isOffered && !storedAction
        ? { form: 'offeredAction', subject: initialText }
        : getActionDraftKey(valueLabel, storedAction),
    schemas: SCHEMAS,
    initialValues: {
      text: storedAction?.text ?? initialText ?? '',
      dueDate: storedAction?.dueDate ?? null,
      valueLabel: initialValue?.label ?? null,
    },
  });
  const id = storedAction?.id ?? form.newRecordId;

  /** The form never showed plannedAction, so only the fields that were changed apply to it. */
  function updatePlannedAction(plannedAction: Action) {
    const plannedLabel = values.find((value) => value.id === plannedAction.valueId)?.label;
    return form.save(
      ({ text, dueDate, valueLabel: label }, cache) => {
        const fields = {
          text,
          dueDate: dueDate ?? plannedAction.dueDate,
          valueLabel: label === initialValue?.label ? (plannedLabel ?? label) : label,
        };
        return buildActionSave(plannedAction, fields, 'planned', cache.value);
      },
      { message: ALREADY_PLANNED_MESSAGE }
    );
  }

  const saveAction = useAsyncAction(async (status: Action['status']) => {
    const text = form.validate()?.text;
    if (text === undefined) return;
    const plannedAction = isOffered && !storedAction && (await findPlannedAction(repository, text));
    if (plannedAction) {
      await updatePlannedAction(plannedAction);
      return;
    }
    await form.save(
      (fields, cache) =>
        buildActionSave(storedAction ?? { id, stepId }, fields, status, cache.value),
      { message: isOffered ? ACTION_SAVED_MESSAGE : undefined }
    );
  });

  const deleteAction = () => void form.remove(() => [{ operation: 'delete', type: 'action', id }]);

  return { ...form, saveAction, deleteAction, asksForValue: isOffered || !initialValue };
}
