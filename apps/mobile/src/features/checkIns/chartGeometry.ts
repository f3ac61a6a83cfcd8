import {
  countDaysBetween,
  MOOD_CHART_DAY_COUNT,
  type DailyMood,
  type LocalDate,
} from '@linden/shared';

import { MOOD_OPTIONS } from './moodOptions';

/** The height of one mood's row. The mood is plotted at the row's center. */
export const ROW_HEIGHT = 36;
export const PLOT_HEIGHT = ROW_HEIGHT * MOOD_OPTIONS.length;

/** Keeps the markers of the first and last days inside the plot. */
const HORIZONTAL_INSET = 8;

export function getMoodY(mood: number): number {
  return PLOT_HEIGHT - (mood - 0.5) * ROW_HEIGHT;
}

/** dailyMoods must be ordered oldest first. */
export function buildChartGeometry(
  dailyMoods: readonly DailyMood[],
  startDate: LocalDate,
  plotWidth: number
) {
  const dayWidth = (plotWidth - 2 * HORIZONTAL_INSET) / (MOOD_CHART_DAY_COUNT - 1);
  const points = dailyMoods.map(({ localDate, meanMood }) => ({
    x: HORIZONTAL_INSET + countDaysBetween(startDate, localDate) * dayWidth,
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
