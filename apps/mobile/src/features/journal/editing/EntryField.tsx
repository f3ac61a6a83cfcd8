import {
  extendRefusedText,
  formatCount,
  getFieldError,
  MAX_LENGTH,
  normalizeText,
} from '@linden/shared';
import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';

import { AppText, BaseTextInput, Column, FieldError } from '@/components/ui';
import { layoutMetrics } from '@/theme';

import { OverflowDialog } from './OverflowDialog';
import type { EntryForm } from './useEntryForm';

const COUNTER_MIN_LENGTH = MAX_LENGTH.journalText * 0.9;
const AUTOSAVE_FAILED_MESSAGE = 'These words could not be saved yet. Please try Save.';

interface EntryInputProps {
  form: EntryForm;
  onFocusChange: (isFocused: boolean) => void;
}

function EntryInput({ form, onFocusChange }: EntryInputProps) {
  const text = useStore(form.store, (state) => state.values.text);
  const [refusedText, setRefusedText] = useState<string | null>(null);

  function changeText(input: string) {
    const nextText = normalizeText(input);
    if (nextText.length <= MAX_LENGTH.journalText) form.setValues({ text: nextText });
    else setRefusedText((previous) => extendRefusedText(text, previous ?? text, nextText));
  }

  return (
    <>
      <BaseTextInput
        accessibilityLabel="Your words"
        placeholder="Write here. A few words are enough."
        multiline
        value={text}
        onChangeText={changeText}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
      <OverflowDialog
        refusedText={refusedText}
        onContinue={form.continueInNewEntry}
        onClose={() => setRefusedText(null)}
      />
    </>
  );
}

function LengthCounter({ form }: { form: EntryForm }) {
  const length = useStore(form.store, ({ values }) =>
    values.text.length >= COUNTER_MIN_LENGTH ? values.text.length : null
  );
  if (length === null) return null;
  return (
    <AppText variant="footnote" color="textMuted" maxScale={1.3} style={styles.counter}>
      {`${formatCount(length)} of ${formatCount(MAX_LENGTH.journalText)} characters`}
    </AppText>
  );
}

interface EntryFieldProps extends EntryInputProps {
  minHeight: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Must be a direct child of the page, so that onLayout reports its offset in the scroll view. */
export function EntryField({ form, minHeight, onLayout, onFocusChange }: EntryFieldProps) {
  const error = useStore(form.store, ({ values, showsErrors, hasAutosaveFailed }) => {
    const validationError = showsErrors ? getFieldError('journalText', values.text) : null;
    return validationError ?? (hasAutosaveFailed ? AUTOSAVE_FAILED_MESSAGE : null);
  });
  return (
    <Column gap={4} onLayout={onLayout} style={[styles.field, { minHeight }]}>
      {/* The input is positioned absolutely, or it would grow with its text instead of scrolling. */}
      <View style={[styles.field, styles.input]}>
        <EntryInput form={form} onFocusChange={onFocusChange} />
      </View>
      <LengthCounter form={form} />
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1 },
  input: { minHeight: layoutMetrics.controlHeight },
  counter: { textAlign: 'right' },
});
