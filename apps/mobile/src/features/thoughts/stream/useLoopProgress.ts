import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useIsScreenVisible } from '@/hooks';
import { useAppTheme } from '@/theme';

const LOOP_TIMING = { duration: 9000, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
const REPEAT_FOREVER = -1;

/** Repeats from 0 to 1 on the UI thread, while the screen is visible and the app allows motion. */
export function useLoopProgress(): SharedValue<number> {
  const { reduceMotion } = useAppTheme();
  const isScreenVisible = useIsScreenVisible();
  const progress = useSharedValue(0);

  useEffect(() => {
    if (reduceMotion || !isScreenVisible) return undefined;
    progress.set(0);
    progress.set(
      withRepeat(withTiming(1, LOOP_TIMING), REPEAT_FOREVER, false, undefined, ReduceMotion.Never)
    );
    return () => cancelAnimation(progress);
  }, [reduceMotion, isScreenVisible, progress]);

  return progress;
}
