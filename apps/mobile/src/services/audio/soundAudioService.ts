import type Sound from 'react-native-sound';

import type { AudioService } from './AudioService';
import { loadPlayer } from './soundPlayer';
import { type Playback, startPlayback } from './startPlayback';

export const soundAudioService: AudioService = {
  async loadTrack(audioAsset) {
    // Each playback releases its player, so only the first play() is preloaded.
    let preloadedPlayer: Sound | null = await loadPlayer(audioAsset);
    let playback: Playback | null = null;

    return {
      play(startSec) {
        playback?.release();
        const playerPromise = Promise.resolve(preloadedPlayer ?? loadPlayer(audioAsset));
        preloadedPlayer = null;
        playback = startPlayback(audioAsset, playerPromise, startSec);
      },
      seek(positionSec) {
        playback?.seek(positionSec);
      },
      getStatus() {
        return playback?.getStatus() ?? Promise.resolve({ positionSec: 0, isPlaying: false });
      },
      release() {
        playback?.release();
        preloadedPlayer?.release();
        preloadedPlayer = null;
      },
    };
  },
};
