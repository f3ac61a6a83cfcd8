import { toLocalDate, type LocalDate } from '../rules/localDate';
import { countMonthsSinceLoss } from '../rules/lossPeriods';

export const OFFER_MONTH_COUNT = 3;

/**
 * True in the first three months after the death. Without estimatedLossDate the death may have
 * been just before she began, so the months count from profileCreatedAt.
 */
export function isTaskListOffered(
  estimatedLossDate: LocalDate | null,
  profileCreatedAt: string,
  today: LocalDate
): boolean {
  const startDate = estimatedLossDate ?? toLocalDate(new Date(profileCreatedAt));
  return (countMonthsSinceLoss(startDate, today) ?? 0) < OFFER_MONTH_COUNT;
}
