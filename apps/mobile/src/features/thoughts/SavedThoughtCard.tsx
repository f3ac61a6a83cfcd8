import { formatDateWithWeekday, mentionsSelfHarm, type ThoughtNote } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { LeafMark } from '@/components/icons/LeafMark';
import { AppButton, AppText, Row, Surface } from '@/components/ui';
import { useOpenHelpNow, usePreferences } from '@/hooks';

export function SavedThoughtCard({ note, onDelete }: { note: ThoughtNote; onDelete: () => void }) {
  const navigation = useNavigation();
  const openHelpNow = useOpenHelpNow();
  // Checked again, because an earlier release's phrase check may have missed it.
  const needsHelp = useMemo(() => mentionsSelfHarm(note.text), [note.text]);
  const label =
    usePreferences().preferences.thoughtDisplayMode === 'stream'
      ? 'Put it on the stream'
      : 'See it again';
  const action = needsHelp
    ? { label: 'Open Help now', isRepeatable: true, onPress: openHelpNow }
    : {
        label,
        accessibilityLabel: `${label}: ${note.text}`,
        onPress: () => navigation.navigate('Leaf', { thoughtNoteId: note.id }),
      };

  return (
    <Surface>
      <Row gap={8}>
        {!needsHelp && <LeafMark size={24} />}
        <AppText variant="footnoteStrong" color="textMuted" style={styles.date}>
          {formatDateWithWeekday(note.localDate)}
        </AppText>
      </Row>
      <AppText variant="prose">{needsHelp ? note.text : note.reframed}</AppText>
      <Row wraps gap={8}>
        <AppButton variant="secondary" style={styles.button} {...action} />
        <AppButton
          label="Delete"
          accessibilityLabel={`Delete thought: ${note.text}`}
          variant="plain"
          style={styles.button}
          onPress={onDelete}
        />
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({ date: { flex: 1 }, button: { flexGrow: 1 } });
