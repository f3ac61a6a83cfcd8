import {
  canContinueSession,
  createRecordId,
  toLocalDate,
  type ApproachAttempt,
} from '@linden/shared';
import { useState } from 'react';

import {
  presentSaveFailure,
  useAppStateListener,
  useAsyncAction,
  useCloseScreen,
  useCommit,
} from '@/hooks';

/** Each change shows at once, so that a failed write can never keep her from stopping. */
export function useAttempt(stepId: string, openAttempt: ApproachAttempt | null) {
  const commit = useCommit();
  const closeScreen = useCloseScreen();
  const [attempt, setAttempt] = useState(openAttempt);

  useAppStateListener((appState) => {
    const hasExpired = attempt && !canContinueSession(attempt, new Date());
    if (appState === 'active' && hasExpired) setAttempt(null);
  });

  const saveAttempt = (record: ApproachAttempt) =>
    commit([{ operation: 'save', type: 'approachAttempt', record }]);

  function updateAttempt(fields: Omit<ApproachAttempt, 'updatedAt'>) {
    const record = { ...fields, updatedAt: new Date().toISOString() };
    setAttempt(record);
    saveAttempt(record).catch(presentSaveFailure);
  }

  function startAttempt(intensityBefore: number) {
    const now = new Date();
    updateAttempt({
      id: createRecordId(),
      stepId,
      status: 'started',
      intensityBefore,
      intensityAfter: null,
      localDate: toLocalDate(now),
      createdAt: now.toISOString(),
    });
  }

  const saveAndClose = useAsyncAction(async () => {
    if (attempt) await saveAttempt(attempt);
    closeScreen();
  });

  return { attempt, startAttempt, updateAttempt, saveAndClose };
}
