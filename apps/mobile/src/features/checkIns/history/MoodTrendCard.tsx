import {
  buildMoodSeries,
  CHART_RANGES,
  getChartBounds,
  summarizeMoods,
  type ChartRange,
  type LocalDate,
} from '@linden/shared';
import { useCallback } from 'react';

import { AppText, Column, Notice, QueryErrorNotice, Surface } from '@/components/ui';
import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

import { listDailyMoods } from '../listDailyMoods';
import { RANGE_NAMES } from './chartLabels';
import { MoodChart } from './MoodChart';

const MIN_DAY_COUNT = 2;

/** Resolves to null when there are too few days for a chart. */
async function loadTrend(repository: Repository, range: ChartRange, today: LocalDate) {
  const dailyMoods = await listDailyMoods(repository, { localDate: getChartBounds(range, today) });
  if (dailyMoods.length < MIN_DAY_COUNT) return null;
  return { series: buildMoodSeries(dailyMoods, range, today), summary: summarizeMoods(dailyMoods) };
}

export function MoodTrendCard({ range, today }: { range: ChartRange; today: LocalDate }) {
  const query = useCallback(
    (repository: Repository) => loadTrend(repository, range, today),
    [range, today]
  );
  const { data: trend, hasFailed, retry } = useRepositoryQuery(['checkIn'], query);

  if (hasFailed) return <QueryErrorNotice onRetry={retry} />;
  if (trend === undefined) return null;
  if (trend === null) {
    return <Notice icon="chart-line-variant" message="Check in a few times to see a trend." />;
  }

  // The previous series stays while another range loads, so the labels follow the series.
  const { series, summary } = trend;
  return (
    <Surface>
      <AppText variant="subheading" role="heading">
        {`The ${RANGE_NAMES[series.range]}`}
      </AppText>
      <MoodChart series={series} />
      <Column gap={4}>
        <AppText>{summary}</AppText>
        <AppText variant="footnote" color="textMuted">
          {`Each dot is the average for a ${CHART_RANGES[series.range].interval}.`}
        </AppText>
      </Column>
    </Surface>
  );
}
