import fc from 'fast-check';

import { getNextReminderDate } from './reminders';

// The suite runs in America/New_York, where the clocks change on 8 March and 1 November 2026.
const SUNDAY = 0;
const MONDAY = 1;

test('returns today when the time is still ahead', () => {
  const now = new Date(2026, 5, 1, 8, 59);
  expect(getNextReminderDate(MONDAY, '09:00', now)).toEqual(new Date(2026, 5, 1, 9, 0));
});

test('returns next week at the instant of delivery', () => {
  const now = new Date(2026, 5, 1, 9, 0);
  expect(getNextReminderDate(MONDAY, '09:00', now)).toEqual(new Date(2026, 5, 8, 9, 0));
});

test('keeps 09:00 local when daylight saving starts', () => {
  const now = new Date('2026-03-02T09:00:00-05:00');
  expect(getNextReminderDate(MONDAY, '09:00', now)).toEqual(new Date('2026-03-09T09:00:00-04:00'));
});

test('keeps 09:00 local when daylight saving ends', () => {
  const now = new Date('2026-10-26T09:00:00-04:00');
  expect(getNextReminderDate(MONDAY, '09:00', now)).toEqual(new Date('2026-11-02T09:00:00-05:00'));
});

test('moves a time skipped by daylight saving forward one hour', () => {
  const now = new Date('2026-03-07T12:00:00-05:00');
  expect(getNextReminderDate(SUNDAY, '02:30', now)).toEqual(new Date('2026-03-08T03:30:00-04:00'));
});

test('does not return a time repeated by daylight saving twice', () => {
  const now = new Date('2026-11-01T01:30:00-04:00');
  expect(getNextReminderDate(SUNDAY, '01:30', now)).toEqual(new Date('2026-11-08T01:30:00-05:00'));
});

test('always returns a future instant on the requested weekday', () => {
  const dates = fc.date({ min: new Date(2026, 0), max: new Date(2036, 0), noInvalidDate: true });
  const times = fc.constantFrom('00:00', '02:30', '09:05', '23:59');
  fc.assert(
    fc.property(fc.nat(6), times, dates, (weekday, time, now) => {
      const result = getNextReminderDate(weekday, time, now);
      expect(result.getDay()).toBe(weekday);
      expect(result.getTime()).toBeGreaterThan(now.getTime());
    }),
    { seed: 1 }
  );
});
