import { countRecords, formatCount, type RecordCounts, type RecordLists } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { Glyph, type GlyphName } from '@/components/icons/Glyph';
import { AppText, Row, Surface } from '@/components/ui';
import { useAppTheme } from '@/theme';

const COUNTED_ITEMS: [
  key: keyof RecordCounts,
  icon: GlyphName,
  singular: string,
  plural: string,
][] = [
  ['journalEntry', 'notebook-outline', 'journal entry', 'journal entries'],
  ['thoughtNote', 'leaf', 'saved thought', 'saved thoughts'],
  ['checkIn', 'weather-partly-cloudy', 'check-in', 'check-ins'],
  ['completedStep', 'book-open-page-variant-outline', 'finished step', 'finished steps'],
  ['exerciseSession', 'weather-windy', 'practice', 'practices'],
  ['value', 'compass-outline', 'value', 'values'],
  ['action', 'check-circle-outline', 'action', 'actions'],
  ['crisisContact', 'phone-outline', 'contact', 'contacts'],
  ['safetyPlanItem', 'shield-check-outline', 'safety plan note', 'safety plan notes'],
  ['importantDate', 'calendar-heart', 'date that matters', 'dates that matter'],
];

function ContentRow({ icon, label }: { icon: GlyphName; label: string }) {
  const { colors } = useAppTheme();
  return (
    <Row>
      <Glyph name={icon} color={colors.primaryText} />
      <AppText style={styles.label}>{label}</AppText>
    </Row>
  );
}

export function BackupContents({ records }: { records: RecordLists }) {
  const counts = countRecords(records);
  return (
    <Surface>
      {COUNTED_ITEMS.filter(([key]) => counts[key] > 0).map(([key, icon, singular, plural]) => (
        <ContentRow
          key={key}
          icon={icon}
          label={`${formatCount(counts[key])} ${counts[key] === 1 ? singular : plural}`}
        />
      ))}
      <ContentRow icon="cog-outline" label="Your settings" />
    </Surface>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
