import { useRef, useState } from 'react';

import { useSessionRecorder, type SessionLoader, type SessionSubject } from '@/features/sessions';
import { isPlaybackActive, type PlaybackState } from '@/store';

import { usePlayback, type PlaybackOptions } from './usePlayback';
import { useSavedPosition } from './usePlaybackPosition';

export type RecordedPlayback = ReturnType<typeof useRecordedPlayback>;

interface RecordedPlaybackOptions extends Pick<PlaybackOptions, 'autoplay'> {
  /** Defaults to the session that is stored with the recording's position. */
  loadSession?: SessionLoader | undefined;
}

/** A playback whose session is written on every stop and rating. A replay is a new session. */
export function useRecordedPlayback(
  audioAsset: string,
  subject: SessionSubject,
  { autoplay, loadSession }: RecordedPlaybackOptions = {}
) {
  const savedSessionId = useSavedPosition(audioAsset)?.sessionId;
  const loadSavedSession: SessionLoader | undefined = savedSessionId
    ? (repository) => repository.exerciseSession.get(savedSessionId)
    : undefined;
  const recorder = useSessionRecorder(subject, loadSession ?? loadSavedSession);
  const recordedSec = useRef(0);
  // A rating given during a pause stays stored, but is not preselected at the next stop.
  const [isRatedSinceStop, setIsRatedSinceStop] = useState(false);

  function recordChange(state: PlaybackState, previous: PlaybackState) {
    const isReplay = previous.status === 'ended' && !state.hasPlayed && previous.hasPlayed;
    if (isReplay) recorder.closeSession();
    if (isPlaybackActive(state)) {
      if (!isPlaybackActive(previous)) setIsRatedSinceStop(false);
      return;
    }

    const playedSec = Math.round(state.activeSec) - recordedSec.current;
    recordedSec.current = Math.round(state.activeSec);
    if (!state.hasPlayed || state.status === previous.status) return;
    recorder.addProgress(playedSec, state.status === 'ended');
  }

  /** Only an unfinished session with a "before" rating is carried to the next visit. */
  function getSessionId(positionSec: number) {
    const session = recorder.getSession();
    if (!session || session.completed || session.intensityBefore === null) return null;
    return positionSec > 0 || session.intensityAfter === null ? session.id : null;
  }

  const playback = usePlayback(audioAsset, { autoplay, onChange: recordChange, getSessionId });

  return {
    playback,
    recorder,
    intensityAfter: isRatedSinceStop ? (recorder.session?.intensityAfter ?? null) : null,
    rateAfter: (intensityAfter: number) => {
      setIsRatedSinceStop(true);
      recorder.updateSession({ intensityAfter });
    },
  };
}
