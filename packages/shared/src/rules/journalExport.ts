import type { JournalEntry } from '../records';
import { formatLocalDate, formatDateWithWeekday, type LocalDate } from './localDate';

// Without it, some editors decode accents and emoji with a legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
const ENTRY_SEPARATOR = `\n\n${'-'.repeat(30)}\n\n`;

type ExportedEntry = Pick<JournalEntry, 'localDate' | 'prompt' | 'text'>;

function formatEntry({ localDate, prompt, text }: ExportedEntry): string {
  const promptLine = prompt === null ? '' : `Prompt: ${prompt}\n`;
  return `${formatDateWithWeekday(localDate)}\n${promptLine}\n${text}`;
}

/** Formats entries as plain text, in the given order, with each entry's text unchanged. */
export function formatJournalExport(entries: readonly ExportedEntry[], today: LocalDate): string {
  const header = `My journal\nExported from Linden on ${formatLocalDate(today)}`;
  return `${BYTE_ORDER_MARK}${[header, ...entries.map(formatEntry)].join(ENTRY_SEPARATOR)}\n`;
}

export function getJournalExportFileName(today: LocalDate): string {
  return `linden-journal-${today}.txt`;
}
