import path from 'node:path';

export const AUDIO_DIRECTORY = path.resolve(__dirname, '../../apps/mobile/assets/audio');

export function getAudioPath(audioAsset: string): string {
  return path.join(AUDIO_DIRECTORY, `${audioAsset}.m4a`);
}
