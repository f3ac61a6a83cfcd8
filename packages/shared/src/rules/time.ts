function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats 125 as "2:05". Fractions are rounded down. */
export function formatMinutesSeconds(totalSec: number): string {
  const wholeSec = Math.floor(totalSec);
  return `${Math.floor(wholeSec / 60)}:${padTwoDigits(wholeSec % 60)}`;
}

/** Returns the local time of day as "HH:MM". */
export function toLocalTime(date: Date): string {
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** Returns "HH:MM" on a fixed day that has no daylight-saving transition. */
export function parseLocalTime(localTime: string): Date {
  return new Date(2026, 0, 7, Number(localTime.slice(0, 2)), Number(localTime.slice(3, 5)));
}

/** Formats "21:05" as "9:05 pm". */
export function formatLocalTime(localTime: string): string {
  const hours = Number(localTime.slice(0, 2));
  return `${hours % 12 || 12}:${localTime.slice(3, 5)} ${hours < 12 ? 'am' : 'pm'}`;
}
