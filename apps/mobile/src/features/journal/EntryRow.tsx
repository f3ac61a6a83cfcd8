import { formatDateWithWeekday, getEntryTitle } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, TouchableSurface } from '@/components/ui';
import type { JournalEntrySummary } from '@/services/repository/Repository';
import { gaps } from '@/theme';

export const EntryRow = memo(function EntryRow(entry: JournalEntrySummary) {
  const navigation = useNavigation();
  const dateText = formatDateWithWeekday(entry.localDate);
  const title = getEntryTitle(entry);
  const parts = entry.excerpt ?? [{ text: entry.firstLine, isMatch: false }];
  return (
    <TouchableSurface
      accessibilityLabel={`${dateText}, ${title}, ${parts.map(({ text }) => text).join('')}`}
      onPress={() => navigation.navigate('JournalEditor', { entryId: entry.id })}
      style={styles.row}
    >
      <AppText variant="footnoteStrong" color="primaryText">
        {dateText}
      </AppText>
      <AppText variant="subheading" numberOfLines={2}>
        {title}
      </AppText>
      <AppText color="textMuted" numberOfLines={2}>
        {parts.map(({ text, isMatch }, index) =>
          isMatch ? (
            <AppText key={index} variant="bodyStrong">
              {text}
            </AppText>
          ) : (
            text
          )
        )}
      </AppText>
    </TouchableSurface>
  );
});

const styles = StyleSheet.create({ row: { gap: gaps[4] } });
