import Sound from 'react-native-sound';

/** Longer than the gap between two tracks of a queue, so that the session stays active across it. */
const DEACTIVATION_DELAY_MS = 1000;

let openTrackCount = 0;
let deactivationTimer: ReturnType<typeof setTimeout> | undefined;

/** Call before loading a track, and pair with one releaseAudioSession(). */
export function acquireAudioSession(mixesWithOthers: boolean): void {
  openTrackCount += 1;
  clearTimeout(deactivationTimer);
  // The library adds a Bluetooth option to a mixable Playback category, which iOS can reject
  // silently. The session then keeps Ambient, which always mixes.
  if (mixesWithOthers) Sound.setCategory('Ambient', false);
  // Playback ignores the silent switch on iOS. Unless it mixes, it takes audio focus on Android.
  Sound.setCategory('Playback', mixesWithOthers);
}

export function releaseAudioSession(): void {
  openTrackCount -= 1;
  if (openTrackCount === 0) {
    deactivationTimer = setTimeout(() => Sound.setActive(false), DEACTIVATION_DELAY_MS);
  }
}
