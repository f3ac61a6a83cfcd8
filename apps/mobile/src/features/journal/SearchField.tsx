import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import { BaseTextInput, GlyphButton } from '@/components/ui';
import { layoutMetrics, gaps, useAppTheme } from '@/theme';

const SEARCH_DELAY_MS = 200;

/** Owns the typed text, so that a keystroke does not render the list. onSearch must be stable. */
export function SearchField({ onSearch }: { onSearch: (searchText: string) => void }) {
  const { colors } = useAppTheme();
  const [text, setText] = useState('');

  useEffect(() => {
    const timeout = setTimeout(() => onSearch(text.trim()), text === '' ? 0 : SEARCH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [text, onSearch]);

  return (
    <View style={styles.container}>
      <BaseTextInput
        accessibilityLabel="Search your journal"
        placeholder="Search"
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { backgroundColor: colors.card }]}
      />
      <View style={styles.icon}>
        <Glyph name="magnify" color={colors.textMuted} />
      </View>
      {text !== '' && (
        <View style={styles.clearButton}>
          <GlyphButton icon="close" accessibilityLabel="Clear search" onPress={() => setText('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingHorizontal: layoutMetrics.touchTarget },
  icon: { position: 'absolute', left: gaps[16], pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
