import type { MoodSeries } from '@linden/shared';

import { MOOD_OPTIONS } from '../moodOptions';

/** The height of one mood's row. The mood is plotted at the row's center. */
export const ROW_HEIGHT = 36;
export const PLOT_HEIGHT = ROW_HEIGHT * MOOD_OPTIONS.length;

/** Keeps the markers of the first and last intervals inside the plot. */
const HORIZONTAL_INSET = 8;

export function getMoodY(mood: number): number {
  return PLOT_HEIGHT - (mood - 0.5) * ROW_HEIGHT;
}

export function buildChartGeometry(series: MoodSeries, plotWidth: number) {
  const intervalWidth = (plotWidth - 2 * HORIZONTAL_INSET) / (series.intervalCount - 1);
  const points = series.points.map(({ index, meanMood }) => ({
    x: HORIZONTAL_INSET + index * intervalWidth,
    y: getMoodY(meanMood),
  }));

  // Horizontal tangents round the corners without overshooting a point's value.
  const linePath = points
    .map(({ x, y }, index) => {
      const previous = points[index - 1];
      if (!previous) return `M${x} ${y}`;
      const controlX = (previous.x + x) / 2;
      return `C${controlX} ${previous.y} ${controlX} ${y} ${x} ${y}`;
    })
    .join('');

  return { points, linePath };
}
