import { formatRelativeDate } from './dateLabels';

test.each([
  ['2026-12-30', '30 December 2026'],
  ['2026-12-31', 'yesterday'],
  ['2027-01-01', 'today'],
  ['2027-01-02', 'tomorrow'],
  ['2027-01-03', '3 January'],
])('on 1 January 2027, formatRelativeDate formats %s as "%s"', (localDate, expected) => {
  expect(formatRelativeDate(localDate, '2027-01-01')).toBe(expected);
});
