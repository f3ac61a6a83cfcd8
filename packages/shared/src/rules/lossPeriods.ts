import { addDays, countDaysBetween, type LocalDate } from './localDate';

const DAYS_PER_MONTH = 30.4;
/** No period starts before this fraction of its estimate, apart from the first two. */
const MIN_ESTIMATE_RATIO = 2 / 3;

/** The answers to "about how long ago". Each period ends where the next one starts. */
export const LOSS_PERIODS = [
  { label: 'Less than a month', minDayCount: 0, estimatedDayCount: 14 },
  { label: '1 to 3 months', minDayCount: 31, estimatedDayCount: 56 },
  { label: '3 to 6 months', minDayCount: 92, estimatedDayCount: 137 },
  { label: '6 to 12 months', minDayCount: 183, estimatedDayCount: 274 },
  { label: '1 to 2 years', minDayCount: 365, estimatedDayCount: 548 },
  { label: 'More than 2 years', minDayCount: 731, estimatedDayCount: 1096 },
] as const;

export type LossPeriod = (typeof LOSS_PERIODS)[number];

export function estimateLossDate(period: LossPeriod, today: LocalDate): LocalDate {
  return addDays(today, -period.estimatedDayCount);
}

/** An estimatedLossDate after today, which a clock change can cause, maps to the first period. */
export function getLossPeriod(estimatedLossDate: LocalDate, today: LocalDate): LossPeriod {
  const dayCount = countDaysBetween(estimatedLossDate, today);
  return LOSS_PERIODS.findLast((period) => dayCount >= period.minDayCount) ?? LOSS_PERIODS[0];
}

/** Returns the estimated whole months since the death, or null when no date was given. */
export function countMonthsSinceLoss(
  estimatedLossDate: LocalDate | null,
  today: LocalDate
): number | null {
  if (estimatedLossDate === null) return null;
  return Math.max(0, Math.floor(countDaysBetween(estimatedLossDate, today) / DAYS_PER_MONTH));
}

/** Returns the fewest whole months that can have passed, given an estimate of monthCount. */
export function getMinMonthCount(monthCount: number): number {
  return Math.floor(monthCount * MIN_ESTIMATE_RATIO);
}
