import {
  createValue,
  findValueByLabel,
  getFieldError,
  setActionStatus,
  type Action,
  type RecordSave,
} from '@linden/shared';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { useRecordForm } from '@/components/ui';
import { useRecoverableText } from '@/hooks';
import type { RecordCache } from '@/store';

export interface ActionFormOptions {
  valueLabel: string;
  /** Null for a new action. */
  storedAction: Action | null;
  /** Set by a hard moment, whose screen does not list the saved action. */
  initialText?: string;
}

export function useActionForm({ valueLabel, storedAction, initialText }: ActionFormOptions) {
  const scrollRef = useRef<ScrollView>(null);
  const initialFields = storedAction ?? { text: initialText ?? '', dueDate: null };
  const [text, setText] = useRecoverableText(
    `action-${storedAction?.id ?? 'new'}`,
    initialFields.text
  );
  const [dueDate, setDueDate] = useState(initialFields.dueDate);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const textError = getFieldError('actionText', text);
  const { id, saveRecord, deleteRecord, discardDialog } = useRecordForm(
    'action',
    storedAction?.id,
    text !== initialFields.text || dueDate !== initialFields.dueDate
  );

  function buildChanges(cache: RecordCache, status: Action['status']): RecordSave[] {
    const timestamp = new Date().toISOString();
    const storedValue = findValueByLabel(cache.value, valueLabel);
    const value = storedValue ?? createValue(valueLabel, timestamp);
    const defaults = { id, status, doneAt: null, createdAt: timestamp, updatedAt: timestamp };
    const action = { ...(storedAction ?? defaults), valueId: value.id, text, dueDate };

    const changes: RecordSave[] = [];
    if (!storedValue) changes.push({ operation: 'save', type: 'value', record: value });
    changes.push({
      operation: 'save',
      type: 'action',
      record: setActionStatus(action, status, timestamp),
    });
    return changes;
  }

  function saveAction(status: Action['status']) {
    if (textError !== null) {
      setIsSubmitted(true);
      scrollRef.current?.scrollTo({ y: 0, animated: false });
      return;
    }
    const successMessage =
      initialText === undefined ? undefined : 'Saved in Journal, under Values & Actions.';
    saveRecord((cache) => buildChanges(cache, status), successMessage);
  }

  return {
    text,
    setText,
    textError: isSubmitted ? textError : null,
    dueDate,
    setDueDate,
    saveAction,
    deleteAction: deleteRecord,
    scrollRef,
    discardDialog,
  };
}
