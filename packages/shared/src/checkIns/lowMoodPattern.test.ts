import fc from 'fast-check';

import { addDays, parseLocalDate } from '../rules/localDate';
import { detectLowMoodPattern, isSupportDismissed } from './lowMoodPattern';

const TODAY = '2027-01-08';
const NOW = parseLocalDate(TODAY);

/** meanMoodsByAge maps a number of days before TODAY to that day's mean. */
function buildDays(meanMoodsByAge) {
  return Object.entries(meanMoodsByAge)
    .map(([age, meanMood]) => ({ localDate: addDays(TODAY, -Number(age)), meanMood }))
    .sort((first, second) => first.localDate.localeCompare(second.localDate));
}

function detectPattern(meanMoodsByAge) {
  return detectLowMoodPattern(buildDays(meanMoodsByAge), TODAY);
}

function generateHistory(minAge, maxAge, meanMoods = [1, 1, 1, 1.5, 2, 2, 3, 5]) {
  const age = fc.integer({ min: minAge, max: maxAge }).map(String);
  return fc.dictionary(age, fc.constantFrom(...meanMoods));
}

test.each([
  ['no check-ins', {}, null],
  ['five Hard days that span twelve', { 11: 2, 8: 2, 5: 2, 2: 2, 0: 2 }, 'sustained'],
  ['five Hard days that span eleven', { 10: 2, 8: 2, 5: 2, 2: 2, 0: 2 }, null],
  ['four Hard days', { 14: 2, 8: 2, 5: 2, 0: 2 }, null],
  ['four Hard days in five', { 14: 2, 11: 2, 7: 2, 4: 2, 0: 5 }, 'sustained'],
  ['four Hard days in six', { 18: 3, 14: 2, 11: 2, 7: 2, 4: 2, 0: 3 }, null],
  ['days that average just above Hard', { 14: 2.1, 11: 2.1, 7: 2, 4: 2, 0: 2 }, null],
  ['a fifth Hard day 20 days ago', { 20: 2, 8: 2, 5: 2, 2: 2, 0: 2 }, 'sustained'],
  ['a fifth Hard day 21 days ago', { 21: 2, 8: 2, 5: 2, 2: 2, 0: 2 }, null],
  ['three Very hard days running', { 2: 1, 1: 1, 0: 1 }, 'acute'],
  ['two Very hard days', { 1: 1, 0: 1 }, null],
  ['Very hard on Monday, Thursday and Monday, read on Thursday', { 10: 1, 7: 1, 3: 1 }, 'acute'],
  ['three Very hard days over more than a week', { 8: 1, 4: 1, 0: 1 }, null],
  ['three Very hard days that ended a week ago', { 9: 1, 8: 1, 7: 1 }, null],
  ['three Very hard days, then an easier one', { 3: 1, 2: 1, 1: 1, 0: 3 }, null],
  ['a third day that was both Very hard and Hard', { 2: 1, 1: 1, 0: 1.5 }, 'acute'],
])('the pattern of %s', (_description, meanMoodsByAge, expected) => {
  expect(detectPattern(meanMoodsByAge)).toBe(expected);
});

test('three Hard weeks are detected on any weekly schedule of two days or more', () => {
  const schedule = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 2 });
  fc.assert(
    fc.property(schedule, (weekdays) => {
      const ages = weekdays.flatMap((weekday) => [weekday, weekday + 7, weekday + 14]);
      expect(detectPattern(Object.fromEntries(ages.map((age) => [age, 2])))).toBe('sustained');
    }),
    { seed: 1 }
  );
});

test('days in the future or before the window never change the result', () => {
  const histories = [generateHistory(0, 20), generateHistory(-400, -1), generateHistory(21, 60)];
  fc.assert(
    fc.property(...histories, (recent, future, old) => {
      expect(detectPattern({ ...old, ...recent, ...future })).toBe(detectPattern(recent));
    }),
    { seed: 1 }
  );
});

test('making a day harder never removes a pattern', () => {
  const detectedHistory = generateHistory(0, 20).filter((days) => detectPattern(days) !== null);
  fc.assert(
    fc.property(detectedHistory, fc.nat(), (history, index) => {
      const ages = Object.keys(history);
      expect(detectPattern({ ...history, [ages[index % ages.length]]: 1 })).not.toBeNull();
    }),
    { seed: 1 }
  );
});

test('days that average above Hard never form a pattern', () => {
  fc.assert(
    fc.property(generateHistory(0, 20, [2.25, 2.5, 3, 4, 5]), (history) => {
      expect(detectPattern(history)).toBeNull();
    }),
    { seed: 1 }
  );
});

test.each([
  ['today', 0, {}, true],
  ['13 days ago', 13, {}, true],
  ['14 days ago', 14, {}, false],
  ['before two more Very hard days', 5, { 5: 1, 3: 1, 1: 1, 0: 2 }, true],
  ['before three more Very hard days', 5, { 4: 1, 3: 2, 2: 1, 0: 1 }, false],
  ['with the clock ahead', -3, {}, false],
])('whether a dismissal made %s holds', (_description, age, meanMoodsByAge, expected) => {
  const localDate = addDays(TODAY, -age);
  const dismissal = { localDate, updatedAt: parseLocalDate(localDate).toISOString() };

  expect(isSupportDismissed(dismissal, buildDays(meanMoodsByAge), NOW)).toBe(expected);
});
