import { buildMoodSeries, getChartBounds } from './moodChart';

const TODAY = '2027-01-08';
const DAILY_MOODS = [
  { localDate: '2026-12-31', meanMood: 1 },
  { localDate: '2027-01-01', meanMood: 2 },
  { localDate: '2027-01-02', meanMood: 3 },
  { localDate: TODAY, meanMood: 4 },
];

test.each([
  ['thirtyDays', '2026-12-10'],
  ['threeMonths', '2026-10-10'],
  ['year', '2026-01-09'],
])('the %s range runs from %s to today', (range, min) => {
  expect(getChartBounds(range, TODAY)).toEqual({ min, max: TODAY });
});

test('three months are 13 weeks, of which the last ends today', () => {
  expect(buildMoodSeries(DAILY_MOODS, 'threeMonths', TODAY)).toMatchObject({
    intervalCount: 13,
    points: [
      { index: 11, firstDate: '2026-12-31', lastDate: '2027-01-01', meanMood: 1.5 },
      { index: 12, firstDate: '2027-01-02', lastDate: TODAY, meanMood: 3.5 },
    ],
  });
});

test('a year has a point for each calendar month with a check-in', () => {
  expect(buildMoodSeries(DAILY_MOODS, 'year', TODAY).points).toMatchObject([
    { index: 11, meanMood: 1 },
    { index: 12, meanMood: 3 },
  ]);
});
