import type { LocalDate } from '../rules/localDate';
import { countMonthsSinceLoss, getMinMonthCount } from '../rules/lossPeriods';

const MIN_MONTH_COUNT = 6;

/** True once six months have passed even if the death was at the recent end of her answer. */
export function canOfferNotEased(estimatedLossDate: LocalDate | null, today: LocalDate): boolean {
  const monthCount = countMonthsSinceLoss(estimatedLossDate, today);
  return monthCount !== null && getMinMonthCount(monthCount) >= MIN_MONTH_COUNT;
}

/** False when she has not said how long it has been. */
export function isInEarlyMonths(estimatedLossDate: LocalDate | null, today: LocalDate): boolean {
  const monthCount = countMonthsSinceLoss(estimatedLossDate, today);
  return monthCount !== null && monthCount < MIN_MONTH_COUNT;
}
