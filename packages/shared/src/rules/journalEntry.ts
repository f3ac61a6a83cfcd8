import { createRecordId, type JournalEntry } from '../records';
import { toLocalDate } from './localDate';

export function getEntryTitle({ prompt }: Pick<JournalEntry, 'prompt'>): string {
  return prompt ?? 'Free entry';
}

export function createJournalEntry(
  { stepId, prompt, text }: Pick<JournalEntry, 'stepId' | 'prompt' | 'text'>,
  now: Date
): JournalEntry {
  const createdAt = now.toISOString();
  const localDate = toLocalDate(now);
  return { id: createRecordId(), stepId, prompt, text, localDate, createdAt, updatedAt: createdAt };
}
