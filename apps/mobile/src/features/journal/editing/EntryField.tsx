import { formatCount, MAX_LENGTH } from '@linden/shared';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';

import { AppText, BaseTextInput, Column, FieldError } from '@/components/ui';
import { layoutMetrics } from '@/theme';

import type { EditorStore } from './editorStore';
import { OverflowDialog } from './OverflowDialog';

const COUNTER_MIN_LENGTH = MAX_LENGTH.journalText * 0.9;

interface EntryInputProps {
  store: EditorStore;
  onFocusChange: (isFocused: boolean) => void;
}

function EntryInput({ store, onFocusChange }: EntryInputProps) {
  const text = useStore(store, (state) => state.draft.text);
  const isSuspended = useStore(store, (state) => state.isSuspended);
  return (
    <BaseTextInput
      accessibilityLabel="Your words"
      placeholder="Write here. A few words are enough."
      multiline
      readOnly={isSuspended}
      value={text}
      onChangeText={store.getState().setText}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      style={[StyleSheet.absoluteFill, styles.input]}
    />
  );
}

function LengthCounter({ store }: { store: EditorStore }) {
  const length = useStore(store, ({ draft }) =>
    draft.text.length >= COUNTER_MIN_LENGTH ? draft.text.length : null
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
export function EntryField({ store, minHeight, onLayout, onFocusChange }: EntryFieldProps) {
  const validationError = useStore(store, (state) => state.validationError);
  return (
    <Column gap={4} onLayout={onLayout} style={[styles.field, { minHeight }]}>
      {/* The input is positioned absolutely, or it would grow with its text instead of scrolling. */}
      <View style={[styles.field, styles.input]}>
        <EntryInput store={store} onFocusChange={onFocusChange} />
      </View>
      <LengthCounter store={store} />
      <FieldError message={validationError} />
      <OverflowDialog store={store} />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1 },
  input: { minHeight: layoutMetrics.controlHeight },
  counter: { textAlign: 'right' },
});
