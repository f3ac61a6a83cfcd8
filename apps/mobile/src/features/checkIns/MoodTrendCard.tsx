import { calculateDailyMoods, getMoodChartStartDate, MOOD_CHART_DAY_COUNT } from '@linden/shared';
import { useCallback } from 'react';

import { AppText, Notice, QueryErrorNotice, Surface } from '@/components/ui';
import { useCurrentHour, useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

import { MoodChart } from './MoodChart';

const MIN_POINT_COUNT = 2;

export function MoodTrendCard() {
  const { today } = useCurrentHour();
  const startDate = getMoodChartStartDate(today);
  const listDailyMoods = useCallback(
    async (repository: Repository) =>
      calculateDailyMoods(
        await repository.checkIn.countBy(['localDate', 'mood'], {
          localDate: { min: startDate, max: today },
        })
      ),
    [startDate, today]
  );
  const { data: dailyMoods, hasFailed, retry } = useRepositoryQuery(['checkIn'], listDailyMoods);

  if (hasFailed) return <QueryErrorNotice onRetry={retry} />;
  if (!dailyMoods) return null;
  if (dailyMoods.length < MIN_POINT_COUNT) {
    return <Notice icon="chart-line-variant" message="Check in a few times to see a trend." />;
  }

  return (
    <Surface>
      <AppText variant="subheading" role="heading">
        {`The last ${MOOD_CHART_DAY_COUNT} days`}
      </AppText>
      <MoodChart dailyMoods={dailyMoods} startDate={startDate} />
      <AppText variant="footnote" color="textMuted">
        Each dot is the average for a day. Ups and downs are part of grief.
      </AppText>
    </Surface>
  );
}
