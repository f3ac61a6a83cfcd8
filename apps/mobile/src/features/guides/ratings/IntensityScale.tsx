import { useState } from 'react';
import { View } from 'react-native';

import { AppText, Column, Touchable } from '@/components/ui';
import { createStyleHook, radii, layoutMetrics } from '@/theme';

const INTENSITIES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
/** Below 100, so that rounding never wraps the last cell of a row. */
const ROW_WIDTH_PERCENT = 99.9;
const CELL_PADDING = 3;
const MIN_CELL_WIDTH = layoutMetrics.touchTarget + 2 * CELL_PADDING;

/** Returns the column count for one, two or three evenly filled rows. */
function getColumnCount(gridWidth: number): number {
  return [11, 6].find((columnCount) => columnCount * MIN_CELL_WIDTH <= gridWidth) ?? 4;
}

interface IntensityScaleProps {
  label: string;
  value: number | null;
  onChange: (intensity: number) => void;
}

export function IntensityScale({ label, value, onChange }: IntensityScaleProps) {
  const styles = useStyles();
  const [columnCount, setColumnCount] = useState(6);

  return (
    <Column gap={8}>
      <View>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="footnote" color="textMuted">
          0 is not there at all. 10 is as strong as it gets.
        </AppText>
      </View>
      <View
        role="radiogroup"
        aria-label={label}
        style={styles.grid}
        onLayout={({ nativeEvent }) => setColumnCount(getColumnCount(nativeEvent.layout.width))}
      >
        {INTENSITIES.map((intensity) => (
          <View
            key={intensity}
            style={[styles.cell, { width: `${ROW_WIDTH_PERCENT / columnCount}%` }]}
          >
            <Touchable
              role="radio"
              aria-checked={intensity === value}
              accessibilityLabel={`${intensity} out of 10`}
              onPress={() => onChange(intensity)}
              style={[styles.option, intensity === value && styles.selected]}
            >
              <AppText
                variant="heading"
                color={intensity === value ? 'onPrimary' : 'text'}
                maxScale={1.6}
              >
                {intensity}
              </AppText>
            </Touchable>
          </View>
        ))}
      </View>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  option: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
