import { DeviceEventEmitter, Platform } from 'react-native';
import Sound from 'react-native-sound';

import type { AudioService, AudioTrack, TrackOptions } from './AudioService';
import { acquireAudioSession, releaseAudioSession } from './audioSession';

/** The library does not clamp seeks, so they are kept this far before the end. */
const SEEK_MARGIN_SEC = 0.1;
/** Emitted by MainActivity.kt when headphones are disconnected. */
const AUDIO_BECOMING_NOISY_EVENT = 'audioBecomingNoisy';

function loadPlayer(audioAsset: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const player: Sound = new Sound(`${audioAsset}.m4a`, Sound.MAIN_BUNDLE, (cause: unknown) => {
      if (cause) {
        reject(new Error(`Failed to load audioAsset "${audioAsset}"`, { cause }));
      } else {
        resolve(player);
      }
    });
  });
}

/**
 * On iOS, play() adds an audio session observer that restarts the player after every interruption
 * and route change, so unplugged headphones would continue on the speaker. Releasing any player
 * removes that observer, so this loads a second player only to release it.
 */
async function disableAutomaticResume(audioAsset: string): Promise<void> {
  if (Platform.OS === 'ios') {
    const unusedPlayer = await loadPlayer(audioAsset);
    unusedPlayer.release();
  }
}

function createTrack(
  audioAsset: string,
  player: Sound,
  onStop: TrackOptions['onStop']
): AudioTrack {
  const noisySubscription = DeviceEventEmitter.addListener(AUDIO_BECOMING_NOISY_EVENT, abortTrack);
  let isRewound = false;

  function release() {
    if (!player.isLoaded()) return;
    noisySubscription.remove();
    player.release();
    releaseAudioSession();
  }

  function abortTrack() {
    release();
    onStop('interrupted');
  }

  function handleCompletion() {
    // iOS rewinds a finished player. Android does not, and also reports errors as completion.
    isRewound = Platform.OS === 'ios';
    onStop('completed');
  }

  function seek(positionSec: number) {
    const maxSec = player.getDuration() - SEEK_MARGIN_SEC;
    player.setCurrentTime(Math.max(0, Math.min(positionSec, maxSec)));
  }

  return {
    seek,
    release,
    play(startSec) {
      seek(startSec);
      player.play(handleCompletion);
      disableAutomaticResume(audioAsset).catch(abortTrack);
    },
    setSpeed(speed) {
      if (speed !== player.getSpeed()) player.setSpeed(speed);
    },
    getStatus: () =>
      new Promise((resolve) => {
        // The library never answers for a released player.
        if (!player.isLoaded()) resolve({ positionSec: 0, isPlaying: false });
        player.getCurrentTime((positionSec, isPlaying) => {
          resolve({ positionSec: isRewound ? player.getDuration() : positionSec, isPlaying });
        });
      }),
  };
}

export const soundAudioService: AudioService = {
  async loadTrack(audioAsset, { mixesWithOthers, onStop }) {
    try {
      await acquireAudioSession(mixesWithOthers);
      return createTrack(audioAsset, await loadPlayer(audioAsset), onStop);
    } catch (error) {
      releaseAudioSession();
      throw error;
    }
  },
};
