import type { LocalDate } from '../rules/localDate';
import { countMonthsSinceLoss } from '../rules/lossPeriods';

export const NOT_EASED_MIN_MONTH_COUNT = 6;

/** False when she has not said how long it has been. */
export function isInEarlyMonths(estimatedLossDate: LocalDate | null, today: LocalDate): boolean {
  const monthCount = countMonthsSinceLoss(estimatedLossDate, today);
  return monthCount !== null && monthCount < NOT_EASED_MIN_MONTH_COUNT;
}
