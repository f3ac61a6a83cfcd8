import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { SceneTheme } from '@/components/illustrations';
import { Glow, Leaves, Oval } from '@/components/illustrations/parts';
import { useAppTheme } from '@/theme';
import { getSceneColors } from '@/theme/sceneColors';

const VIEW_BOX = '-100 -100 200 200';
const PETAL_PATH = 'M0 0C-34-24-38-66 0-93 38-66 34-24 0 0z';
const PETAL_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];

/** The values at full exhale and at full inhale. */
type Range = readonly [number, number];

const RINGS: readonly { scaleRange: Range; angleRange: Range; opacity: number }[] = [
  { scaleRange: [0.5, 1], angleRange: [-22.5, 0], opacity: 0.16 },
  { scaleRange: [0.45, 0.84], angleRange: [45, 22.5], opacity: 0.22 },
  { scaleRange: [0.36, 0.6], angleRange: [-22.5, 0], opacity: 0.4 },
];

interface AnimatedLayerProps {
  expansion: SharedValue<number>;
  scaleRange: Range;
  angleRange?: Range;
  children: ReactNode;
}

/** Transforms a view around a static drawing, so that no frame redraws the SVG. */
function AnimatedLayer({
  expansion,
  scaleRange,
  angleRange = [0, 0],
  children,
}: AnimatedLayerProps) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(expansion.get(), [0, 1], scaleRange) },
      { rotate: `${interpolate(expansion.get(), [0, 1], angleRange)}deg` },
    ],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        {children}
      </Svg>
    </Animated.View>
  );
}

/** expansion runs from 0, fully exhaled, to 1, where the petals reach the outer circle. */
export const PetalRings = memo(function PetalRings({
  expansion,
}: Pick<AnimatedLayerProps, 'expansion'>) {
  const { colors, tints, isDark, isNight } = useAppTheme();
  const highlightColor = getSceneColors('teal', isDark, isNight).light;

  return (
    <>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Circle r={98} fill={tints.teal.background} stroke={tints.teal.muted} strokeWidth={1} />
      </Svg>
      <AnimatedLayer expansion={expansion} scaleRange={[0.54, 1]}>
        <Circle r={98} fill={tints.teal.muted} fillOpacity={0.55} />
      </AnimatedLayer>
      {RINGS.map(({ opacity, ...ranges }) => (
        <AnimatedLayer key={opacity} expansion={expansion} {...ranges}>
          {PETAL_ANGLES.map((angle) => (
            <Path
              key={angle}
              d={PETAL_PATH}
              transform={`rotate(${angle})`}
              fill={colors.primary}
              fillOpacity={opacity}
              stroke={highlightColor}
              strokeOpacity={0.45}
              strokeWidth={0.5}
            />
          ))}
        </AnimatedLayer>
      ))}
      <AnimatedLayer expansion={expansion} scaleRange={[0.7, 1]}>
        <SceneTheme tintName="teal">
          <Glow x={0} y={0} rx={52} />
          <Oval x={0} y={0} rx={21} color="light" />
          <Leaves color="leafShade" placements={[[-4.5, 5.5, 40, 1.6]]} />
        </SceneTheme>
      </AnimatedLayer>
    </>
  );
});
