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

function getSortKey({ dueDate, createdAt, id }: Action): string {
  return [dueDate ?? MAX_LOCAL_DATE, createdAt, id].join();
}

function isCurrentAction({ status, doneAt, updatedAt }: Action, today: LocalDate): boolean {
  return status === 'planned' || toLocalDate(new Date(doneAt ?? updatedAt)) === today;
}

/**
 * Returns each action that is planned or was finished today, once. They are ordered by due date and
 * then by age, so a row does not move when it is checked.
 */
export function listCurrentActions(actions: readonly Action[], today: LocalDate): Action[] {
  return [...new Map(actions.map((action) => [action.id, action])).values()]
    .filter((action) => isCurrentAction(action, today))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}
