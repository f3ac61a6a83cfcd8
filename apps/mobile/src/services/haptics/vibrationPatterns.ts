import type { HapticCue } from './Haptics';

export type Pulse = readonly [delayMs: number, durationMs: number];

/**
 * The cues differ in rhythm, not strength, so that any motor can render them: quick pulses that
 * lengthen to breathe in, one long pulse to breathe out, and three slow ones to end.
 */
export const VIBRATION_PATTERNS: Record<HapticCue, readonly Pulse[]> = {
  inhale: [
    [0, 60],
    [90, 90],
    [90, 130],
  ],
  exhale: [[0, 700]],
  finish: [
    [0, 400],
    [300, 400],
    [300, 400],
  ],
};
