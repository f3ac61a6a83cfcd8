import type { CheckIn } from '../records';
import { addDays, type LocalDate } from './localDate';

export const MOOD_CHART_DAY_COUNT = 30;

const LOWEST_MOOD = 1;
const GROUNDING_OFFER_DURATION_MS = 3_600_000;

export interface DailyMood {
  localDate: LocalDate;
  meanMood: number;
}

/** The charted range ends on today, inclusive. */
export function getMoodChartStartDate(today: LocalDate): LocalDate {
  return addDays(today, 1 - MOOD_CHART_DAY_COUNT);
}

/** Returns one mean for each local day that has a check-in, oldest first. */
export function calculateDailyMoods(
  moodCounts: readonly (Pick<CheckIn, 'localDate' | 'mood'> & { count: number })[]
): DailyMood[] {
  const totalsByDate = new Map<LocalDate, { sum: number; count: number }>();
  for (const { localDate, mood, count } of moodCounts) {
    const total = totalsByDate.get(localDate) ?? { sum: 0, count: 0 };
    totalsByDate.set(localDate, { sum: total.sum + mood * count, count: total.count + count });
  }
  return [...totalsByDate]
    .map(([localDate, { sum, count }]) => ({ localDate, meanMood: sum / count }))
    .sort((first, second) => (first.localDate < second.localDate ? -1 : 1));
}

/** True within an hour of a check-in with the lowest mood. */
export function isRecentLowestMood({ mood, at }: Pick<CheckIn, 'mood' | 'at'>, now: Date): boolean {
  // now can precede at when the caller sampled the clock before the save.
  const differenceMs = Math.abs(now.getTime() - Date.parse(at));
  return mood === LOWEST_MOOD && differenceMs < GROUNDING_OFFER_DURATION_MS;
}
