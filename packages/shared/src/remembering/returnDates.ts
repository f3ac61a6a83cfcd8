import type { EntryKind } from '../records';
import { parseLocalDate, toLocalDate, type LocalDate } from '../rules/localDate';

/** Returns the same day monthCount months later, or the last day of a shorter month. */
export function getReturnDate(startDate: LocalDate, monthCount: number): LocalDate {
  const date = parseLocalDate(startDate);
  const dayOfMonth = date.getDate();
  date.setMonth(date.getMonth() + monthCount);
  if (date.getDate() !== dayOfMonth) date.setDate(0);
  return toLocalDate(date);
}

export function getDefaultReturnDate(kind: EntryKind, startDate: LocalDate): LocalDate | null {
  return kind === 'selfLetter' ? getReturnDate(startDate, 12) : null;
}
