import { MOOD_LABELS } from '../content/labels';
import type { CheckIn } from '../records';
import { addDays, toLocalDate, type LocalDate } from './localDate';

export const MOODS = { veryHard: 1, hard: 2, gettingBy: 3, allRight: 4, good: 5 } as const;

export const GROUNDING_OFFER_DURATION_MS = 3_600_000;

export interface DailyMood {
  localDate: LocalDate;
  meanMood: number;
}

export function getMoodLabel(mood: number): string {
  const label = MOOD_LABELS[mood - 1];
  if (!label) throw new RangeError(`mood must be an integer from 1 to 5, received ${mood}.`);
  return label;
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

export function calculateMeanMood(dailyMoods: readonly DailyMood[]): number {
  return dailyMoods.reduce((sum, { meanMood }) => sum + meanMood, 0) / dailyMoods.length;
}

/** Returns the mood nearest to meanMood. A tie goes to the harder one. */
export function roundMood(meanMood: number): number {
  return Math.ceil(meanMood - 0.5);
}

/** True for durationMs after checkIn was made or edited, if it is for today or yesterday. */
export function isRecentCheckIn(checkIn: CheckIn, now: Date, durationMs: number): boolean {
  // now can precede a timestamp when the caller sampled the clock before the save.
  const isRecent = (timestamp: string) =>
    Math.abs(now.getTime() - Date.parse(timestamp)) < durationMs;
  return (
    checkIn.localDate >= addDays(toLocalDate(now), -1) &&
    [checkIn.at, checkIn.updatedAt].some(isRecent)
  );
}

export function isRecentLowestMood(checkIn: CheckIn, now: Date): boolean {
  return (
    checkIn.mood === MOODS.veryHard && isRecentCheckIn(checkIn, now, GROUNDING_OFFER_DURATION_MS)
  );
}
