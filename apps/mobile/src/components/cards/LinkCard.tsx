import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph, type GlyphName } from '@/components/icons/Glyph';
import { AppText, TouchableSurface } from '@/components/ui';
import { GlyphTile } from '@/components/ui/GlyphTile';
import { gaps, useAppTheme } from '@/theme';

interface LinkCardProps {
  icon?: GlyphName;
  /** Shown instead of an icon tile. */
  thumbnail?: ReactNode;
  /** Shown above the title. */
  caption: string;
  title: string;
  onPress: () => void;
}

export function LinkCard({ icon, thumbnail, caption, title, onPress }: LinkCardProps) {
  const { colors, isLargeText } = useAppTheme();
  return (
    <TouchableSurface
      accessibilityLabel={`${caption}: ${title}`}
      onPress={onPress}
      style={[styles.card, icon && !isLargeText && styles.withIcon]}
    >
      {icon ? <GlyphTile icon={icon} tintName="amber" /> : thumbnail}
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
  withIcon: { paddingLeft: gaps[16] },
  text: { flex: 1, paddingLeft: gaps[8] },
});
