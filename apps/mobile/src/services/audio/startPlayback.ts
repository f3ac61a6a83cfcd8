import { AppState, DeviceEventEmitter } from 'react-native';
import type Sound from 'react-native-sound';

import type { AudioTrack } from './AudioService';
import { disableAutomaticResume, readPlayerStatus } from './soundPlayer';

const POLL_INTERVAL_MS = 250;
/** A player that stops this close to its duration has finished. */
const END_TOLERANCE_SEC = 1;
/** The library does not clamp seeks, so they are kept this far before the end. */
const SEEK_MARGIN_SEC = 0.1;
/** Emitted by MainActivity.kt when headphones are disconnected. */
const AUDIO_BECOMING_NOISY_EVENT = 'audioBecomingNoisy';

export type Playback = Omit<AudioTrack, 'play'>;

/**
 * Plays once, and releases the native player as soon as it stops for any reason. The library
 * resumes an interrupted player that is still loaded.
 */
export function startPlayback(
  audioAsset: string,
  playerPromise: Promise<Sound>,
  startSec: number
): Playback {
  let player: Sound | null = null;
  let positionSec = startSec;
  let isPlaying = AppState.currentState !== 'background';

  // Android emits no event when it pauses for lost audio focus.
  const pollTimer = setInterval(() => void getStatus(), POLL_INTERVAL_MS);
  const noisySubscription = DeviceEventEmitter.addListener(AUDIO_BECOMING_NOISY_EVENT, release);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') release();
  });

  function release() {
    isPlaying = false;
    clearInterval(pollTimer);
    noisySubscription.remove();
    appStateSubscription.remove();
    player?.release();
    player = null;
  }

  function seek(targetSec: number) {
    const maxSec = player ? player.getDuration() - SEEK_MARGIN_SEC : Infinity;
    positionSec = Math.max(0, Math.min(targetSec, maxSec));
    player?.setCurrentTime(positionSec);
  }

  async function refreshStatus(activePlayer: Sound) {
    const status = await readPlayerStatus(activePlayer);
    if (!isPlaying) return;
    if (status.isPlaying) {
      positionSec = status.positionSec;
      return;
    }

    // iOS rewinds a finished player to 0, so the last known position takes precedence.
    const stoppedAtSec = Math.max(status.positionSec, positionSec);
    const durationSec = activePlayer.getDuration();
    positionSec = durationSec - stoppedAtSec < END_TOLERANCE_SEC ? durationSec : stoppedAtSec;
    release();
  }

  async function getStatus() {
    if (player) await refreshStatus(player);
    return { positionSec, isPlaying };
  }

  async function playWhenLoaded() {
    player = await playerPromise;
    if (!isPlaying) {
      release();
      return;
    }
    seek(positionSec);
    player.play();
    await disableAutomaticResume(audioAsset);
  }

  playWhenLoaded().catch(release);
  return { seek, getStatus, release };
}
