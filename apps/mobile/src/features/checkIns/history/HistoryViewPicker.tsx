import type { ChartRange } from '@linden/shared';
import { useWindowDimensions } from 'react-native';

import { AppText, Row, Touchable } from '@/components/ui';
import { createStyleHook, gaps, radii, useAppTheme } from '@/theme';

export type HistoryView = ChartRange | 'calendar';

const OPTIONS: readonly { view: HistoryView; label: string }[] = [
  { view: 'thirtyDays', label: '30 days' },
  { view: 'threeMonths', label: '3 months' },
  { view: 'year', label: 'Year' },
  { view: 'calendar', label: 'Calendar' },
];

const MIN_WINDOW_WIDTH_FOR_ROW = 350;

interface HistoryViewPickerProps {
  selectedView: HistoryView;
  onChange: (view: HistoryView) => void;
}

export function HistoryViewPicker({ selectedView, onChange }: HistoryViewPickerProps) {
  const styles = useStyles();
  const { textScale } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoRows = width < MIN_WINDOW_WIDTH_FOR_ROW * textScale * fontScale;

  return (
    <Row wraps role="radiogroup" aria-label="Show" style={styles.track}>
      {OPTIONS.map(({ view, label }) => {
        const isSelected = view === selectedView;
        return (
          <Touchable
            key={view}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            onPress={() => onChange(view)}
            style={[styles.option, hasTwoRows && styles.halfWidth, isSelected && styles.selected]}
          >
            <AppText variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'} maxScale={1.6}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    gap: 0,
    padding: gaps[4],
    borderRadius: radii.control + gaps[4],
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  halfWidth: { flexBasis: '45%' },
  selected: { backgroundColor: colors.primary },
}));
