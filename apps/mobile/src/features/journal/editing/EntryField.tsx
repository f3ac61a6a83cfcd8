import { getFieldError, MAX_LENGTH, normalizeText } from '@linden/shared';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { BaseTextInput, Column, FieldError } from '@/components/ui';

import { OverflowOffer } from './OverflowOffer';
import type { EntryForm } from './useEntryForm';
import { useRefusedInput } from './useRefusedInput';

export function EntryField({ form }: { form: EntryForm }) {
  const text = useStore(form.store, (state) => state.values.text);
  const showsErrors = useStore(form.store, (state) => state.showsErrors);
  const { refusal, refuseInput, clearRefusal } = useRefusedInput();

  function changeText(input: string) {
    const nextText = normalizeText(input);
    if (nextText.length > MAX_LENGTH.journalText) {
      refuseInput(text, nextText);
      return;
    }
    // An open dialog stays, since dismissing the keyboard can commit an autocorrection.
    if (refusal?.isMidWord) clearRefusal();
    form.setValues({ text: nextText });
  }

  return (
    <Column gap={4} style={styles.field}>
      <BaseTextInput
        accessibilityLabel="Your words"
        placeholder="Write here. A few words are enough."
        multiline
        value={text}
        onChangeText={changeText}
        style={styles.input}
      />
      <FieldError message={showsErrors ? getFieldError('journalText', text) : null} />
      <OverflowOffer
        acceptedText={text}
        refusal={refusal}
        onContinue={form.continueInNewEntry}
        onClose={clearRefusal}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1 },
  input: {
    flexGrow: 1,
    minHeight: 240,
    paddingHorizontal: 0,
    borderWidth: 0,
    borderRadius: 0,
    backgroundColor: 'transparent',
  },
});
