import type { CountryNote } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { AppText, Column, Surface } from '@/components/ui';
import { useTemplateRenderer } from '@/hooks';
import { gaps, radii } from '@/theme';

import { TimeLimitLine } from '../timeLimits/TimeLimitLine';

export function CountryNoteCard({ note }: { note: CountryNote }) {
  const renderText = useTemplateRenderer();
  return (
    <Surface>
      <Column gap={4}>
        <AppText variant="subheading" role="heading">
          {note.title}
        </AppText>
        <AppText color="textMuted">{`Ask: ${note.organization}`}</AppText>
      </Column>
      <Surface tintName="amber" style={styles.timeLimit}>
        <TimeLimitLine variant="bodyStrong" text={note.timeLimit.text} />
      </Surface>
      <AppText>{renderText(note.text)}</AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  timeLimit: { padding: gaps[12], borderRadius: radii.control },
});
