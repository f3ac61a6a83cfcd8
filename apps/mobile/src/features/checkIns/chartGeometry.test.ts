import { buildChartGeometry } from './chartGeometry';

test('points are positioned by date and mean, with better moods higher', () => {
  const dailyMoods = [
    { localDate: '2026-06-01', meanMood: 1 },
    { localDate: '2026-06-03', meanMood: 2.5 },
    { localDate: '2026-06-30', meanMood: 5 },
  ];

  expect(buildChartGeometry(dailyMoods, '2026-06-01', 306).points).toEqual([
    { x: 8, y: 162 },
    { x: 28, y: 108 },
    { x: 298, y: 18 },
  ]);
});
