import { NativeModules, Platform } from 'react-native';
import Sound from 'react-native-sound';

/** Implemented in ios/Linden/LindenAudioSession.m. */
interface AudioSessionModule {
  setMixablePlayback(): Promise<void>;
}

/** Longer than the gap between two tracks of a queue, so that the session stays active across it. */
const DEACTIVATION_DELAY_MS = 1000;

let openTrackCount = 0;
let deactivationTimer: ReturnType<typeof setTimeout> | undefined;

/** Await it before loading a track, and pair it with one releaseAudioSession(), even if it rejects. */
export async function acquireAudioSession(mixesWithOthers: boolean): Promise<void> {
  openTrackCount += 1;
  clearTimeout(deactivationTimer);
  // Playback ignores the silent switch on iOS. Unless it mixes, it takes audio focus on Android.
  if (mixesWithOthers && Platform.OS === 'ios') {
    // The library would add AllowBluetooth, which is valid only for categories that record.
    await (NativeModules['LindenAudioSession'] as AudioSessionModule).setMixablePlayback();
  } else {
    Sound.setCategory('Playback', mixesWithOthers);
  }
}

export function releaseAudioSession(): void {
  openTrackCount -= 1;
  if (openTrackCount === 0) {
    deactivationTimer = setTimeout(() => Sound.setActive(false), DEACTIVATION_DELAY_MS);
  }
}
