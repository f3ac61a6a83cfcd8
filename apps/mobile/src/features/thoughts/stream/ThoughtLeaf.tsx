import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { LEAF_BLADE_PATH, LEAF_STEM_PATH, LEAF_VEINS_PATH } from '@/components/icons/leafPaths';
import { Fill, Gradient, Group, Stroke } from '@/components/illustrations/parts';
import { transformPath } from '@/components/illustrations/parts/transformPath';
import { AppText } from '@/components/ui';
import { createStyleHook, ThemeScope, useAppTheme } from '@/theme';

const LEAF_WIDTH = 276;
const MIN_LEAF_HEIGHT = 356;
/** Large text gets a flatter leaf, which fits a small screen whole. */
const FLAT_LEAF_SCALE = { x: 1.12, y: 0.72 };
/** Moves the base of the logo's blade to the origin. */
const BASE_TO_ORIGIN = { x: -37, y: -65.7 };
/** Turns the logo so that its stem is at the top and its tip at the bottom. */
const LEAF_PLACEMENT = { x: 134, y: 84, scale: 3.4, angle: 138 };
/** Only the widest band of the blade stretches, so the lobes and the tip keep their shape. */
const STRETCH_BAND = { top: 96, height: 72 };

function getLeafScale(isLargeText: boolean) {
  return isLargeText ? FLAT_LEAF_SCALE : { x: 1, y: 1 };
}

/** Positions a logo path and lengthens it by extraHeight. */
function stretchLeafPath(path: string, extraHeight: number): string {
  const positionedPath = transformPath(transformPath(path, BASE_TO_ORIGIN), LEAF_PLACEMENT);
  return positionedPath.replace(/(-?[\d.]+) (-?[\d.]+)/g, (_point, x: string, y: string) => {
    const bandFraction = (Number(y) - STRETCH_BAND.top) / STRETCH_BAND.height;
    return `${x} ${Number(y) + extraHeight * Math.min(Math.max(bandFraction, 0), 1)}`;
  });
}

/** The linden leaf, lengthened as far as its text needs. */
export function ThoughtLeaf({ text }: { text: string }) {
  const styles = useStyles();
  const scale = getLeafScale(useAppTheme().isLargeText);
  const [height, setHeight] = useState(MIN_LEAF_HEIGHT * scale.y);
  const extraHeight = height / scale.y - MIN_LEAF_HEIGHT;
  const bladePath = stretchLeafPath(LEAF_BLADE_PATH, extraHeight);
  const stemPath = stretchLeafPath(LEAF_STEM_PATH, extraHeight);
  const veinsPath = stretchLeafPath(LEAF_VEINS_PATH, extraHeight);

  return (
    <View style={styles.leaf} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <Svg
        aria-hidden
        width={LEAF_WIDTH * scale.x}
        height={height}
        viewBox={`0 0 ${LEAF_WIDTH} ${height / scale.y}`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Stroke color="light" width={32} opacity={0.1} d={bladePath} />
        <Stroke color="light" width={16} opacity={0.16} d={bladePath} />
        <Group x={2} y={7}>
          <Fill color="deep" opacity={0.22} d={bladePath} />
        </Group>
        <Stroke color="gold" width={7} d={stemPath} />
        <Fill color="gold" d={bladePath} />
        <Gradient color="light" opacity={0.55} d={bladePath} />
        <Stroke color="light" width={2.5} opacity={0.35} d={veinsPath} />
      </Svg>
      {/* The leaf is gold in both themes, so its text is always dark. */}
      <ThemeScope paletteName="light">
        <AppText variant="subheading" isCentered maxScale={1.3}>
          {text}
        </AppText>
      </ThemeScope>
    </View>
  );
}

const useStyles = createStyleHook(({ isLargeText }) => {
  const scale = getLeafScale(isLargeText);
  return {
    // The padding confines the text to the widest part of the blade.
    leaf: {
      width: LEAF_WIDTH * scale.x,
      minHeight: MIN_LEAF_HEIGHT * scale.y,
      justifyContent: 'center',
      paddingTop: 104 * scale.y,
      paddingBottom: 140 * scale.y,
      paddingHorizontal: 42,
    },
  };
});
