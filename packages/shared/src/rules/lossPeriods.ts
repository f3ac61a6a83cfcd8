import { addDays, countDaysBetween, type LocalDate } from './localDate';

/** The answers to "about how long ago". Each period ends where the next one starts. */
export const LOSS_PERIODS = [
  { label: 'Less than a month', minDayCount: 0, estimatedDayCount: 14 },
  { label: '1 to 6 months', minDayCount: 31, estimatedDayCount: 105 },
  { label: '6 to 12 months', minDayCount: 183, estimatedDayCount: 274 },
  { label: '1 to 3 years', minDayCount: 365, estimatedDayCount: 730 },
  { label: 'More than 3 years', minDayCount: 1096, estimatedDayCount: 1826 },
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
