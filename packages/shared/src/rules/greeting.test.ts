import { getGreetingForHour } from './greeting';

test.each([
  [0, 'Hello'],
  [3, 'Hello'],
  [5, 'Good morning'],
  [12, 'Good afternoon'],
  [18, 'Good evening'],
  [22, 'Hello'],
])('the greeting at hour %i is %j', (hour, expected) => {
  expect(getGreetingForHour(hour)).toBe(expected);
});
