import type { MoodSeries } from '@linden/shared';
import { View } from 'react-native';

import { AppText, Row } from '@/components/ui';
import { createStyleHook, gaps, useAppTheme } from '@/theme';

import { MOOD_OPTIONS } from '../moodOptions';
import { ROW_HEIGHT } from './chartGeometry';
import { describeMoodChart, listDateAxisLabels } from './chartLabels';
import { MoodPlot } from './MoodPlot';

const AXIS_LABELS = MOOD_OPTIONS.map(({ label }) => label).reverse();

/** With large text, only the two end labels are shown, above and below a full-width plot. */
export function MoodChart({ series }: { series: MoodSeries }) {
  const styles = useStyles();
  const { isLargeText } = useAppTheme();

  return (
    <View accessible role="img" aria-label={describeMoodChart(series)} style={styles.chart}>
      {!isLargeText && (
        <View>
          {AXIS_LABELS.map((label) => (
            <View key={label} style={styles.moodLabel}>
              <AppText variant="footnoteStrong">{label}</AppText>
            </View>
          ))}
        </View>
      )}
      <View style={styles.plotColumn}>
        {isLargeText && <AppText variant="footnoteStrong">{AXIS_LABELS.at(0)}</AppText>}
        <MoodPlot series={series} />
        {isLargeText && <AppText variant="footnoteStrong">{AXIS_LABELS.at(-1)}</AppText>}
        <Row gap={4} style={styles.dateAxis}>
          {listDateAxisLabels(series).map((label, index) => (
            <AppText
              key={index}
              variant="footnote"
              color="textMuted"
              maxScale={1.6}
              style={styles.dateLabel}
            >
              {label}
            </AppText>
          ))}
        </Row>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chart: { flexDirection: 'row', gap: gaps[8] },
  moodLabel: { height: ROW_HEIGHT, justifyContent: 'center' },
  plotColumn: { flex: 1, gap: gaps[4] },
  dateAxis: {
    justifyContent: 'space-between',
    paddingTop: gaps[4],
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  dateLabel: { flexShrink: 1 },
}));
