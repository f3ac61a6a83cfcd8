import type { SessionLoader } from '@/features/sessions';
import { useRecords } from '@/hooks';

/** Bounds the query. canContinueSession decides within it. */
const MAX_SESSION_AGE_MS = 2 * 86_400_000;

/** A step continues its latest session, finished or not, until Mark complete. */
export function useStepSessionLoader(stepId: string | null): SessionLoader | undefined {
  const progress = useRecords('stepProgress').find((record) => record.stepId === stepId);
  if (stepId === null) return undefined;

  return async ({ exerciseSession }) => {
    const now = new Date().toISOString();
    const startedAt = { min: new Date(Date.now() - MAX_SESSION_AGE_MS).toISOString(), max: now };
    const page = await exerciseSession.listPage({ cursor: null, limit: 1 }, { stepId, startedAt });
    const [session] = page.items;
    if (!session) return null;

    const completedAt = progress?.completedAt ?? '';
    const isClosed = completedAt >= session.startedAt && completedAt <= now;
    return isClosed ? null : session;
  };
}
