import type { CountryNote } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { AppText, Column, RowGroup, Surface } from '@/components/ui';
import { PhoneRow } from '@/features/help';
import { useTemplateRenderer } from '@/hooks';
import { gaps, radii } from '@/theme';

import { TimeLimitLine } from '../timeLimits/TimeLimitLine';

export function CountryNoteCard({ note }: { note: CountryNote }) {
  const renderText = useTemplateRenderer();
  const { title, organization, text, timeLimit, contact } = note;
  return (
    <RowGroup>
      <Column gap={8} style={styles.section}>
        <AppText variant="subheading" role="heading">
          {title}
        </AppText>
        <Surface tintName="amber" style={styles.timeLimit}>
          <TimeLimitLine variant="bodyStrong" text={timeLimit.text} />
        </Surface>
        <AppText>{renderText(text)}</AppText>
      </Column>
      {contact ? (
        <PhoneRow name={organization} phone={contact.phone} />
      ) : (
        <Column gap={4} style={styles.section}>
          <AppText variant="footnote" color="textMuted">
            Who to ask
          </AppText>
          <AppText variant="bodyStrong">{organization}</AppText>
        </Column>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  section: { padding: gaps[16] },
  timeLimit: { padding: gaps[12], borderRadius: radii.control },
});
