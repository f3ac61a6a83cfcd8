import type { SupportDismissal } from '../records';
import { addDays, countDaysBetween, toLocalDate, type LocalDate } from '../rules/localDate';
import { MOODS, roundMood, type DailyMood } from '../rules/moods';

/** Most check-in days of the last weeks averaged Hard or worse. Day counts include both ends. */
export const SUSTAINED_THRESHOLDS = {
  windowDayCount: 21,
  minCheckInDayCount: 5,
  minSpanDayCount: 12,
  minHardDayRatio: 4 / 5,
} as const;

/** The latest check-in days were all Very hard. */
export const ACUTE_THRESHOLDS = {
  checkInDayCount: 3,
  /** From the first day to the last. Seven admits Monday, Thursday and the next Monday. */
  maxDaysApart: 7,
  /** From the last day to today. The offer must outlast the wait until her next visit. */
  maxDaysSinceLatest: 6,
} as const;

export const DISMISSAL_THRESHOLDS = {
  durationDayCount: 14,
  /** This many Very hard days after the day of the dismissal end it early. */
  veryHardDayCount: 3,
} as const;

export type LowMoodPattern = 'sustained' | 'acute';

/** The days that detectLowMoodPattern reads, inclusive. */
export function getLowMoodWindow(today: LocalDate) {
  return { min: addDays(today, 1 - SUSTAINED_THRESHOLDS.windowDayCount), max: today };
}

function isVeryHardDay({ meanMood }: DailyMood): boolean {
  return roundMood(meanMood) === MOODS.veryHard;
}

function countDaysFromFirstToLast(days: readonly DailyMood[]): number {
  const first = days.at(0);
  const last = days.at(-1);
  return first && last ? countDaysBetween(first.localDate, last.localDate) : 0;
}

function hasSustainedPattern(days: readonly DailyMood[]): boolean {
  const hardDayCount = days.filter(({ meanMood }) => meanMood <= MOODS.hard).length;
  return (
    days.length >= SUSTAINED_THRESHOLDS.minCheckInDayCount &&
    countDaysFromFirstToLast(days) + 1 >= SUSTAINED_THRESHOLDS.minSpanDayCount &&
    hardDayCount / days.length >= SUSTAINED_THRESHOLDS.minHardDayRatio
  );
}

function hasAcutePattern(days: readonly DailyMood[], today: LocalDate): boolean {
  const latestDays = days.slice(-ACUTE_THRESHOLDS.checkInDayCount);
  const recentStartDate = addDays(today, -ACUTE_THRESHOLDS.maxDaysSinceLatest);
  return (
    latestDays.length === ACUTE_THRESHOLDS.checkInDayCount &&
    latestDays.every(isVeryHardDay) &&
    countDaysFromFirstToLast(latestDays) <= ACUTE_THRESHOLDS.maxDaysApart &&
    latestDays.some(({ localDate }) => localDate >= recentStartDate)
  );
}

/** dailyMoods must be ordered oldest first. Days after today are ignored. */
export function detectLowMoodPattern(
  dailyMoods: readonly DailyMood[],
  today: LocalDate
): LowMoodPattern | null {
  const { min, max } = getLowMoodWindow(today);
  const days = dailyMoods.filter(({ localDate }) => localDate >= min && localDate <= max);
  if (hasSustainedPattern(days)) return 'sustained';
  return hasAcutePattern(days, today) ? 'acute' : null;
}

/** True while her "Not now" holds. One made while the clock was ahead does not. */
export function isSupportDismissed(
  dismissal: Omit<SupportDismissal, 'id'>,
  dailyMoods: readonly DailyMood[],
  now: Date
): boolean {
  const laterDays = dailyMoods.filter(({ localDate }) => localDate > dismissal.localDate);
  const elapsedDayCount = countDaysBetween(dismissal.localDate, toLocalDate(now));
  return (
    dismissal.updatedAt <= now.toISOString() &&
    elapsedDayCount < DISMISSAL_THRESHOLDS.durationDayCount &&
    laterDays.filter(isVeryHardDay).length < DISMISSAL_THRESHOLDS.veryHardDayCount
  );
}
