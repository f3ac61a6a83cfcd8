import { createPlaybackItem } from '@linden/shared';
import { useEffect, useEffectEvent, useId, useState } from 'react';
import { useStore } from 'zustand';

import { useIsScreenVisible, useKeepAwake, useSettings } from '@/hooks';
import {
  isPlaybackActive,
  selectPlayback,
  usePlaybackStore,
  type PlaybackSource,
  type PlaybackState,
} from '@/store';

import { usePositionWriter, useSavedPosition } from './usePlaybackPosition';

/** The most that a crash in the foreground can lose. */
const CHECKPOINT_INTERVAL_SEC = 5;

/** One screen's handle on the playback store. */
export interface Playback {
  source: PlaybackSource;
  /** Where the first item was left last time, or 0. */
  savedPositionSec: number;
  play: () => void;
  pause: () => void;
  /** Stops, and returns to the start of the first item. */
  reset: () => void;
  seekTo: (positionSec: number) => void;
  seekBy: (offsetSec: number) => void;
}

export interface PlaybackOptions {
  /** Plays from the start on mount. Otherwise it waits at the saved position. */
  autoplay?: boolean | undefined;
  /** Called for every change, including the pause on unmount. */
  onChange?: (state: PlaybackState, previous: PlaybackState) => void;
  /** Returns the id of the session that resuming at positionSec would continue. */
  getSessionId?: (positionSec: number) => string | null;
}

/** The position changes four times a second, so each component selects only what it shows. */
export function usePlaybackState<Selected>(
  { source }: Playback,
  selector: (state: PlaybackState) => Selected
): Selected {
  return useStore(usePlaybackStore(), (state) => selector(selectPlayback(state, source)));
}

/** True from the first press of Play, unless the recording fails to load. */
export function useHasStarted(playback: Playback): boolean {
  return usePlaybackState(playback, (state) => state.hasPlayed || isPlaybackActive(state));
}

export function usePlaybackSpeed(): number {
  return useStore(usePlaybackStore(), (state) => state.speed);
}

function getCheckpointIndex({ positionSec }: PlaybackState): number {
  return Math.floor(positionSec / CHECKPOINT_INTERVAL_SEC);
}

/** Plays a recording while its screen is in front, and keeps its position. audioAsset is read once. */
export function usePlayback(
  audioAsset: string,
  { autoplay = false, onChange, getSessionId }: PlaybackOptions = {}
): Playback {
  const store = usePlaybackStore();
  const id = useId();
  const savedPositionSec = useSavedPosition(audioAsset)?.positionSec ?? 0;
  const writePosition = usePositionWriter();
  const isScreenVisible = useIsScreenVisible();
  const [{ speed }] = useSettings('playbackSettings');

  const [playback] = useState((): Playback => {
    const item = createPlaybackItem(audioAsset);
    // A later release may have shortened the recording.
    const resumeSec = savedPositionSec < item.durationSec ? savedPositionSec : 0;
    const source = { id, firstItem: { ...item, startSec: autoplay ? 0 : resumeSec } };
    return {
      source,
      savedPositionSec: resumeSec,
      play: () => store.play(source),
      pause: () => store.pause(source),
      reset: () => store.reset(source),
      seekTo: (positionSec) => store.seekTo(source, positionSec),
      seekBy: (offsetSec) =>
        store.seekTo(source, selectPlayback(store.getState(), source).positionSec + offsetSec),
    };
  });

  const handleChange = useEffectEvent((state: PlaybackState, previous: PlaybackState) => {
    onChange?.(state, previous);
    const { item, status } = state;
    if (item.audioAsset !== previous.item.audioAsset) {
      writePosition({ id: previous.item.audioAsset, positionSec: 0, sessionId: null });
    }
    const isCheckpoint =
      !isPlaybackActive(state) || getCheckpointIndex(state) !== getCheckpointIndex(previous);
    if (item.isSpeech && isCheckpoint) {
      const hasEnded = status === 'ended';
      writePosition({
        id: item.audioAsset,
        positionSec: hasEnded ? 0 : state.positionSec,
        sessionId: hasEnded ? null : (getSessionId?.(state.positionSec) ?? null),
      });
    }
  });

  useEffect(() => {
    const { source } = playback;
    const unsubscribe = store.subscribe(({ playbacks }, previous) => {
      const state = playbacks[source.id];
      if (state && state !== previous.playbacks[source.id]) {
        handleChange(state, selectPlayback(previous, source));
      }
    });
    return () => {
      store.remove(source);
      unsubscribe();
    };
  }, [store, playback]);

  useEffect(() => store.setSpeed(speed), [store, speed]);
  useEffect(() => {
    if (autoplay) playback.play();
  }, [autoplay, playback]);
  useEffect(() => {
    if (!isScreenVisible) playback.pause();
  }, [isScreenVisible, playback]);
  useKeepAwake(usePlaybackState(playback, isPlaybackActive));

  return playback;
}
