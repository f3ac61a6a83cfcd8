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

// Cached, because creating a formatter is slow and a list formats a time in every row.
let is24HourClock: boolean | undefined;

/** Returns whether the locale writes 9 pm with the number 21, in its own digits. */
function uses24HourClock(): boolean {
  is24HourClock ??= new Intl.DateTimeFormat(undefined, { timeStyle: 'short' })
    .format(parseLocalTime('21:00'))
    .includes(new Intl.NumberFormat().format(21));
  return is24HourClock;
}

/** Formats "21:05" as "9:05 pm", or leaves it as it is on a phone with a 24-hour clock. */
export function formatLocalTime(localTime: string, is24Hour = uses24HourClock()): string {
  if (is24Hour) return localTime;
  const hours = Number(localTime.slice(0, 2));
  return `${hours % 12 || 12}:${localTime.slice(3, 5)} ${hours < 12 ? 'am' : 'pm'}`;
}
