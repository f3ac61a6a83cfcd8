import {
  createValue,
  fieldSchemas,
  findValueByLabel,
  recordSchemas,
  setActionStatus,
  type Action,
  type RecordSave,
  type ValidValues,
  type Value,
} from '@linden/shared';

import { useForm } from '@/components/forms';

import { getActionDraftKey } from './actionDraftKey';

const SCHEMAS = { text: fieldSchemas.actionText, dueDate: recordSchemas.action.shape.dueDate };

export interface ActionFormOptions {
  valueLabel: string;
  /** Null for a new action. */
  storedAction: Action | null;
  /** Set by a hard moment, whose screen does not list the saved action. */
  initialText?: string;
}

export function useActionForm({ valueLabel, storedAction, initialText }: ActionFormOptions) {
  const form = useForm({
    draftKey: getActionDraftKey(valueLabel, storedAction),
    schemas: SCHEMAS,
    initialValues: {
      text: storedAction?.text ?? initialText ?? '',
      dueDate: storedAction?.dueDate ?? null,
    },
  });
  const id = storedAction?.id ?? form.newRecordId;

  function buildChanges(
    fields: ValidValues<typeof SCHEMAS>,
    storedValues: Value[],
    status: Action['status']
  ): RecordSave[] {
    const timestamp = new Date().toISOString();
    const storedValue = findValueByLabel(storedValues, valueLabel);
    const value = storedValue ?? createValue(valueLabel, timestamp);
    const defaults = { id, status, doneAt: null, createdAt: timestamp, updatedAt: timestamp };
    const action = { ...(storedAction ?? defaults), ...fields, valueId: value.id };

    const changes: RecordSave[] = [];
    if (!storedValue) changes.push({ operation: 'save', type: 'value', record: value });
    changes.push({
      operation: 'save',
      type: 'action',
      record: setActionStatus(action, status, timestamp),
    });
    return changes;
  }

  const saveAction = (status: Action['status']) =>
    void form.save((fields, cache) => buildChanges(fields, cache.value, status), {
      message: initialText === undefined ? undefined : 'Saved in Journal, under Values & Actions.',
    });

  const deleteAction = () => void form.remove(() => [{ operation: 'delete', type: 'action', id }]);

  return { ...form, saveAction, deleteAction };
}
