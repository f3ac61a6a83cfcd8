import type { EntryKind } from '../records/declarations/journal';
import { addMonths, type LocalDate } from '../rules/localDate';

export function getDefaultReturnDate(kind: EntryKind, startDate: LocalDate): LocalDate | null {
  return kind === 'selfLetter' ? addMonths(startDate, 12) : null;
}
