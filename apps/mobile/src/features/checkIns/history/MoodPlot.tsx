import type { MoodSeries } from '@linden/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '@/theme';

import { MOOD_OPTIONS } from '../moodOptions';
import { buildChartGeometry, getMoodY, PLOT_HEIGHT, ROW_HEIGHT } from './chartGeometry';

const BAND_HEIGHT = ROW_HEIGHT - 3;

export function MoodPlot({ series }: { series: MoodSeries }) {
  const { colors, tints, isDark } = useAppTheme();
  const [width, setWidth] = useState(0);
  const { points, linePath } = buildChartGeometry(series, width);

  return (
    <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
          {MOOD_OPTIONS.map(({ mood, tintName }) => (
            <Rect
              key={mood}
              y={getMoodY(mood) - BAND_HEIGHT / 2}
              width={width}
              height={BAND_HEIGHT}
              rx={8}
              fill={isDark ? tints[tintName].muted : tints[tintName].background}
            />
          ))}
          <Path
            d={linePath}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeOpacity={0.75}
            strokeLinejoin="round"
          />
          {points.map(({ x, y }) => (
            <Circle key={x} cx={x} cy={y} r={3.5} fill={colors.primary} />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ plot: { height: PLOT_HEIGHT } });
