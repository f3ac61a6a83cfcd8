import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import { AppText, TouchableSurface } from '@/components/ui';
import { gaps, useAppTheme } from '@/theme';

interface LinkCardProps {
  thumbnail?: ReactNode;
  /** Shown above the title. */
  caption: string;
  title: string;
  onPress: () => void;
}

export function LinkCard({ thumbnail, caption, title, onPress }: LinkCardProps) {
  const { colors } = useAppTheme();
  return (
    <TouchableSurface
      accessibilityLabel={`${caption}: ${title}`}
      onPress={onPress}
      style={styles.card}
    >
      {thumbnail}
      <View style={styles.text}>
        <AppText variant="footnote" color="textMuted">
          {caption}
        </AppText>
        <AppText variant="subheading">{title}</AppText>
      </View>
      <Glyph name="chevron-right" color={colors.outline} />
    </TouchableSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps[4],
    padding: gaps[8],
  },
  text: { flex: 1, paddingLeft: gaps[8] },
});
