import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import { layoutMetrics, gaps, useAppTheme } from '@/theme';

import { BaseTextInput } from './BaseTextInput';
import { GlyphButton } from './GlyphButton';

interface SearchInputProps {
  accessibilityLabel: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
}

const ClearButton = memo(function ClearButton({
  onChangeText,
}: Pick<SearchInputProps, 'onChangeText'>) {
  return (
    <View style={styles.clearButton}>
      <GlyphButton
        icon="close"
        accessibilityLabel="Clear search"
        onPress={() => onChangeText('')}
      />
    </View>
  );
});

export function SearchInput({ placeholder = 'Search', ...inputProps }: SearchInputProps) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <BaseTextInput
        {...inputProps}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { backgroundColor: colors.card }]}
      />
      <View style={styles.icon}>
        <Glyph name="magnify" color={colors.textMuted} />
      </View>
      {inputProps.value !== '' && <ClearButton onChangeText={inputProps.onChangeText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingHorizontal: layoutMetrics.touchTarget },
  icon: { position: 'absolute', left: gaps[16], pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
