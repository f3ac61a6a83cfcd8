/** A calendar day in the device's time zone, as YYYY-MM-DD. Sorts chronologically. */
export type LocalDate = string;

const MS_PER_DAY = 86_400_000;

export const DAYS_PER_WEEK = 7;

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

/** Indexed like Date.getDay(): 0 is Sunday. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export function toLocalDate(date: Date): LocalDate {
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

/** Returns local noon, which no daylight-saving transition moves to another day. */
export function parseLocalDate(localDate: LocalDate): Date {
  const year = Number(localDate.slice(0, 4));
  const month = Number(localDate.slice(5, 7));
  const day = Number(localDate.slice(8, 10));
  return new Date(year, month - 1, day, 12);
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  const date = parseLocalDate(localDate);
  date.setDate(date.getDate() + dayCount);
  return toLocalDate(date);
}

/** Returns the same day monthCount months later, or the last day of a shorter month. */
export function addMonths(localDate: LocalDate, monthCount: number): LocalDate {
  const date = parseLocalDate(localDate);
  const dayOfMonth = date.getDate();
  date.setMonth(date.getMonth() + monthCount);
  if (date.getDate() !== dayOfMonth) date.setDate(0);
  return toLocalDate(date);
}

/** Negative when endDate is before startDate. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  const differenceMs = parseLocalDate(endDate).getTime() - parseLocalDate(startDate).getTime();
  return Math.round(differenceMs / MS_PER_DAY);
}

/** Formats as "27 May 2026". */
export function formatLocalDate(localDate: LocalDate): string {
  const date = parseLocalDate(localDate);
  return `${date.getDate()} ${MONTH_NAMES[date.getMonth()]} ${date.getFullYear()}`;
}

/** Formats as "Wednesday 27 May 2026". */
export function formatDateWithWeekday(localDate: LocalDate): string {
  return `${WEEKDAY_NAMES[parseLocalDate(localDate).getDay()]} ${formatLocalDate(localDate)}`;
}
