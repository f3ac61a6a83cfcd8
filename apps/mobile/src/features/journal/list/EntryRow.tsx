import { formatEntryDate, getEntryTitle } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText, TouchableSurface } from '@/components/ui';
import type { JournalEntrySummary } from '@/services/repository/Repository';
import { createStyleHook, gaps } from '@/theme';

interface EntryRowProps {
  entry: JournalEntrySummary;
  /** Shows the prompt whole, because the match may be in it. */
  isSearchResult?: boolean;
  onOpen?: (entryId: string) => void;
}

export const EntryRow = memo(function EntryRow({ entry, isSearchResult, onOpen }: EntryRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const dateText = formatEntryDate(entry);
  const title = getEntryTitle(entry);
  const parts = entry.excerpt ?? [{ text: entry.firstLine, isMatch: false }];
  const previewText = parts.map(({ text }) => text).join('');

  function openEntry() {
    onOpen?.(entry.id);
    navigation.navigate('JournalEditor', { entryId: entry.id });
  }

  return (
    <TouchableSurface
      accessibilityLabel={`${previewText}, ${title}, ${dateText}`}
      onPress={openEntry}
      style={styles.row}
    >
      <AppText variant="prose" numberOfLines={entry.excerpt ? undefined : 3}>
        {parts.map(({ text, isMatch }, index) =>
          isMatch ? (
            <AppText key={index} variant="subheading" style={styles.match}>
              {text}
            </AppText>
          ) : (
            text
          )
        )}
      </AppText>
      <View>
        <AppText
          variant="footnote"
          color="textMuted"
          numberOfLines={isSearchResult ? undefined : 2}
        >
          {title}
        </AppText>
        <AppText variant="footnote" color="primaryText">
          {dateText}
        </AppText>
      </View>
    </TouchableSurface>
  );
});

const useStyles = createStyleHook(({ tints }) => ({
  row: { gap: gaps[8] },
  match: { backgroundColor: tints.amber.muted },
}));
