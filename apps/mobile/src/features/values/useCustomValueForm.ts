import { findValueByLabel, getFieldError, isBlank } from '@linden/shared';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useAsyncAction, useRecords } from '@/hooks';

import { useValueWriter } from './useValueWriter';

export type CustomValueForm = ReturnType<typeof useCustomValueForm>;

export function useCustomValueForm(initialText = '') {
  const values = useRecords('value');
  const { addValue } = useValueWriter();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const hasUnsavedText = !isBlank(text);

  function changeText(newText: string) {
    setText(newText);
    setError(null);
  }

  function validateText(): string | null {
    const duplicate = findValueByLabel(values, text);
    if (duplicate) return `You have already chosen ${duplicate.label}.`;
    return getFieldError('valueLabel', text);
  }

  const submitText = useAsyncAction(async () => {
    const validationError = validateText();
    setError(validationError);
    if (validationError !== null) return;

    await addValue(text);
    setText('');
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(`Added ${text}.`);
  });

  /** Adds text that was typed but not submitted, before the screen closes. */
  async function savePendingText() {
    if (hasUnsavedText) await addValue(text);
  }

  return { text, error, hasUnsavedText, changeText, submitText, savePendingText };
}
