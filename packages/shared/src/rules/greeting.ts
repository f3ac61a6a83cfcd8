export function isNightHour(hour: number): boolean {
  return hour >= 22 || hour < 5;
}

export function getGreetingForHour(hour: number): string {
  if (isNightHour(hour)) return 'Hello';
  if (hour < 12) return 'Good morning';
  if (hour < 18) return 'Good afternoon';
  return 'Good evening';
}
