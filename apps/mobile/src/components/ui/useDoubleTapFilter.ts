import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** A second tap on an unchanged control is deliberate after this interval. */
const SAME_CONTROL_INTERVAL_MS = 300;
/** A tap on something that the first tap brought up is deliberate after this interval. */
const NEW_CONTROL_INTERVAL_MS = 800;
const MAX_DISTANCE = 30;

/** One control under one label. A control whose label changes counts as a new one. */
interface Control {
  routeKey: string | undefined;
  /** The last tap before the control appeared. */
  precedingTap: Tap | null;
  isMounted: boolean;
}

interface Tap {
  timeMs: number;
  x: number;
  y: number;
}

// Shared by all controls, because the second tap lands on whatever replaced the first control.
let previous: { tap: Tap; control: Control } | null = null;

function isSecondTap(tap: Tap, control: Control): boolean {
  if (!previous) return false;
  const intervalMs = tap.timeMs - previous.tap.timeMs;
  // False for a TalkBack or keyboard activation, which has no position.
  const isNearby = Math.hypot(tap.x - previous.tap.x, tap.y - previous.tap.y) < MAX_DISTANCE;
  if (control === previous.control) return isNearby && intervalMs < SAME_CONTROL_INTERVAL_MS;

  const isNewControl =
    control.precedingTap === previous.tap ||
    control.routeKey !== previous.control.routeKey ||
    !previous.control.isMounted;
  return isNearby && isNewControl && intervalMs < NEW_CONTROL_INTERVAL_MS;
}

/** Returns a function that accepts a press unless it is the second half of a double tap. */
export function useDoubleTapFilter(label: string, isRepeatable: boolean) {
  const routeKey = useContext(NavigationRouteContext)?.key;
  const controlRef = useRef<Control>(null);

  useLayoutEffect(() => {
    const control = { routeKey, precedingTap: previous?.tap ?? null, isMounted: true };
    controlRef.current = control;
    return () => {
      control.isMounted = false;
    };
  }, [label, routeKey]);

  return function acceptPress({ timeStamp, nativeEvent }: Partial<GestureResponderEvent>): boolean {
    const control = controlRef.current;
    if (!control || !nativeEvent || timeStamp === undefined) return true;

    const tap = { timeMs: timeStamp, x: nativeEvent.pageX, y: nativeEvent.pageY };
    if (!isRepeatable && isSecondTap(tap, control)) return false;
    previous = { tap, control };
    return true;
  };
}
