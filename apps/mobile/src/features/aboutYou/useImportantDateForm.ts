import { getFieldError } from '@linden/shared';
import { useRef, useState } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { useRecordForm } from '@/components/ui';
import { useRecords } from '@/hooks';

/** importantDateId is undefined for a new date. */
export function useImportantDateForm(importantDateId: string | undefined) {
  const scrollRef = useRef<ScrollView>(null);
  const storedRecord = useRecords('importantDate').find((record) => record.id === importantDateId);
  const storedLabel = storedRecord?.label ?? '';
  const storedDate = storedRecord?.date ?? null;
  const [label, setLabel] = useState(storedLabel);
  const [date, setDate] = useState(storedDate);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [labelFieldY, setLabelFieldY] = useState(0);
  const labelError = getFieldError('dateLabel', label);
  const { id, saveRecord, deleteRecord, discardDialog } = useRecordForm(
    'importantDate',
    importantDateId,
    label !== storedLabel || date !== storedDate
  );

  function saveDate() {
    if (labelError !== null || date === null) {
      setIsSubmitted(true);
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({ y: date === null ? 0 : labelFieldY, animated: false });
      return;
    }
    const updatedAt = new Date().toISOString();
    const defaults = { id, dismissedOccurrence: null, createdAt: updatedAt };
    const record = { ...(storedRecord ?? defaults), label, date, updatedAt };
    saveRecord(() => [{ operation: 'save', type: 'importantDate', record }]);
  }

  return {
    label,
    setLabel,
    labelError: isSubmitted ? labelError : null,
    setLabelFieldY,
    date,
    setDate,
    dateError: isSubmitted && date === null ? 'Please choose the day.' : null,
    saveDate,
    deleteDate: deleteRecord,
    scrollRef,
    discardDialog,
  };
}
