import type { NativeTouchEvent } from 'react-native';

const MAX_INTERVAL_MS = 400;
const MAX_DISTANCE = 30;

type Tap = Pick<NativeTouchEvent, 'timestamp' | 'pageX' | 'pageY'>;

// Shared by all controls, because the second tap lands on whatever replaced the first control.
let previousTap: Tap | null = null;

/** Returns whether the tap repeats the last accepted one, and otherwise records it. */
export function isDoubleTap({ timestamp, pageX, pageY }: Tap): boolean {
  const isRepeat =
    previousTap !== null &&
    timestamp - previousTap.timestamp < MAX_INTERVAL_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) < MAX_DISTANCE;
  if (!isRepeat) previousTap = { timestamp, pageX, pageY };
  return isRepeat;
}
