import type { BreathingPhase, ExerciseTimer } from '@linden/shared';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useIsAfterFirstFrame } from '@/hooks';

import { PetalRings } from './PetalRings';

const FINISHED_TRANSITION = { targetExpansion: 0.8, durationSec: 5 };

function getPhaseTransition({ name, durationSec, elapsedSec }: BreathingPhase) {
  return { targetExpansion: name === 'inhale' ? 1 : 0, durationSec: durationSec - elapsedSec };
}

interface BreathingCircleProps {
  phase: BreathingPhase;
  status: ExerciseTimer['status'];
}

/** Follows the timer with one UI-thread animation per phase. */
function AnimatedRings({ phase, status }: BreathingCircleProps) {
  const expansion = useSharedValue(0);

  const startTransition = useEffectEvent(() => {
    const { targetExpansion, durationSec } =
      status === 'finished' ? FINISHED_TRANSITION : getPhaseTransition(phase);
    expansion.set(
      withTiming(targetExpansion, {
        duration: durationSec * 1000,
        easing: Easing.inOut(Easing.sin),
        // The app's setting allows motion here, and it overrides the system's.
        reduceMotion: ReduceMotion.Never,
      })
    );
  });

  useEffect(() => {
    if (status !== 'paused') startTransition();
    return () => cancelAnimation(expansion);
  }, [phase.name, status, expansion]);

  return <PetalRings expansion={expansion} />;
}

export function BreathingCircle(props: BreathingCircleProps) {
  // The animation and its forty SVG nodes would otherwise delay the first cue.
  const isReady = useIsAfterFirstFrame();
  return (
    <View aria-hidden testID="breathing-circle" style={styles.frame}>
      {isReady && <AnimatedRings {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 160, maxHeight: 400, overflow: 'hidden' },
});
