import { Platform, Vibration } from 'react-native';
import HapticFeedback, { type HapticEvent } from 'react-native-haptic-feedback';

import type { Haptics } from './Haptics';
import { VIBRATION_PATTERNS, type Pulse } from './vibrationPatterns';

/** Android 13 and later treat a short pattern as touch feedback, unless it lasts over a second. */
const SILENT_PADDING: Pulse = [1000, 0];

// Not the library, which marks every Android effect as touch feedback. Users can turn that off.
function playOnAndroid(pulses: readonly Pulse[]) {
  Vibration.vibrate([...pulses, SILENT_PADDING].flat());
}

// Not Vibration, whose iOS pulses all have one length.
function playOnIos(pulses: readonly Pulse[]) {
  const events: HapticEvent[] = [];
  let endMs = 0;
  for (const [delayMs, duration] of pulses) {
    const time = endMs + delayMs;
    events.push({ type: 'continuous', time, duration, intensity: 0.8, sharpness: 0.2 });
    endMs = time + duration;
  }
  HapticFeedback.triggerPattern(events, { enableVibrateFallback: true });
}

export const nativeHaptics: Haptics = {
  playCue(cue) {
    const playPulses = Platform.OS === 'android' ? playOnAndroid : playOnIos;
    playPulses(VIBRATION_PATTERNS[cue]);
  },
};
