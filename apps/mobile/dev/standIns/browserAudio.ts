import type { AudioService } from '@/services/audio/AudioService';

import { deviceState } from '../deviceState';

const audioUrls = import.meta.glob<string>('../../assets/audio/*.m4a', {
  eager: true,
  query: '?url',
  import: 'default',
});

export const browserAudio: AudioService = {
  async loadTrack(audioAsset, { onStop }) {
    if (deviceState.getState().failAudio) throw new Error('Simulated audio failure.');
    const url = audioUrls[`../../assets/audio/${audioAsset}.m4a`];
    if (url === undefined) throw new Error(`No recording for audioAsset "${audioAsset}".`);

    const element = new Audio(url);
    await new Promise((resolve, reject) => {
      element.onloadedmetadata = resolve;
      element.onerror = reject;
    });
    element.onended = () => onStop('completed');

    return {
      play(startSec) {
        element.currentTime = startSec;
        // A refused or interrupted start shows in getStatus, as it does on a phone.
        element.play().catch(() => element.pause());
      },
      seek(positionSec) {
        element.currentTime = positionSec;
      },
      setSpeed(speed) {
        element.playbackRate = speed;
      },
      getStatus: async () => ({ positionSec: element.currentTime, isPlaying: !element.paused }),
      release: () => element.pause(),
    };
  },
};
