import type { DailyMood, LocalDate } from '@linden/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useAppTheme } from '@/theme';

import { buildChartGeometry, getMoodY, PLOT_HEIGHT } from './chartGeometry';
import { MOOD_OPTIONS } from './moodOptions';

export interface MoodPlotProps {
  dailyMoods: readonly DailyMood[];
  startDate: LocalDate;
}

export function MoodPlot({ dailyMoods, startDate }: MoodPlotProps) {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const { points, linePath, areaPath } = buildChartGeometry(dailyMoods, startDate, width);
  const gridPath = MOOD_OPTIONS.map(({ mood }) => `M0 ${getMoodY(mood)}H${width}`).join('');

  return (
    <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id="moodArea" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.primary} stopOpacity={0.28} />
              <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={gridPath} stroke={colors.divider} />
          <Path d={areaPath} fill="url(#moodArea)" />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {points.map(({ x, y }) => (
            <Circle key={x} cx={x} cy={y} r={4} fill={colors.primary} stroke={colors.card} />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ plot: { height: PLOT_HEIGHT } });
