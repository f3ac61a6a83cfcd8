import type { TimeOfDay } from '@linden/shared';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { SceneTheme } from '@/components/illustrations';
import {
  Cottage,
  Fill,
  Flock,
  Glow,
  Gradient,
  Moon,
  Oval,
  Stroke,
  Tree,
} from '@/components/illustrations/parts';
import { useSceneTheme } from '@/components/illustrations/SceneContext';
import { useIsAfterFirstFrame } from '@/hooks';

/** One unit is one point. The artwork is anchored at the bottom right, and a phone crops its left. */
const SCENE_WIDTH = 600;
const SCENE_HEIGHT = 140;
/** Leaves room above the sky's gradient for the sun's glow. */
const VIEW_BOX = `0 -36 ${SCENE_WIDTH} ${SCENE_HEIGHT}`;

const TINTS = { morning: 'teal', afternoon: 'sky', evening: 'rose', night: 'violet' } as const;
const SUN_POSITIONS = {
  morning: { x: 504, y: 54 },
  afternoon: { x: 514, y: 26 },
  evening: { x: 506, y: 72 },
} as const;

function Landscape({ timeOfDay }: { timeOfDay: TimeOfDay }) {
  const { isDark } = useSceneTheme();
  return (
    <Svg width={SCENE_WIDTH} height={SCENE_HEIGHT} viewBox={VIEW_BOX} style={styles.artwork}>
      {/* A dark sky shows only the darker part of its gradient, for contrast with the greeting. */}
      <Gradient color="zenith" to="horizon" d={`M0 0h600v${isDark ? 170 : 104}H0z`} />
      {timeOfDay === 'night' ? (
        <>
          <Stroke
            color="light"
            opacity={0.7}
            width={1.5}
            d="M90 15h.1M210 14h.1M330 14h.1M402 16h.1M466 15h.1M498 56h.1M530 16h.1M586 22h.1"
          />
          <Moon x={504} y={30} />
        </>
      ) : (
        <>
          <Glow {...SUN_POSITIONS[timeOfDay]} rx={44} opacity={1} />
          <Oval
            {...SUN_POSITIONS[timeOfDay]}
            rx={12}
            color={timeOfDay === 'evening' ? 'gold' : 'light'}
          />
        </>
      )}
      {timeOfDay === 'morning' && <Flock x={506} y={28} scale={0.8} />}
      <Fill color="haze" d="M0 84q80-14 170 2t170 4 110-12 150-12v38H0z" />
      <Fill color="far" d="M0 98q140-8 280 0t200-14 120-4v24H0z" />
      <Cottage x={478} y={90} scale={0.55} />
      <Fill color="mid" d="M360 104q90-2 140-10t100-4v14z" />
      <Tree x={554} y={97} scale={0.72} />
    </Svg>
  );
}

/** The first frame has only the sky's color, so that the artwork does not delay the launch. */
function DeferredLandscape({ timeOfDay }: { timeOfDay: TimeOfDay }) {
  const { colors } = useSceneTheme();
  const isReady = useIsAfterFirstFrame();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.zenith }]}>
      {isReady && <Landscape timeOfDay={timeOfDay} />}
    </View>
  );
}

/** Fills its parent with one landscape, lit for the time of day. */
export const DayScene = memo(function DayScene({ timeOfDay }: { timeOfDay: TimeOfDay }) {
  return (
    <SceneTheme tintName={TINTS[timeOfDay]}>
      <DeferredLandscape timeOfDay={timeOfDay} />
    </SceneTheme>
  );
});

const styles = StyleSheet.create({ artwork: { position: 'absolute', right: 0, bottom: 0 } });
