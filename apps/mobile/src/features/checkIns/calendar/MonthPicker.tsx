import { formatCalendarMonth, MONTH_NAMES, type CalendarMonth } from '@linden/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import { AppText, ChoiceChip, GlyphButton, Row, Touchable } from '@/components/ui';
import { gaps, useAppTheme } from '@/theme';

const MIN_WINDOW_WIDTH_FOR_COLUMNS = 340;

interface MonthPickerProps {
  month: CalendarMonth;
  maxMonth: CalendarMonth;
  onChange: (month: CalendarMonth) => void;
  /** The month's days, which the list of months replaces while it is open. */
  children: ReactNode;
}

/** Steps by month. Its title opens a list of months, and the arrows then step by year. */
export function MonthPicker({ month, maxMonth, onChange, children }: MonthPickerProps) {
  const { colors, textScale } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width >= MIN_WINDOW_WIDTH_FOR_COLUMNS * textScale * fontScale;
  const [isExpanded, setIsExpanded] = useState(false);
  const title = formatCalendarMonth(month);
  const step = isExpanded ? { name: 'year', monthCount: 12 } : { name: 'month', monthCount: 1 };
  const january = month - (month % 12);

  function selectMonth(selectedMonth: CalendarMonth) {
    onChange(selectedMonth);
    setIsExpanded(false);
  }

  return (
    <>
      <Row gap={4}>
        <GlyphButton
          icon="chevron-left"
          accessibilityLabel={`Previous ${step.name}`}
          isRepeatable
          onPress={() => onChange(month - step.monthCount)}
        />
        <Touchable
          accessibilityLabel={`${title}, choose a month`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <AppText variant="subheading" maxScale={1.5} isCentered style={styles.title}>
            {title}
          </AppText>
          <Glyph name={isExpanded ? 'menu-up' : 'menu-down'} color={colors.primaryText} />
        </Touchable>
        <GlyphButton
          icon="chevron-right"
          accessibilityLabel={`Next ${step.name}`}
          isRepeatable
          disabled={month >= maxMonth}
          onPress={() => onChange(Math.min(month + step.monthCount, maxMonth))}
        />
      </Row>
      {isExpanded ? (
        <Row wraps gap={8} role="radiogroup" aria-label="Month" style={styles.months}>
          {MONTH_NAMES.slice(0, maxMonth - january + 1).map((name, index) => (
            <ChoiceChip
              key={name}
              role="radio"
              label={name}
              isSelected={january + index === month}
              onPress={() => selectMonth(january + index)}
              style={hasTwoColumns ? styles.halfWidth : styles.fullWidth}
            />
          ))}
        </Row>
      ) : (
        children
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  title: { flexShrink: 1 },
  months: { paddingHorizontal: gaps[12] },
  halfWidth: { flexGrow: 1, flexBasis: '45%' },
  fullWidth: { width: '100%' },
});
