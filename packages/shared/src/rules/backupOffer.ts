export const BACKUP_OFFER_ENTRY_COUNT = 10;

const MIN_INTERVAL_MS = 31 * 24 * 60 * 60 * 1000;

/** newEntryCount counts the entries created since promptedAt, or all of them when it is null. */
export function isBackupOfferDue(
  newEntryCount: number,
  promptedAt: string | null,
  now: Date
): boolean {
  if (newEntryCount < BACKUP_OFFER_ENTRY_COUNT) return false;
  return promptedAt === null || now.getTime() - Date.parse(promptedAt) >= MIN_INTERVAL_MS;
}
