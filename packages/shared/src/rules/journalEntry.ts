import type { JournalEntry } from '../records';

export function getEntryTitle({ prompt }: Pick<JournalEntry, 'prompt'>): string {
  return prompt ?? 'Free entry';
}
