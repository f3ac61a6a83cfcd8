import { buildMoodSeries } from '@linden/shared';

import { listDateAxisLabels } from './chartLabels';

test.each(['2027-01-01', '2027-01-31'])(
  'on %s the year chart plots each month above its own label',
  (today) => {
    const series = buildMoodSeries([{ localDate: '2026-07-15', meanMood: 2 }], 'year', today);

    expect(listDateAxisLabels(series)).toEqual(['Jan', 'Apr', 'Jul', 'Oct', 'Jan']);
    expect(series).toMatchObject({ intervalCount: 13, points: [{ index: 6 }] });
  }
);
