import {
  createExerciseSession,
  createRecordId,
  toLocalDate,
  type ExerciseSession,
} from '@linden/shared';
import { useEffect, useEffectEvent, useState } from 'react';

import { presentSessionRetry, useAccessMode, useCommit } from '@/hooks';

import type { PlaybackController } from '../player/playbackController';
import { usePlaybackState } from '../player/usePlayback';

type SessionFields = Pick<ExerciseSession, 'kind'> & Partial<ExerciseSession>;

/**
 * Keeps one ExerciseSession per mount, written whenever playback stops or an answer changes.
 * Nothing is written before the first play, when `fields` is null or when access is restricted.
 * Returns the write itself, for a caller that must wait for it.
 */
export function useSessionWriter(
  playback: PlaybackController,
  fields: SessionFields | null
): () => Promise<void> {
  const commit = useCommit();
  const isRestricted = useAccessMode() === 'restricted';
  const isPlaying = usePlaybackState(playback, (state) => state.status === 'playing');
  const [sessionId] = useState(createRecordId);
  const { emotion, intensityBefore, intensityAfter } = fields ?? {};

  async function saveSession() {
    const { startedAt, activeSec, isCompleted } = playback.store.getState();
    if (fields === null || startedAt === null || isRestricted) return;
    const record = createExerciseSession({
      ...fields,
      id: sessionId,
      durationSec: Math.round(activeSec),
      completed: isCompleted,
      localDate: toLocalDate(startedAt),
      startedAt: startedAt.toISOString(),
    });
    await commit([{ operation: 'save', type: 'exerciseSession', record }]);
  }

  function saveOrOfferRetry() {
    saveSession().catch(() => presentSessionRetry(saveOrOfferRetry));
  }

  const autosaveSession = useEffectEvent(saveOrOfferRetry);
  // The cleanup runs on every kind of stop, including an unmount during playback.
  useEffect(() => (isPlaying ? () => autosaveSession() : undefined), [isPlaying]);
  useEffect(() => autosaveSession(), [emotion, intensityBefore, intensityAfter]);

  return saveSession;
}
