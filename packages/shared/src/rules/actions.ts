import type { Action } from '../records';
import { toLocalDate, type LocalDate } from './localDate';

/** Sorts after every real due date. */
const MAX_LOCAL_DATE = '9999-12-31';

export function isActionOverdue({ status, dueDate }: Action, today: LocalDate): boolean {
  return status === 'planned' && dueDate !== null && dueDate < today;
}

/** doneAt is non-null only for 'done', and is kept when the action was already done. */
export function setActionStatus(
  action: Action,
  status: Action['status'],
  timestamp: string
): Action {
  const doneAt = status === 'done' ? (action.doneAt ?? timestamp) : null;
  return { ...action, status, doneAt, updatedAt: timestamp };
}

function getDueTimeMs(action: Action): number {
  return Date.parse(action.dueDate ?? MAX_LOCAL_DATE);
}

function getFinishTimeMs(action: Action): number {
  return Date.parse(action.doneAt ?? action.updatedAt);
}

/**
 * currentActions are planned or were finished today, earliest due date first, so a row does not
 * move when it is checked. pastActions are the rest, most recently finished first.
 */
export function partitionActions(actions: readonly Action[], today: LocalDate) {
  const isCurrent = (action: Action) =>
    action.status === 'planned' || toLocalDate(new Date(getFinishTimeMs(action))) === today;

  return {
    currentActions: actions
      .filter(isCurrent)
      .sort((first, second) => getDueTimeMs(first) - getDueTimeMs(second)),
    pastActions: actions
      .filter((action) => !isCurrent(action))
      .sort((first, second) => getFinishTimeMs(second) - getFinishTimeMs(first)),
  };
}
