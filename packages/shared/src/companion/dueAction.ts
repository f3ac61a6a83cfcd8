import { MAX_LENGTH, type Action } from '../records';
import { addDays, type LocalDate } from '../rules/localDate';

/** Home keeps showing an action for this many days after its due date. */
export const MAX_OVERDUE_DAYS = 6;

const SMALLER_VERSIONS = ['Five minutes only', 'Just the first step', 'With some help'];

export function getDueDateRange(today: LocalDate): { min: LocalDate; max: LocalDate } {
  return { min: addDays(today, -MAX_OVERDUE_DAYS), max: today };
}

/** Returns the planned action in getDueDateRange with the latest due date. The first wins a tie. */
export function selectDueAction(actions: readonly Action[], today: LocalDate): Action | undefined {
  for (let dayCount = 0; dayCount <= MAX_OVERDUE_DAYS; dayCount += 1) {
    const date = addDays(today, -dayCount);
    const action = actions.find(({ status, dueDate }) => status === 'planned' && dueDate === date);
    if (action) return action;
  }
  return undefined;
}

function formatSuffix(label: string): string {
  return ` (${label.toLowerCase()})`;
}

/** Each version replaces the suffix of an earlier one. A version that is too long is omitted. */
export function listSmallerVersions(actionText: string): { label: string; text: string }[] {
  const suffix = SMALLER_VERSIONS.map(formatSuffix).find((text) => actionText.endsWith(text));
  const baseText = (suffix ? actionText.slice(0, -suffix.length) : actionText).trim();
  if (baseText === '') return [];
  return SMALLER_VERSIONS.map((label) => ({ label, text: baseText + formatSuffix(label) })).filter(
    ({ text }) => text.length <= MAX_LENGTH.actionText
  );
}
