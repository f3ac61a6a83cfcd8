import {
  DAYS_PER_WEEK,
  MONTH_NAMES,
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from '../rules/localDate';

/** Months since January of year 0, so that months add and compare as numbers. */
export type CalendarMonth = number;

export function toCalendarMonth(localDate: LocalDate): CalendarMonth {
  return Number(localDate.slice(0, 4)) * 12 + Number(localDate.slice(5, 7)) - 1;
}

/** Formats as "May 2026". */
export function formatCalendarMonth(month: CalendarMonth): string {
  return `${MONTH_NAMES[month % 12]} ${Math.floor(month / 12)}`;
}

/** Day 0 is the last day of the month before. */
function getDateInMonth(month: CalendarMonth, day: number): LocalDate {
  return toLocalDate(new Date(Math.floor(month / 12), month % 12, day, 12));
}

/** Returns the month's first and last days. */
export function getCalendarMonthBounds(month: CalendarMonth) {
  return { min: getDateInMonth(month, 1), max: getDateInMonth(month + 1, 0) };
}

/** Returns weeks from Monday to Sunday, with null for each day of another month. */
export function listCalendarWeeks(month: CalendarMonth): (LocalDate | null)[][] {
  const { min, max } = getCalendarMonthBounds(month);
  const dayCount = parseLocalDate(max).getDate();
  const leadingCount = (parseLocalDate(min).getDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + dayIndex - leadingCount + 1;
      return day >= 1 && day <= dayCount ? getDateInMonth(month, day) : null;
    })
  );
}
