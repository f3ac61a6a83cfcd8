import fc from 'fast-check';

import {
  addDays,
  addMonths,
  countDaysBetween,
  formatDateWithWeekday,
  toLocalDate,
} from './localDate';

test('toLocalDate uses the local day shortly after midnight', () => {
  expect(toLocalDate(new Date(2026, 5, 3, 1, 37))).toBe('2026-06-03');
});

test('toLocalDate uses the local day shortly before midnight', () => {
  expect(toLocalDate(new Date(2026, 5, 3, 23, 59))).toBe('2026-06-03');
});

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween inverts addDays across daylight-saving transitions', () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
      expect(countDaysBetween('2027-01-08', addDays('2027-01-08', dayCount))).toBe(dayCount);
    }),
    { seed: 1 }
  );
});

test('formatDateWithWeekday spells out the weekday and month', () => {
  expect(formatDateWithWeekday('2026-05-27')).toBe('Wednesday 27 May 2026');
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2027-08-08', 6, '2028-02-08'],
  ['2028-02-29', 12, '2029-02-28'],
])('%s plus %i months is %s', (startDate, monthCount, expected) => {
  expect(addMonths(startDate, monthCount)).toBe(expected);
});
