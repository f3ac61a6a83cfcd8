import { View } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import { createStyleHook, gaps, layoutMetrics, radii, useAppTheme } from '@/theme';

/**
 * An arrow at the bottom of the preceding scroll view. It takes no height, and stays in the gutter,
 * where it covers no content.
 */
export function ScrollHint() {
  const styles = useStyles();
  const { tints } = useAppTheme();
  return (
    <View style={styles.anchor}>
      <View testID="scroll-hint" style={styles.tab}>
        <Glyph name="arrow-down" color={tints.teal.foreground} size={layoutMetrics.gutter} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ tints }) => ({
  anchor: { pointerEvents: 'none' },
  tab: {
    position: 'absolute',
    right: 0,
    bottom: gaps[8],
    paddingVertical: gaps[12],
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
    backgroundColor: tints.teal.muted,
  },
}));
