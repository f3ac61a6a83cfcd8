import { foldForSearch, type AnyRecord, type JournalEntry } from '@linden/shared';

import type { SqlCondition } from './conditions';
import { buildUpsert } from './rows';
import type { SqlStatement } from './SqlDriver';

type SearchableEntry = Pick<JournalEntry, 'id' | 'prompt' | 'text'>;

/** SQLite limits the depth of an expression. Later terms are ignored. */
const MAX_TERM_COUNT = 200;

export function foldEntry({ prompt, text }: SearchableEntry): string {
  return foldForSearch(`${prompt ?? ''}\n${text}`);
}

/** The folded text has its own table, so that a search scans nothing else. */
export function buildSearchUpsert(entries: readonly AnyRecord[]): SqlStatement {
  const rows = (entries as SearchableEntry[]).map((entry) => ({
    id: entry.id,
    foldedText: foldEntry(entry),
  }));
  return buildUpsert('journalSearch', ['id', 'foldedText'], rows);
}

/** Returns the conditions that a journalEntry row meets when it contains every term. */
export function buildSearchConditions(terms: readonly string[]): SqlCondition[] {
  if (terms.length === 0) return [];
  const params = terms.slice(0, MAX_TERM_COUNT);
  const termTests = params.map(() => 'instr(foldedText, ?)').join(' AND ');
  return [
    {
      sql: `(SELECT ${termTests} FROM journalSearch WHERE journalSearch.id = journalEntry.id)`,
      params,
    },
  ];
}
