import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppStateListener, useIsScreenVisible, useKeepAwake } from '@/hooks';
import { useServices } from '@/store';

import {
  createPlaybackController,
  type PlaybackController,
  type PlaybackState,
} from './playbackController';

/** The position changes four times a second, so each component selects only what it shows. */
export function usePlaybackState<Selected>(
  playback: PlaybackController,
  selector: (state: PlaybackState) => Selected
): Selected {
  return useStore(playback.store, selector);
}

/** Returns a controller that pauses whenever the screen is not in front. Arguments are read once. */
export function usePlayback(
  audioAsset: string,
  initialPositionSec?: number | null
): PlaybackController {
  const { audio } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const [playback] = useState(() =>
    createPlaybackController(audio, audioAsset, initialPositionSec ?? 0)
  );

  useKeepAwake(usePlaybackState(playback, (state) => state.status === 'playing'));
  useAppStateListener((appState) => {
    if (appState !== 'active') playback.pause();
  });
  // The cleanup runs both when the screen is covered and when it unmounts.
  useEffect(() => (isScreenVisible ? playback.pause : undefined), [isScreenVisible, playback]);

  return playback;
}
