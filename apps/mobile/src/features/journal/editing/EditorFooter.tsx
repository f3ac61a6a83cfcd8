import { formatCount, MAX_LENGTH } from '@linden/shared';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppButton, AppText, Row } from '@/components/ui';
import { useAnnouncement } from '@/hooks';

import type { EntryForm } from './useEntryForm';

const COUNTER_MIN_LENGTH = MAX_LENGTH.journalText * 0.9;
const AUTOSAVE_FAILED_MESSAGE = 'Your words could not be saved yet.';

function formatCounter({ length }: string): string | null {
  if (length < COUNTER_MIN_LENGTH) return null;
  return `${formatCount(length)} of ${formatCount(MAX_LENGTH.journalText)} characters`;
}

/** A failing autosave, or the length limit. Near the limit, it renders at each keystroke. */
function EditorWarning({ form }: { form: EntryForm }) {
  const hasAutosaveFailed = useStore(form.store, (state) => state.hasAutosaveFailed);
  const counterText = useStore(form.store, (state) => formatCounter(state.values.text));
  const warning = hasAutosaveFailed ? AUTOSAVE_FAILED_MESSAGE : counterText;
  useAnnouncement(hasAutosaveFailed ? AUTOSAVE_FAILED_MESSAGE : null);
  if (warning === null) return null;

  return (
    <AppText
      variant="footnoteStrong"
      color={hasAutosaveFailed ? 'errorText' : 'textMuted'}
      maxScale={1.2}
      style={styles.warning}
    >
      {warning}
    </AppText>
  );
}

/** Save, beside a warning that must stay in view. */
export function EditorFooter({ form, onSave }: { form: EntryForm; onSave: () => void }) {
  return (
    <Row>
      <EditorWarning form={form} />
      <AppButton label="Save" style={styles.button} onPress={onSave} />
    </Row>
  );
}

const styles = StyleSheet.create({ warning: { flex: 9 }, button: { flexGrow: 1 } });
