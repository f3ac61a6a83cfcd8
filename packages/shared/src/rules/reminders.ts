const DAYS_PER_WEEK = 7;

/**
 * Returns the first instant after `now` that falls on `weekday` (0 is Sunday) at the local `time`
 * ("HH:MM"). It counts calendar days, not hours, so daylight saving does not shift the result.
 */
export function getNextReminderDate(weekday: number, time: string, now: Date): Date {
  const [hours, minutes] = time.split(':').map(Number);
  const getDateAtOffset = (dayOffset: number) =>
    new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, hours, minutes);

  const daysUntilWeekday = (weekday - now.getDay() + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const candidate = getDateAtOffset(daysUntilWeekday);
  return candidate > now ? candidate : getDateAtOffset(daysUntilWeekday + DAYS_PER_WEEK);
}
