import fc from 'fast-check';

import { calculateDailyMoods, isRecentLowestMood } from './moods';

test('calculateDailyMoods returns the mean of each day, oldest first', () => {
  const checkIns = [
    { localDate: '2026-06-03', mood: 1, count: 2 },
    { localDate: '2026-06-01', mood: 5, count: 1 },
    { localDate: '2026-06-03', mood: 4, count: 1 },
  ];

  expect(calculateDailyMoods(checkIns)).toEqual([
    { localDate: '2026-06-01', meanMood: 5 },
    { localDate: '2026-06-03', meanMood: 2 },
  ]);
});

test('calculateDailyMoods is independent of input order', () => {
  const checkIn = fc.record({
    localDate: fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-02'),
    mood: fc.integer({ min: 1, max: 5 }),
    count: fc.integer({ min: 1, max: 3 }),
  });
  fc.assert(
    fc.property(fc.array(checkIn), (checkIns) => {
      expect(calculateDailyMoods(checkIns.toReversed())).toEqual(calculateDailyMoods(checkIns));
    }),
    { seed: 1 }
  );
});

test.each([
  [1, '2027-01-08T09:59:30Z', true],
  [1, '2027-01-08T10:59:00Z', true],
  [1, '2027-01-08T11:00:00Z', false],
  [1, '2027-01-07T10:00:00Z', false],
  [2, '2027-01-08T10:00:00Z', false],
])('isRecentLowestMood for mood %i at 10:00 UTC, read at %s, is %s', (mood, now, expected) => {
  const at = '2027-01-08T10:00:00.000Z';
  const checkIn = { mood, localDate: '2027-01-08', at, updatedAt: at };

  expect(isRecentLowestMood(checkIn, new Date(now))).toBe(expected);
});
