import { StyleSheet, View } from 'react-native';

import { Glyph, type GlyphName } from '@/components/icons/Glyph';
import { radii, useAppTheme, type TintName } from '@/theme';

/** Decorative, so it gives up its width when the text is large. */
export function GlyphTile({
  icon,
  tintName = 'teal',
}: {
  icon: GlyphName;
  tintName?: TintName | undefined;
}) {
  const { tints, isLargeText } = useAppTheme();
  if (isLargeText) return null;

  return (
    <View style={[styles.tile, { backgroundColor: tints[tintName].muted }]}>
      <Glyph name={icon} color={tints[tintName].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
