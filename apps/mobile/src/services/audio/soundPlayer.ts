import { Platform } from 'react-native';
import Sound from 'react-native-sound';

export function loadPlayer(audioAsset: string): Promise<Sound> {
  // Requests audio focus on Android and ignores the silent switch on iOS.
  Sound.setCategory('Playback', false);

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

/** `player` must be loaded: the library never answers for a released player. */
export function readPlayerStatus(player: Sound) {
  return new Promise<{ positionSec: number; isPlaying: boolean }>((resolve) => {
    player.getCurrentTime((positionSec, isPlaying) => {
      resolve({ positionSec, isPlaying });
    });
  });
}

/**
 * On iOS, play() adds an audio session observer that restarts the player after every interruption
 * and route change, so unplugged headphones would continue on the speaker. Releasing any player
 * removes that observer, so this loads a second player only to release it.
 */
export async function disableAutomaticResume(audioAsset: string): Promise<void> {
  if (Platform.OS === 'ios') {
    const unusedPlayer = await loadPlayer(audioAsset);
    unusedPlayer.release();
  }
}
