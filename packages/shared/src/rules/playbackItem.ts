import { getRecordingTiming, NIGHT_SOUNDS } from '../recordings';

/** One audio file to play, from startSec to its end. */
export interface PlaybackItem {
  audioAsset: string;
  durationSec: number;
  startSec: number;
  /** Only speech has captions, follows the chosen speed and can be resumed on a later visit. */
  isSpeech: boolean;
}

export function findSoundByAsset(audioAsset: string | undefined) {
  return NIGHT_SOUNDS.find(
    ({ loopAsset, endingAsset }) => audioAsset === loopAsset || audioAsset === endingAsset
  );
}

export function createPlaybackItem(audioAsset: string, startSec = 0): PlaybackItem {
  const { durationSec } = getRecordingTiming(audioAsset);
  return { audioAsset, durationSec, startSec, isSpeech: !findSoundByAsset(audioAsset) };
}

/** Returns how long the item takes on the clock. */
export function getPlayingTimeSec(item: PlaybackItem, speed: number): number {
  return (item.durationSec - item.startSec) / (item.isSpeech ? speed : 1);
}
