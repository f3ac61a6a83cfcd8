import {
  countDaysBetween,
  formatLocalDate,
  MONTH_NAMES,
  parseLocalDate,
  type LocalDate,
} from './localDate';

/** Formats as "27 May". */
export function formatDayAndMonth(localDate: LocalDate): string {
  const date = parseLocalDate(localDate);
  return `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}`;
}

/** Formats as "today", "tomorrow", "yesterday", "27 May" or, in another year, "27 May 2026". */
export function formatRelativeDate(localDate: LocalDate, today: LocalDate): string {
  const dayOffset = countDaysBetween(today, localDate);
  if (dayOffset === -1) return 'yesterday';
  if (dayOffset === 0) return 'today';
  if (dayOffset === 1) return 'tomorrow';

  const isSameYear =
    parseLocalDate(localDate).getFullYear() === parseLocalDate(today).getFullYear();
  return isSameYear ? formatDayAndMonth(localDate) : formatLocalDate(localDate);
}
