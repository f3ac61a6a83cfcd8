import { createPlaybackItem, type PlaybackItem } from '@linden/shared';
import { createStore } from 'zustand';

import type { AudioService } from '@/services/audio/AudioService';

import {
  createPlaybackState,
  isPlaybackActive,
  type PlaybackSource,
  type PlaybackState,
} from './playbackState';
import { runTrack, type TrackOutcome, type TrackRun } from './runTrack';

/** Returns the item that follows the one that has just ended, if any. */
type NextItemSelector = (state: PlaybackState) => PlaybackItem | undefined;

interface PlaybackStoreState {
  /** By source id. A covered screen keeps its entry, and at most one entry is active. */
  playbacks: Record<string, PlaybackState>;
  speed: number;
}

export type PlaybackStore = ReturnType<typeof createPlaybackStore>;

export function selectPlayback(state: PlaybackStoreState, source: PlaybackSource): PlaybackState {
  return state.playbacks[source.id] ?? createPlaybackState(source.firstItem);
}

/** The app's only player. Starting anything stops whatever was playing. */
export function createPlaybackStore(audio: AudioService) {
  const store = createStore<PlaybackStoreState>(() => ({ playbacks: {}, speed: 1 }));
  const nextItemSelectors = new WeakMap<PlaybackSource, NextItemSelector>();
  /** source is null for a cue. */
  let active: { source: PlaybackSource | null; run: TrackRun } | null = null;

  const getPlayback = (source: PlaybackSource) => selectPlayback(store.getState(), source);
  const getSpeed = ({ isSpeech }: PlaybackItem) => (isSpeech ? store.getState().speed : 1);

  function updatePlayback(source: PlaybackSource, changes: Partial<PlaybackState>) {
    const playback = { ...getPlayback(source), ...changes };
    store.setState(({ playbacks }) => ({ playbacks: { ...playbacks, [source.id]: playback } }));
  }

  function cancelActiveRun() {
    active?.run.cancel();
    active = null;
  }

  function pauseActive() {
    const source = active?.source;
    cancelActiveRun();
    if (source) updatePlayback(source, { status: 'paused' });
  }

  function finishItem(source: PlaybackSource) {
    if (active?.source === source) cancelActiveRun();
    const playback = getPlayback(source);
    const { audioAsset, durationSec } = playback.item;
    const nextItem = nextItemSelectors.get(source)?.({ ...playback, positionSec: durationSec });
    if (!nextItem) {
      updatePlayback(source, { status: 'ended', positionSec: durationSec });
      return;
    }
    updatePlayback(source, {
      item: nextItem,
      positionSec: nextItem.startSec,
      finishedAssets: [...playback.finishedAssets, audioAsset],
    });
    if (isPlaybackActive(playback)) startItem(source);
  }

  function handleStop(source: PlaybackSource, outcome: TrackOutcome) {
    active = null;
    if (outcome === 'ended') finishItem(source);
    else updatePlayback(source, { status: outcome === 'failed' ? 'failed' : 'paused' });
  }

  function startItem(source: PlaybackSource) {
    const { item, positionSec: startSec } = getPlayback(source);
    const run = runTrack(audio, {
      ...item,
      startSec,
      speed: getSpeed(item),
      mixesWithOthers: false,
      onStart: () => updatePlayback(source, { status: 'playing', hasPlayed: true }),
      onProgress: (positionSec, playedSec) =>
        updatePlayback(source, {
          positionSec,
          activeSec: getPlayback(source).activeSec + playedSec,
        }),
      onStop: (outcome) => handleStop(source, outcome),
    });
    active = { source, run };
    updatePlayback(source, { status: 'loading' });
  }

  function pause(source: PlaybackSource) {
    if (active?.source === source) pauseActive();
  }

  function reset(source: PlaybackSource) {
    pause(source);
    updatePlayback(source, createPlaybackState({ ...source.firstItem, startSec: 0 }));
  }

  return {
    ...store,
    pause,
    reset,

    play(source: PlaybackSource) {
      if (active?.source === source) return;
      pauseActive();
      if (getPlayback(source).status === 'ended') reset(source);
      startItem(source);
    },

    seekTo(source: PlaybackSource, targetSec: number) {
      const { item, status } = getPlayback(source);
      if (targetSec >= item.durationSec) {
        finishItem(source);
        return;
      }
      const positionSec = Math.max(0, targetSec);
      if (active?.source === source) active.run.seekTo(positionSec);
      updatePlayback(source, { positionSec, status: status === 'ended' ? 'paused' : status });
    },

    setSpeed(speed: number) {
      store.setState({ speed });
      if (active?.source) active.run.setSpeed(getSpeed(getPlayback(active.source).item));
    },

    setNextItemSelector(source: PlaybackSource, selectNextItem: NextItemSelector) {
      nextItemSelectors.set(source, selectNextItem);
    },

    remove(source: PlaybackSource) {
      pause(source);
      const playbacks = { ...store.getState().playbacks };
      delete playbacks[source.id];
      store.setState({ playbacks });
    },

    /** Plays a short recording over other apps' audio. Returns a function that stops it. */
    playCue(audioAsset: string): () => void {
      pauseActive();
      const run = runTrack(audio, {
        ...createPlaybackItem(audioAsset),
        speed: 1,
        mixesWithOthers: true,
      });
      active = { source: null, run };
      return run.cancel;
    },
  };
}
