import { addDays, countDaysBetween, type LocalDate } from '../rules/localDate';
import { calculateMeanMood, type DailyMood } from '../rules/moods';
import { toCalendarMonth } from './calendarMonth';

/** Each range ends on today, inclusive, and has at most one point per interval. */
export const CHART_RANGES = {
  thirtyDays: { dayCount: 30, interval: 'day' },
  threeMonths: { dayCount: 91, interval: 'week' },
  year: { dayCount: 365, interval: 'month' },
} as const;

export type ChartRange = keyof typeof CHART_RANGES;

export interface ChartPoint {
  /** The interval's index, from 0 at the start of the range. */
  index: number;
  /** The first and last days of the interval that have a check-in. */
  firstDate: LocalDate;
  lastDate: LocalDate;
  meanMood: number;
}

export interface MoodSeries {
  range: ChartRange;
  startDate: LocalDate;
  endDate: LocalDate;
  intervalCount: number;
  /** Oldest first. An interval without check-ins has no point. */
  points: ChartPoint[];
}

export function getMoodChartStartDate(today: LocalDate, range: ChartRange = 'thirtyDays') {
  return addDays(today, 1 - CHART_RANGES[range].dayCount);
}

export function getChartBounds(range: ChartRange, today: LocalDate) {
  return { min: getMoodChartStartDate(today, range), max: today };
}

function getIntervalIndex(
  { range, startDate, endDate }: Pick<MoodSeries, 'range' | 'startDate' | 'endDate'>,
  localDate: LocalDate
): number {
  switch (CHART_RANGES[range].interval) {
    case 'day':
      return countDaysBetween(startDate, localDate);
    case 'week':
      return Math.floor(countDaysBetween(startDate, localDate) / 7);
    case 'month':
      // Counted back from endDate, so that the axis has 13 months even when the range touches 12.
      return 12 + toCalendarMonth(localDate) - toCalendarMonth(endDate);
  }
}

/** dailyMoods must lie within the range, oldest first. Every day has the same weight. */
export function buildMoodSeries(
  dailyMoods: readonly DailyMood[],
  range: ChartRange,
  today: LocalDate
): MoodSeries {
  const axis = { range, startDate: getMoodChartStartDate(today, range), endDate: today };
  const daysByIndex = new Map<number, [DailyMood, ...DailyMood[]]>();
  for (const day of dailyMoods) {
    const index = getIntervalIndex(axis, day.localDate);
    const days = daysByIndex.get(index);
    if (days) days.push(day);
    else daysByIndex.set(index, [day]);
  }

  const points = [...daysByIndex].map(([index, days]) => ({
    index,
    firstDate: days[0].localDate,
    lastDate: (days.at(-1) ?? days[0]).localDate,
    meanMood: calculateMeanMood(days),
  }));
  return { ...axis, intervalCount: getIntervalIndex(axis, today) + 1, points };
}
