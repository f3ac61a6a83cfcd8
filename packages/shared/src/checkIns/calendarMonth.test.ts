import fc from 'fast-check';

import { addDays, parseLocalDate } from '../rules/localDate';
import {
  formatCalendarMonth,
  getCalendarMonthBounds,
  listCalendarWeeks,
  toCalendarMonth,
} from './calendarMonth';

const anyMonth = fc.integer({ min: 1990 * 12, max: 2100 * 12 });

test('the month before January is December of the year before', () => {
  expect(formatCalendarMonth(toCalendarMonth('2027-01-31') - 1)).toBe('December 2026');
});

test('February of a leap year ends on the 29th', () => {
  expect(getCalendarMonthBounds(toCalendarMonth('2028-02-10'))).toEqual({
    min: '2028-02-01',
    max: '2028-02-29',
  });
});

test('two consecutive months list every day once, in order', () => {
  fc.assert(
    fc.property(anyMonth, (month) => {
      const dates = [month, month + 1].flatMap(listCalendarWeeks).flat().filter(Boolean);
      expect(dates).toEqual(dates.map((_, index) => addDays(dates[0], index)));
    }),
    { seed: 1 }
  );
});

test("every day is in its weekday's column, from Monday", () => {
  fc.assert(
    fc.property(anyMonth, (month) =>
      listCalendarWeeks(month).every((week) =>
        week.every((date, index) => !date || parseLocalDate(date).getDay() === (index + 1) % 7)
      )
    ),
    { seed: 1 }
  );
});
