export type HapticCue = 'inhale' | 'exhale' | 'finish';

export interface Haptics {
  playCue(cue: HapticCue): void;
}
