import { NIGHT_PRACTICES } from '../content';
import { getRecordingTiming, NIGHT_SOUNDS, type NightSound } from '../recordings';
import {
  createPlaybackItem,
  findSoundByAsset,
  getPlayingTimeSec,
  type PlaybackItem,
} from './playbackItem';

/** How far from the chosen duration a night may end, so that most recordings can play whole. */
const TOLERANCE_SEC = 180;

interface NightQueueRequest {
  /** Everything played so far. The last is the current item. */
  playedAssets: readonly string[];
  /** The time left to fill once the current item has ended. Can be negative. */
  remainingSec: number;
  /** The sound that follows a recording, or null for more recordings. */
  soundId: string | null;
  speed: number;
}

function planSound({ loopAsset, endingAsset }: NightSound, remainingSec: number): PlaybackItem[] {
  const loop = createPlaybackItem(loopAsset);
  const ending = createPlaybackItem(endingAsset);
  const loopCount = Math.round((remainingSec - ending.durationSec) / loop.durationSec);
  return [...Array<PlaybackItem>(Math.max(0, loopCount)).fill(loop), ending];
}

/** A recording that would overrun joins at a paragraph, because only its end has a fade. */
function fitRecording(item: PlaybackItem, remainingSec: number, speed: number): PlaybackItem {
  const overrunSec = getPlayingTimeSec(item, speed) - remainingSec;
  if (overrunSec <= TOLERANCE_SEC) return item;
  const { segmentStartsSec } = getRecordingTiming(item.audioAsset);
  const startSec = segmentStartsSec.findLast((candidate) => candidate <= overrunSec * speed);
  return { ...item, startSec: startSec ?? 0 };
}

function planRecordings(
  playedAssets: readonly string[],
  remainingSec: number,
  speed: number
): PlaybackItem[] {
  const items = NIGHT_PRACTICES.map(({ audioAsset }) => createPlaybackItem(audioAsset));
  const getLastPlayIndex = (item: PlaybackItem) => playedAssets.lastIndexOf(item.audioAsset);
  const oldestPlayIndex = Math.min(...items.map(getLastPlayIndex));
  const candidates = items
    .filter((item) => getLastPlayIndex(item) === oldestPlayIndex)
    .sort((first, second) => first.durationSec - second.durationSec);

  const fillsRemainder = (item: PlaybackItem) =>
    getPlayingTimeSec(item, speed) >= remainingSec - TOLERANCE_SEC;
  const candidate = candidates.find(fillsRemainder) ?? candidates.at(-1);
  if (!candidate || remainingSec <= TOLERANCE_SEC) return [];

  const item = fitRecording(candidate, remainingSec, speed);
  const laterSec = remainingSec - getPlayingTimeSec(item, speed);
  return [item, ...planRecordings([...playedAssets, item.audioAsset], laterSec, speed)];
}

/**
 * Returns the items that follow the current one. The player cannot change its volume, so the queue
 * always ends on a rendered fade: a recording's own end, or a sound's ending.
 */
export function planNightQueue(request: NightQueueRequest): PlaybackItem[] {
  const { playedAssets, remainingSec, soundId, speed } = request;
  const currentAsset = playedAssets.at(-1);
  const currentSound = findSoundByAsset(currentAsset);
  if (currentSound && currentAsset === currentSound.endingAsset) return [];

  const sound = NIGHT_SOUNDS.find(({ id }) => id === soundId) ?? currentSound;
  if (!sound) return planRecordings(playedAssets, remainingSec, speed);
  return currentSound || remainingSec > 0 ? planSound(sound, remainingSec) : [];
}
