export function isNightHour(hour: number): boolean {
  return hour >= 22 || hour < 5;
}

export type TimeOfDay = 'morning' | 'afternoon' | 'evening' | 'night';

export function getTimeOfDay(hour: number): TimeOfDay {
  if (isNightHour(hour)) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function getGreetingForHour(hour: number): string {
  return isNightHour(hour) ? 'Hello' : `Good ${getTimeOfDay(hour)}`;
}
