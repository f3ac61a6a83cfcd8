import type { ImportantDate } from '../records';
import { formatDayAndMonth } from '../rules/dateLabels';
import {
  countDaysBetween,
  parseLocalDate,
  toLocalDate,
  WEEKDAY_NAMES,
  type LocalDate,
} from '../rules/localDate';
import type { DayPlan } from './dayPlan';

export const NOTICE_DAYS = 7;

export interface UpcomingDate {
  importantDate: ImportantDate;
  occurrence: LocalDate;
  daysUntil: number;
  /** Null unless the plan was made for this occurrence. */
  plan: DayPlan | null;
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

export function getUpcomingDate(importantDate: ImportantDate, today: LocalDate): UpcomingDate {
  const occurrence = getNextOccurrence(importantDate.date, today);
  const plan = importantDate.plan?.occurrence === occurrence ? importantDate.plan : null;
  return { importantDate, occurrence, daysUntil: countDaysBetween(today, occurrence), plan };
}

/** Returns the plan to store when importantDate moves to newDate. A past occurrence's stays as it is. */
export function moveDayPlan(
  importantDate: ImportantDate,
  newDate: LocalDate,
  today: LocalDate
): DayPlan | null {
  const { plan } = getUpcomingDate(importantDate, today);
  return plan ? { ...plan, occurrence: getNextOccurrence(newDate, today) } : importantDate.plan;
}

/**
 * todaysDates includes dismissed dates. Of the others within NOTICE_DAYS, pendingDate is the nearest
 * that is today or has no plan, and plannedDate the nearest that has one.
 */
export function selectUpcomingDates(importantDates: readonly ImportantDate[], today: LocalDate) {
  const upcomingDates = importantDates
    .map((importantDate) => getUpcomingDate(importantDate, today))
    .filter(({ daysUntil }) => daysUntil <= NOTICE_DAYS)
    .sort((first, second) => first.daysUntil - second.daysUntil);
  const offeredDates = upcomingDates.filter(
    ({ importantDate, occurrence }) => importantDate.dismissedOccurrence !== occurrence
  );
  return {
    todaysDates: upcomingDates.filter(({ daysUntil }) => daysUntil === 0),
    pendingDate: offeredDates.find(({ daysUntil, plan }) => daysUntil === 0 || plan === null),
    plannedDate: offeredDates.find(({ plan }) => plan !== null),
  };
}

/** Formats as "Today", "Tomorrow" or "Monday 11 January". */
export function formatUpcomingDay({ occurrence, daysUntil }: UpcomingDate): string {
  const weekday = WEEKDAY_NAMES[parseLocalDate(occurrence).getDay()];
  return ['Today', 'Tomorrow'][daysUntil] ?? `${weekday} ${formatDayAndMonth(occurrence)}`;
}
