import { canContinueSession, createExerciseSession, type ExerciseSession } from '@linden/shared';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { presentSessionRetry, useAccessMode, useAppStateListener, useCommit } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';
import { useServices } from '@/store';

export type SessionSubject = Pick<ExerciseSession, 'kind'> &
  Partial<Pick<ExerciseSession, 'stepId' | 'practiceId'>>;

type SessionChanges = Partial<
  Pick<
    ExerciseSession,
    'durationSec' | 'completed' | 'emotion' | 'intensityBefore' | 'intensityAfter'
  >
>;

/** Resolves to the stored session that a screen may continue. */
export type SessionLoader = (repository: Repository) => Promise<ExerciseSession | null>;

/**
 * The only writer of ExerciseSession. The first update starts a session, and later ones rewrite it
 * until it is closed or its day has passed. Nothing is written while access is restricted.
 * loadSession is called once, on mount.
 */
export function useSessionRecorder(subject: SessionSubject, loadSession?: SessionLoader) {
  const { repository } = useServices();
  const commit = useCommit();
  const isRestricted = useAccessMode() === 'restricted';
  const [session, setSession] = useState<ExerciseSession | null>(null);
  const [isLoading, setIsLoading] = useState(loadSession !== undefined);
  // One slot per session, so that a late retry writes that session's latest state.
  const slotRef = useRef({ session });

  function replaceSession(nextSession: ExerciseSession | null) {
    slotRef.current = { session: nextSession };
    setSession(nextSession);
  }

  function saveSlot(slot: typeof slotRef.current) {
    if (isRestricted || !slot.session) return;
    commit([{ operation: 'save', type: 'exerciseSession', record: slot.session }]).catch(() =>
      presentSessionRetry(() => saveSlot(slot))
    );
  }

  function updateSession(changes: SessionChanges) {
    const slot = slotRef.current;
    const startedAt = new Date(Date.now() - (changes.durationSec ?? 0) * 1000);
    slot.session = {
      ...(slot.session ?? createExerciseSession(subject, startedAt)),
      ...changes,
      updatedAt: new Date().toISOString(),
    };
    setSession(slot.session);
    saveSlot(slot);
  }

  function addProgress(addedSec: number, hasFinished: boolean) {
    const { durationSec = 0, completed = false } = slotRef.current.session ?? {};
    updateSession({ durationSec: durationSec + addedSec, completed: completed || hasFinished });
  }

  function resumeSession(stored: ExerciseSession | null) {
    const isSameSubject = stored?.stepId === (subject.stepId ?? null);
    if (isSameSubject && !slotRef.current.session && canContinueSession(stored, new Date())) {
      replaceSession(stored);
    }
    setIsLoading(false);
  }

  const startLoading = useEffectEvent(() => {
    loadSession?.(repository).then(resumeSession, () => resumeSession(null));
  });
  useEffect(() => startLoading(), []);

  useAppStateListener((appState) => {
    if (appState === 'active' && session && !canContinueSession(session, new Date())) {
      replaceSession(null);
    }
  });

  return {
    session,
    isLoading,
    /** Unlike `session`, reflects updates made since the last render. */
    getSession: () => slotRef.current.session,
    updateSession,
    addProgress,
    closeSession: () => replaceSession(null),
  };
}
