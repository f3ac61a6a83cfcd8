import { createRecordId, getFieldError } from '@linden/shared';
import { useRef, useState } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { useUnsavedChangesGuard } from '@/components/ui';
import {
  DELETE_FAILED_MESSAGE,
  SAVE_FAILED_MESSAGE,
  useAsyncAction,
  useCommit,
  useRecords,
} from '@/hooks';

/** importantDateId is undefined for a new date. */
export function useImportantDateForm(importantDateId: string | undefined) {
  const commit = useCommit();
  const pendingRef = useRef(false);
  const scrollRef = useRef<ScrollView>(null);
  const [id] = useState(() => importantDateId ?? createRecordId());
  const storedRecord = useRecords('importantDate').find((record) => record.id === id);
  const storedLabel = storedRecord?.label ?? '';
  const storedDate = storedRecord?.date ?? null;
  const [label, setLabel] = useState(storedLabel);
  const [date, setDate] = useState(storedDate);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [labelFieldY, setLabelFieldY] = useState(0);
  const labelError = getFieldError('dateLabel', label);
  const { discardDialog, closeScreen } = useUnsavedChangesGuard(
    label !== storedLabel || date !== storedDate
  );

  const saveDate = useAsyncAction(
    async () => {
      if (labelError !== null || date === null) {
        setIsSubmitted(true);
        Keyboard.dismiss();
        scrollRef.current?.scrollTo({ y: date === null ? 0 : labelFieldY, animated: false });
        return;
      }
      const updatedAt = new Date().toISOString();
      const defaults = { id, dismissedOccurrence: null, createdAt: updatedAt };
      const record = { ...(storedRecord ?? defaults), label, date, updatedAt };
      await commit([{ operation: 'save', type: 'importantDate', record }]);
      closeScreen();
    },
    SAVE_FAILED_MESSAGE,
    pendingRef
  );

  const deleteDate = useAsyncAction(
    async () => {
      await commit([{ operation: 'delete', type: 'importantDate', id }]);
      closeScreen();
    },
    DELETE_FAILED_MESSAGE,
    pendingRef
  );

  return {
    label,
    setLabel,
    labelError: isSubmitted ? labelError : null,
    setLabelFieldY,
    date,
    setDate,
    dateError: isSubmitted && date === null ? 'Please choose the day.' : null,
    saveDate,
    deleteDate,
    scrollRef,
    discardDialog,
  };
}
