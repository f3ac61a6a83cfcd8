import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAppTheme } from '@/theme';

import { ThoughtLeaf } from './ThoughtLeaf';

/** Only horizontal movement starts a drag, so that the page still scrolls over the leaf. */
const ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 56;

const DRIFT_TIMING = {
  duration: 4000,
  easing: Easing.out(Easing.sin),
  reduceMotion: ReduceMotion.Never,
};
const RETURN_TIMING = { ...DRIFT_TIMING, duration: 1200 };

interface DraggableLeafProps {
  text: string;
  loopProgress: SharedValue<number>;
  streamWidth: number;
  isDismissed: boolean;
  onDismiss: () => void;
}

export function DraggableLeaf({
  text,
  loopProgress,
  streamWidth,
  isDismissed,
  onDismiss,
}: DraggableLeafProps) {
  const { reduceMotion } = useAppTheme();
  const offsetX = useSharedValue(0);

  useEffect(() => {
    const targetX = isDismissed ? streamWidth : 0;
    const timing = isDismissed ? DRIFT_TIMING : RETURN_TIMING;
    offsetX.set(reduceMotion ? 0 : withTiming(targetX, timing));
  }, [isDismissed, streamWidth, reduceMotion, offsetX]);

  const panGesture = usePanGesture({
    enabled: !reduceMotion && !isDismissed,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ changeX }) => {
      'worklet';
      offsetX.set(offsetX.get() + changeX);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (!canceled && offsetX.get() > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        offsetX.set(withTiming(0, RETURN_TIMING));
      }
    },
  });

  const animatedStyle = useAnimatedStyle(() => {
    const loopAngle = loopProgress.get() * 2 * Math.PI;
    return {
      transform: [
        { translateX: offsetX.get() },
        { translateY: Math.sin(2 * loopAngle) * 3 },
        { rotate: `${Math.sin(loopAngle).toFixed(3)}deg` },
      ],
    };
  });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View
        aria-hidden={isDismissed}
        style={[animatedStyle, reduceMotion && isDismissed && styles.hidden]}
      >
        <ThoughtLeaf text={text} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
