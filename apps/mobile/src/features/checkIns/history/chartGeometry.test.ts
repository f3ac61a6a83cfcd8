import { buildChartGeometry } from './chartGeometry';

test('points are positioned by interval and mean, with better moods higher', () => {
  const points = [
    { index: 0, meanMood: 1 },
    { index: 2, meanMood: 2.5 },
    { index: 29, meanMood: 5 },
  ];

  expect(buildChartGeometry({ intervalCount: 30, points }, 306).points).toEqual([
    { x: 8, y: 162 },
    { x: 28, y: 108 },
    { x: 298, y: 18 },
  ]);
});
