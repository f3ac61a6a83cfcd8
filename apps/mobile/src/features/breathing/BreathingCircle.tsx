import type { BreathingPhase, ExerciseTimer } from '@linden/shared';
import { useEffect, useEffectEvent } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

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
export function BreathingCircle({ phase, status }: BreathingCircleProps) {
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
