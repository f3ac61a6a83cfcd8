import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import {
  Cloud,
  Fill,
  Gradient,
  Grass,
  Grove,
  Hills,
  Stroke,
  SunOrMoon,
  Tree,
  Wildflowers,
} from '@/components/illustrations/parts';
import { useSceneTheme } from '@/components/illustrations/SceneContext';

const RIPPLE_TRAVEL_DISTANCE = 130;

const RIPPLES = [
  { left: '4%', top: '2%', loopOffset: 0.5 },
  { left: '66%', top: '6%', loopOffset: 0.3 },
  { left: '-8%', top: '22%', loopOffset: 0.7 },
  { left: '84%', top: '32%', loopOffset: 0.45 },
  { left: '-10%', top: '48%', loopOffset: 0.15 },
  { left: '78%', top: '58%', loopOffset: 0.85 },
  { left: '2%', top: '69%', loopOffset: 0.4 },
  { left: '62%', top: '75%', loopOffset: 0.55 },
  { left: '26%', top: '86%', loopOffset: 0.05 },
] as const;

interface LoopProps {
  loopProgress: SharedValue<number>;
}

/** Fades in, drifts downstream and fades out, once per loop. */
function Ripple({ loopProgress, left, top, loopOffset }: LoopProps & (typeof RIPPLES)[number]) {
  const animatedStyle = useAnimatedStyle(() => {
    const progress = (loopProgress.get() + loopOffset) % 1;
    return {
      opacity: Math.sin(progress * Math.PI),
      transform: [{ translateX: (progress - 0.5) * RIPPLE_TRAVEL_DISTANCE }],
    };
  });
  return (
    <Animated.View style={[styles.ripple, { left, top }, animatedStyle]}>
      <Svg width={100} height={20}>
        <Stroke color="light" width={1.6} opacity={0.7} d="M2 6q12-5 24 0t24 0 24 0" />
        <Stroke color="light" width={1.2} opacity={0.45} d="M48 15q12-5 24 0t24 0" />
      </Svg>
    </Animated.View>
  );
}

function FarBank() {
  return (
    <View style={styles.bank}>
      <Svg width="100%" height="100%" viewBox="0 0 320 84">
        <Gradient color="zenith" to="horizon" d="M0 0h320v56H0z" />
        <SunOrMoon x={214} y={22} scale={0.6} />
        <Cloud x={120} y={22} scale={0.6} />
        <Hills y={64} />
        <Grove x={272} y={68} color="near" scale={0.9} />
        <Gradient color="mid" to="near" d="M0 62q70-6 150 4t170-2v18H0z" />
        <Tree x={46} y={68} scale={0.52} />
        <Fill color="haze" d="M0 80q50 3 100-2t110-1 110-2v12H0z" />
      </Svg>
    </View>
  );
}

function NearBank() {
  return (
    <View style={[styles.bank, styles.nearBank]}>
      <Svg width="100%" height="100%" viewBox="0 0 320 84">
        <Fill color="near" d="M0 54c44-6 88 12 120 31H0zM320 56c-40-4-84 12-108 29h108z" />
        <Fill color="deep" d="M0 70q44-2 76 15H0zM320 72q-36 0-58 13h58z" />
        <Grass x={26} y={80} scale={1.5} />
        <Grass x={62} y={86} scale={0.9} mirrored />
        <Wildflowers x={286} y={80} scale={1.2} />
      </Svg>
    </View>
  );
}

/** Fills its parent. The banks keep their proportions and the water takes the remaining height. */
export const StreamBackground = memo(function StreamBackground({ loopProgress }: LoopProps) {
  const { colors } = useSceneTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.haze }]}>
      <FarBank />
      <View style={styles.water}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          <Gradient color="haze" to="mid" d="M0 0h100v100H0z" />
          <Fill color="cloud" opacity={0.12} d="M0 12q25-5 50 0t50 0v13q-25 5-50 0T0 27z" />
          <Fill color="cloud" opacity={0.09} d="M0 46q25 5 50 0t50-2v12q-25-3-50 2T0 56z" />
          <Fill color="cloud" opacity={0.08} d="M0 74q25-5 50 0t50-1v9q-25 6-50 1T0 84z" />
        </Svg>
        {RIPPLES.map((ripple) => (
          <Ripple key={ripple.top} loopProgress={loopProgress} {...ripple} />
        ))}
      </View>
      <NearBank />
    </View>
  );
});

const styles = StyleSheet.create({
  bank: { width: '100%', aspectRatio: 320 / 84 },
  nearBank: { position: 'absolute', bottom: 0 },
  water: { flex: 1 },
  ripple: { position: 'absolute' },
});
