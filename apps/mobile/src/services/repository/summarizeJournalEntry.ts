import { createSearchExcerpt, type JournalEntry } from '@linden/shared';

import type { JournalEntrySummary } from './Repository';

const MAX_FIRST_LINE_LENGTH = 160;

function getFirstLine(text: string): string {
  const line = /[^\s\p{Cf}].*/u.exec(text)?.[0].trimEnd() ?? '';
  if (line.length <= MAX_FIRST_LINE_LENGTH) return line;
  // The slice can end in the first half of a surrogate pair.
  const truncatedLine = line.slice(0, MAX_FIRST_LINE_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
  return `${truncatedLine.trimEnd()}…`;
}

export function summarizeJournalEntry(
  { text, ...fields }: JournalEntry,
  searchTerms: readonly string[]
): JournalEntrySummary {
  const excerpt = searchTerms.length === 0 ? null : createSearchExcerpt(text, searchTerms);
  return { ...fields, firstLine: getFirstLine(text), excerpt };
}
