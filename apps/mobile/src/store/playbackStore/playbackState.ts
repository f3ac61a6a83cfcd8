import type { PlaybackItem } from '@linden/shared';

export interface PlaybackState {
  status: 'paused' | 'loading' | 'playing' | 'ended' | 'failed';
  item: PlaybackItem;
  /** The position within item. */
  positionSec: number;
  /** The items that came before item. A replay clears this field and the two below. */
  finishedAssets: readonly string[];
  /** Time spent playing, which excludes pauses and seeks. */
  activeSec: number;
  hasPlayed: boolean;
}

/** Identifies one screen's playback, and the item that it starts with. */
export interface PlaybackSource {
  id: string;
  firstItem: PlaybackItem;
}

export function createPlaybackState(item: PlaybackItem): PlaybackState {
  return {
    status: 'paused',
    item,
    positionSec: item.startSec,
    finishedAssets: [],
    activeSec: 0,
    hasPlayed: false,
  };
}

export function isPlaybackActive({ status }: PlaybackState): boolean {
  return status === 'loading' || status === 'playing';
}
