import { AppState } from 'react-native';

import type { AudioService, AudioTrack, StopReason } from '@/services/audio/AudioService';

/** Android emits no event when it pauses a player for lost audio focus. */
const POLL_INTERVAL_MS = 250;
/** A track that stops further than this from its duration has not ended, whatever it reports. */
const END_TOLERANCE_SEC = 1;
/** A poll can see the stop before the completion callback arrives, so it waits this many polls. */
const MAX_COMPLETION_POLLS = 2;
/** Seeks are unacknowledged: a first status this far from the target predates the seek. */
const SEEK_TOLERANCE_SEC = 1;

export type TrackOutcome = 'ended' | 'interrupted' | 'failed';

interface TrackRequest {
  audioAsset: string;
  durationSec: number;
  startSec: number;
  speed: number;
  mixesWithOthers: boolean;
  onStart?: () => void;
  onProgress?: (positionSec: number, playedSec: number) => void;
  /** Called at most once, and never after cancel(). */
  onStop?: (outcome: TrackOutcome) => void;
}

export type TrackRun = ReturnType<typeof runTrack>;

/**
 * Loads a track, plays it once and releases it as soon as it stops for any reason, because the
 * platforms resume an interrupted player that is still loaded.
 */
export function runTrack(audio: AudioService, request: TrackRequest) {
  const { audioAsset, durationSec, mixesWithOthers } = request;
  let { startSec: positionSec, speed } = request;
  let track: AudioTrack | null = null;
  let isStopped = false;
  let seekCount = 0;
  let isSeekPending = false;
  let isCompletionReported = false;
  let stoppedPollCount = 0;

  const pollTimer = setInterval(() => void pollStatus(), POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') stopWith('interrupted');
  });

  function cancel() {
    isStopped = true;
    clearInterval(pollTimer);
    appStateSubscription.remove();
    track?.release();
    track = null;
  }

  function stopWith(outcome: TrackOutcome) {
    if (isStopped) return;
    cancel();
    request.onStop?.(outcome);
  }

  // Position alone would take a call in the last second for the end, and start the next item.
  function classifyStop(reportedSec: number) {
    const hasCompleted = isCompletionReported || reportedSec === 0 || reportedSec >= durationSec;
    stoppedPollCount += 1;
    if (durationSec - positionSec > END_TOLERANCE_SEC) stopWith('interrupted');
    else if (hasCompleted) stopWith('ended');
    else if (stoppedPollCount > MAX_COMPLETION_POLLS) stopWith('interrupted');
  }

  async function pollStatus() {
    const seekCountAtRequest = seekCount;
    const status = await track?.getStatus();
    if (!status || isStopped || seekCountAtRequest !== seekCount) return;

    const isStale =
      isSeekPending && Math.abs(status.positionSec - positionSec) > SEEK_TOLERANCE_SEC;
    isSeekPending = false;
    if (!isStale && (status.isPlaying || status.positionSec > positionSec)) {
      const playedSec = Math.max(0, status.positionSec - positionSec) / speed;
      positionSec = Math.min(status.positionSec, durationSec);
      request.onProgress?.(positionSec, playedSec);
    }
    if (!status.isPlaying) classifyStop(status.positionSec);
  }

  function handleStopEvent(reason: StopReason) {
    if (reason === 'interrupted') {
      stopWith('interrupted');
      return;
    }
    isCompletionReported = true;
    void pollStatus();
  }

  function startTrack(loadedTrack: AudioTrack) {
    if (AppState.currentState === 'background') stopWith('interrupted');
    if (isStopped) {
      loadedTrack.release();
      return;
    }
    track = loadedTrack;
    track.play(positionSec);
    track.setSpeed(speed);
    request.onStart?.();
  }

  audio
    .loadTrack(audioAsset, { mixesWithOthers, onStop: handleStopEvent })
    .then(startTrack, () => stopWith('failed'));

  return {
    cancel,
    seekTo(targetSec: number) {
      positionSec = targetSec;
      seekCount += 1;
      isSeekPending = true;
      track?.seek(targetSec);
    },
    setSpeed(nextSpeed: number) {
      speed = nextSpeed;
      track?.setSpeed(speed);
    },
  };
}
