import { toLocalDate, type LocalDate } from './localDate';

export const BACKUP_OFFER_ENTRY_COUNT = 10;

const MIN_INTERVAL_MS = 31 * 24 * 60 * 60 * 1000;
const EARLIEST_DATE = '0000-01-01';

/** Returns the first day whose entries count towards an offer, or null while it is too soon. */
export function getBackupOfferStartDate(promptedAt: string | null, now: Date): LocalDate | null {
  // A time in the future came from a wrong clock, and must not silence the offer.
  if (promptedAt === null || promptedAt > now.toISOString()) return EARLIEST_DATE;
  const promptTime = new Date(promptedAt);
  return now.getTime() - promptTime.getTime() < MIN_INTERVAL_MS ? null : toLocalDate(promptTime);
}
