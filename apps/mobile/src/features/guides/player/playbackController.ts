import { getRecordingTiming } from '@linden/shared';
import { createStore } from 'zustand';

import type { AudioService, AudioTrack } from '@/services/audio/AudioService';

const POLL_INTERVAL_MS = 250;
/** A track that stops this close to its duration has ended. Any earlier stop is an interruption. */
const END_TOLERANCE_SEC = 1;
/** A larger advance between two polls is a seek that the native player applied late. */
const MAX_POLL_ADVANCE_SEC = 2;

export interface PlaybackState {
  status: 'paused' | 'loading' | 'playing' | 'ended' | 'failed';
  positionSec: number;
  /** Time spent playing, which excludes pauses and seeks. */
  activeSec: number;
  /** When the track first played. */
  startedAt: Date | null;
  /** True once a started track has ended. Stays true during a replay. */
  isCompleted: boolean;
}

export type PlaybackController = ReturnType<typeof createPlaybackController>;

export function isPlaybackActive({ status }: PlaybackState): boolean {
  return status === 'loading' || status === 'playing';
}

function clampSeconds(valueSec: number, maxSec: number): number {
  return Math.max(0, Math.min(valueSec, maxSec));
}

/** Holds a track only while it plays: every stop releases it, and play() loads it again. */
export function createPlaybackController(
  audio: AudioService,
  audioAsset: string,
  initialPositionSec: number
) {
  const { durationSec } = getRecordingTiming(audioAsset);
  const store = createStore<PlaybackState>(() => ({
    status: 'paused',
    positionSec: initialPositionSec < durationSec ? initialPositionSec : 0,
    activeSec: 0,
    startedAt: null,
    isCompleted: false,
  }));
  let track: AudioTrack | null = null;
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  // An asynchronous result is stale if its counter changed while it was pending.
  let stopCount = 0;
  let seekCount = 0;

  function stopPlayback(changes: Partial<PlaybackState>) {
    stopCount += 1;
    clearInterval(pollTimer);
    track?.release();
    track = null;
    store.setState(changes);
  }

  function endPlayback() {
    const isCompleted = store.getState().startedAt !== null;
    stopPlayback({ status: 'ended', positionSec: durationSec, isCompleted });
  }

  async function pollStatus(polledTrack: AudioTrack) {
    const seekCountAtRequest = seekCount;
    const { positionSec, isPlaying } = await polledTrack.getStatus();
    if (polledTrack !== track || seekCountAtRequest !== seekCount) return;

    store.setState((state) => ({
      positionSec: clampSeconds(positionSec, durationSec),
      activeSec:
        state.activeSec + clampSeconds(positionSec - state.positionSec, MAX_POLL_ADVANCE_SEC),
    }));
    if (isPlaying) return;
    if (durationSec - positionSec <= END_TOLERANCE_SEC) endPlayback();
    else pause();
  }

  function startTrack(loadedTrack: AudioTrack) {
    const { positionSec, startedAt } = store.getState();
    track = loadedTrack;
    track.play(positionSec);
    pollTimer = setInterval(() => void pollStatus(loadedTrack), POLL_INTERVAL_MS);
    store.setState({ status: 'playing', startedAt: startedAt ?? new Date() });
  }

  function play() {
    const state = store.getState();
    if (isPlaybackActive(state)) return;
    const positionSec = state.status === 'ended' ? 0 : state.positionSec;
    store.setState({ status: 'loading', positionSec });

    const stopCountAtRequest = stopCount;
    audio.loadTrack(audioAsset).then(
      (loadedTrack) => {
        if (stopCountAtRequest === stopCount) startTrack(loadedTrack);
        else loadedTrack.release();
      },
      () => {
        if (stopCountAtRequest === stopCount) stopPlayback({ status: 'failed' });
      }
    );
  }

  function pause() {
    if (isPlaybackActive(store.getState())) stopPlayback({ status: 'paused' });
  }

  function seekTo(targetSec: number) {
    if (targetSec >= durationSec) {
      endPlayback();
      return;
    }
    const positionSec = Math.max(0, targetSec);
    seekCount += 1;
    track?.seek(positionSec);
    store.setState(({ status }) => ({
      positionSec,
      status: status === 'ended' ? 'paused' : status,
    }));
  }

  function seekBy(offsetSec: number) {
    seekTo(store.getState().positionSec + offsetSec);
  }

  return { audioAsset, durationSec, store, play, pause, seekTo, seekBy };
}
