import type { ImportantDate } from '../records';
import { countDaysBetween, parseLocalDate, toLocalDate, type LocalDate } from '../rules/localDate';

const NOTICE_DAYS = 7;

export interface UpcomingDate {
  importantDate: ImportantDate;
  occurrence: LocalDate;
  daysUntil: number;
}

/** 29 February falls on 28 February in a common year. */
function getOccurrenceInYear(date: LocalDate, year: number): LocalDate {
  const occurrence = `${year}${date.slice(4)}`;
  return toLocalDate(parseLocalDate(occurrence)) === occurrence ? occurrence : `${year}-02-28`;
}

function getNextOccurrence(date: LocalDate, today: LocalDate): LocalDate {
  const year = parseLocalDate(today).getFullYear();
  const occurrence = getOccurrenceInYear(date, year);
  return occurrence >= today ? occurrence : getOccurrenceInYear(date, year + 1);
}

/** Returns the nearest date within NOTICE_DAYS whose occurrence has not been dismissed. */
export function findUpcomingDate(
  importantDates: readonly ImportantDate[],
  today: LocalDate
): UpcomingDate | undefined {
  return importantDates
    .map((importantDate) => {
      const occurrence = getNextOccurrence(importantDate.date, today);
      return { importantDate, occurrence, daysUntil: countDaysBetween(today, occurrence) };
    })
    .filter(({ daysUntil }) => daysUntil <= NOTICE_DAYS)
    .sort((left, right) => left.daysUntil - right.daysUntil)
    .find(({ importantDate, occurrence }) => importantDate.dismissedOccurrence !== occurrence);
}
