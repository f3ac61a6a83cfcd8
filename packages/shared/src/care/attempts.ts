import type { ApproachAttempt } from '../records';
import { canContinueSession } from '../rules/exerciseSession';

/** An attempt dated after now came from a wrong clock, and is never the latest. */
export function findLatestAttempt(
  attempts: readonly ApproachAttempt[],
  now: Date
): ApproachAttempt | undefined {
  return attempts
    .filter(({ createdAt }) => Date.parse(createdAt) <= now.getTime())
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .at(-1);
}

/** An attempt expires as a session does, because a second rating would then mean little. */
export function isAttemptOpen(attempt: ApproachAttempt, now: Date): boolean {
  return attempt.status === 'started' && canContinueSession(attempt, now);
}
