import { createRecordId, type EntryKind, type JournalEntry } from '../records';
import { formatDateWithWeekday, toLocalDate, type LocalDate } from './localDate';
import { formatLocalTime, toLocalTime } from './time';

const KIND_TITLES: Record<EntryKind, string> = {
  entry: 'Free entry',
  memory: 'A memory',
  partnerLetter: 'A letter',
  selfLetter: 'A letter to myself',
  hardDayNote: 'Your note for a hard day',
};

export function getEntryTitle({ prompt, kind }: Pick<JournalEntry, 'prompt' | 'kind'>): string {
  return prompt ?? KIND_TITLES[kind];
}

/** Formats as "Wednesday 27 May 2026, 8:00 am", or without the time when it is unknown. */
export function formatEntryDate(entry: Pick<JournalEntry, 'localDate' | 'localTime'>): string {
  const dateText = formatDateWithWeekday(entry.localDate);
  return entry.localTime ? `${dateText}, ${formatLocalTime(entry.localTime)}` : dateText;
}

export function createJournalEntry(
  fields: Pick<JournalEntry, 'stepId' | 'prompt' | 'text' | 'kind' | 'returnDate'>,
  now: Date
): JournalEntry {
  const createdAt = now.toISOString();
  return {
    ...fields,
    id: createRecordId(),
    localDate: toLocalDate(now),
    localTime: toLocalTime(now),
    createdAt,
    updatedAt: createdAt,
  };
}

/** An entry has a clock time only on the day that it was written. */
export function setEntryDate(entry: JournalEntry, localDate: LocalDate): JournalEntry {
  if (localDate === entry.localDate) return entry;
  const createdAt = new Date(entry.createdAt);
  const localTime = toLocalDate(createdAt) === localDate ? toLocalTime(createdAt) : null;
  return { ...entry, localDate, localTime };
}
