import HapticFeedback, { HapticFeedbackTypes } from 'react-native-haptic-feedback';

import type { HapticCue, Haptics } from './Haptics';

// Each cue is distinct, so that it can be followed with closed eyes.
const FEEDBACK_TYPES: Record<HapticCue, HapticFeedbackTypes> = {
  inhale: HapticFeedbackTypes.impactMedium,
  exhale: HapticFeedbackTypes.impactLight,
  finish: HapticFeedbackTypes.notificationSuccess,
};

export const nativeHaptics: Haptics = {
  playCue(cue) {
    // The app has its own vibration setting. By default the library also obeys the ringer mode.
    HapticFeedback.trigger(FEEDBACK_TYPES[cue], { ignoreAndroidSystemSettings: true });
  },
};
