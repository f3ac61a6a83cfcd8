import type { HomeSettings } from '../records';
import { countDaysBetween, type LocalDate } from '../rules/localDate';

const FIRST_VISIT_DURATION_MS = 3_600_000;
export const INVITATION_DURATION_DAYS = 3;

export function isWithinFirstVisit(profileCreatedAt: string, now: Date): boolean {
  // The absolute value ends a first visit that was recorded while the clock was ahead.
  return Math.abs(now.getTime() - Date.parse(profileCreatedAt)) < FIRST_VISIT_DURATION_MS;
}

/** The invitation to About you ends when it is answered, declined or ignored for its duration. */
export function isInvitationOpen(
  { invitationDate, invitationClosed }: Pick<HomeSettings, 'invitationDate' | 'invitationClosed'>,
  estimatedLossDate: LocalDate | null,
  today: LocalDate
): boolean {
  if (invitationClosed || estimatedLossDate !== null) return false;
  return Math.abs(countDaysBetween(invitationDate ?? today, today)) < INVITATION_DURATION_DAYS;
}
