import { formatLocalTime, formatMinutesSeconds, parseLocalTime, toLocalTime } from './time';

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [125, '2:05'],
])('formats %d seconds as %s', (totalSec, expected) => {
  expect(formatMinutesSeconds(totalSec)).toBe(expected);
});

test.each([
  ['00:05', '12:05 am'],
  ['12:00', '12:00 pm'],
  ['21:30', '9:30 pm'],
])('formats the local time %s as %s', (localTime, expected) => {
  expect(formatLocalTime(localTime, false)).toBe(expected);
});

test('leaves the local time unchanged for a 24-hour clock', () => {
  expect(formatLocalTime('21:30', true)).toBe('21:30');
});

test('toLocalTime inverts parseLocalTime', () => {
  expect(toLocalTime(parseLocalTime('02:30'))).toBe('02:30');
});
