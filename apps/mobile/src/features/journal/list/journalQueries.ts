import type {
  JournalEntrySummary,
  Page,
  PageRequest,
  Repository,
} from '@/services/repository/Repository';

const YEAR_LENGTH = 'YYYY'.length;
const MONTH_LENGTH = 'YYYY-MM'.length;

export interface JournalRow {
  id: string;
  entry: JournalEntrySummary;
  /** As YYYY-MM. Set on the first row of each month. */
  headingMonth: string | null;
}

export interface JournalView {
  searchText: string;
  /** As YYYY-MM. Later entries are left out. */
  startMonth: string | null;
}

/** The cursor is the month of the previous row, followed by the repository's cursor. */
export async function listJournalRows(
  repository: Repository,
  { cursor, limit }: PageRequest,
  { searchText, startMonth }: JournalView
): Promise<Page<JournalRow>> {
  const { items, nextCursor } = await repository.listJournalPage(
    { cursor: cursor?.slice(MONTH_LENGTH) ?? null, limit },
    searchText,
    startMonth === null ? {} : { localDate: { max: `${startMonth}-31` } }
  );
  let previousMonth = cursor?.slice(0, MONTH_LENGTH) ?? '';
  const rows = items.map((entry) => {
    const month = entry.localDate.slice(0, MONTH_LENGTH);
    const headingMonth = month === previousMonth ? null : month;
    previousMonth = month;
    return { id: entry.id, entry, headingMonth };
  });
  return { items: rows, nextCursor: nextCursor && previousMonth + nextCursor };
}

/** Lists the distinct prefixes of localDate within bounds, newest first, at one index seek each. */
async function listDatePrefixes(
  repository: Repository,
  prefixLength: number,
  bounds: { min?: string; max?: string }
): Promise<string[]> {
  const request = { cursor: null, limit: 1 };
  const [entry] = (await repository.journalEntry.listPage(request, { localDate: bounds })).items;
  if (!entry) return [];
  // A prefix sorts before every date that starts with it.
  const prefix = entry.localDate.slice(0, prefixLength);
  return [
    prefix,
    ...(await listDatePrefixes(repository, prefixLength, { ...bounds, max: prefix })),
  ];
}

export function listEntryYears(repository: Repository): Promise<string[]> {
  return listDatePrefixes(repository, YEAR_LENGTH, {});
}

export function listEntryMonths(repository: Repository, year: string): Promise<string[]> {
  return listDatePrefixes(repository, MONTH_LENGTH, { min: year, max: `${year}-12-31` });
}

/** False for an entry that no longer exists. */
export async function isEntryHidden(
  repository: Repository,
  id: string,
  { searchText, startMonth }: JournalView
): Promise<boolean> {
  const entry = await repository.journalEntry.get(id);
  if (!entry) return false;
  if (startMonth !== null) return entry.localDate.slice(0, MONTH_LENGTH) > startMonth;
  const matches = await repository.listJournalPage({ cursor: null, limit: 1 }, searchText, { id });
  return matches.items.length === 0;
}
