import { isBlank, type AnyRecord, type JournalEntry } from '../records';
import { formatEntryDate } from './journalEntry';
import { formatLocalDate, type LocalDate } from './localDate';

// Without it, some editors decode accents and emoji with a legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
const ENTRY_SEPARATOR = `\n\n${'-'.repeat(30)}\n\n`;

type ExportedEntry = Pick<JournalEntry, 'localDate' | 'localTime' | 'prompt' | 'text'>;

function formatEntry({ prompt, text, ...dateFields }: ExportedEntry): string {
  const promptLine = prompt === null ? '' : `Prompt: ${prompt}\n`;
  return `${formatEntryDate(dateFields)}\n${promptLine}\n${text}`;
}

function formatDamagedEntry({ text }: AnyRecord): string {
  return typeof text === 'string' && !isBlank(text)
    ? `A damaged entry\n\n${text}`
    : 'A damaged entry, whose words could not be read';
}

/**
 * Formats entries as plain text, in the given order, with each entry's text unchanged.
 * damagedEntries are rows that failed validation, and come last.
 */
export function formatJournalExport(
  entries: readonly ExportedEntry[],
  today: LocalDate,
  damagedEntries: readonly AnyRecord[] = []
): string {
  const header = `My journal\nExported from Linden on ${formatLocalDate(today)}`;
  const sections = [header, ...entries.map(formatEntry), ...damagedEntries.map(formatDamagedEntry)];
  return `${BYTE_ORDER_MARK}${sections.join(ENTRY_SEPARATOR)}\n`;
}

export function getJournalExportFileName(today: LocalDate): string {
  return `linden-journal-${today}.txt`;
}
