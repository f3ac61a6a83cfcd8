import {
  formatCalendarMonth,
  formatDayAndMonth,
  formatMeanMood,
  toCalendarMonth,
  type ChartPoint,
  type ChartRange,
  type MoodSeries,
} from '@linden/shared';

/** Each follows "the". */
export const RANGE_NAMES: Record<ChartRange, string> = {
  thirtyDays: 'last 30 days',
  threeMonths: 'last three months',
  year: 'last year',
};

const YEAR_AXIS_MONTH_OFFSETS = [-12, -9, -6, -3, 0];

/** Returns evenly spaced labels, from the start of the range to today. */
export function listDateAxisLabels({ range, startDate, endDate }: MoodSeries): string[] {
  if (range !== 'year') return [formatDayAndMonth(startDate), 'Today'];
  return YEAR_AXIS_MONTH_OFFSETS.map((offset) =>
    formatCalendarMonth(toCalendarMonth(endDate) + offset).slice(0, 3)
  );
}

function formatPointDates({ firstDate, lastDate }: ChartPoint, range: ChartRange): string {
  if (range === 'year') return formatCalendarMonth(toCalendarMonth(firstDate));
  if (firstDate === lastDate) return formatDayAndMonth(firstDate);
  return `${formatDayAndMonth(firstDate)} to ${formatDayAndMonth(lastDate)}`;
}

/** Returns the chart's text alternative for screen readers. */
export function describeMoodChart({ range, points }: MoodSeries): string {
  const pointDescriptions = points.map(
    (point) => `${formatPointDates(point, range)}: ${formatMeanMood(point.meanMood)}.`
  );
  return `Chart of the ${RANGE_NAMES[range]}. ${pointDescriptions.join(' ')}`;
}
