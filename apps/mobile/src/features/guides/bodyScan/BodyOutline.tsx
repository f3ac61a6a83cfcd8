import type { BodyRegion } from '@linden/shared';
import { useEffect, useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { ClipPath, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { useAppTheme } from '@/theme';
import { getSceneColors } from '@/theme/sceneColors';

import { BACK_DETAIL_PATH, BODY_PATH, BODY_VIEW_BOX, REGION_ELLIPSES } from './bodyGeometry';

const FADE_IN_DURATION_MS = 900;

function RegionGlow({ region }: { region: BodyRegion }) {
  const { isDark, isNight, reduceMotion } = useAppTheme();
  const { gold } = getSceneColors('teal', isDark, isNight);
  // useId's delimiters are invalid inside url(#id).
  const idPrefix = useId().replace(/\W/g, '');
  const opacity = useSharedValue(reduceMotion ? 1 : 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  useEffect(() => {
    opacity.set(withTiming(1, { duration: FADE_IN_DURATION_MS, reduceMotion: ReduceMotion.Never }));
  }, [opacity]);

  const ellipses = REGION_ELLIPSES[region].map((ellipse) => (
    <Ellipse key={ellipse.cx} {...ellipse} fill={`url(#${idPrefix}glow)`} />
  ));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Svg width="100%" height="100%" viewBox={BODY_VIEW_BOX}>
        <Defs>
          <RadialGradient id={`${idPrefix}glow`}>
            <Stop offset={0} stopColor={gold} stopOpacity={1} />
            <Stop offset={0.45} stopColor={gold} stopOpacity={0.7} />
            <Stop offset={0.75} stopColor={gold} stopOpacity={0.2} />
            <Stop offset={1} stopColor={gold} stopOpacity={0} />
          </RadialGradient>
          <ClipPath id={`${idPrefix}body`}>
            <Path d={BODY_PATH} />
          </ClipPath>
        </Defs>
        <G opacity={0.35}>{ellipses}</G>
        <G clipPath={`url(#${idPrefix}body)`}>{ellipses}</G>
      </Svg>
    </Animated.View>
  );
}

interface BodyOutlineProps {
  region: BodyRegion | null;
  style: StyleProp<ViewStyle>;
}

/** Decorative: the caller names the region in text. The layers are fill, glow, then stroke. */
export function BodyOutline({ region, style }: BodyOutlineProps) {
  const { colors, tints } = useAppTheme();
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox={BODY_VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Ellipse cy={205} rx={109} ry={222} fill={tints.teal.muted} fillOpacity={0.35} />
        <Ellipse cy={205} rx={84} ry={178} fill={tints.teal.muted} fillOpacity={0.5} />
        <Path d={BODY_PATH} fill={colors.card} />
      </Svg>
      {region && <RegionGlow key={region} region={region} />}
      <Svg width="100%" height="100%" viewBox={BODY_VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Path
          d={region === 'back' ? BODY_PATH + BACK_DETAIL_PATH : BODY_PATH}
          fill="none"
          stroke={colors.primary}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
