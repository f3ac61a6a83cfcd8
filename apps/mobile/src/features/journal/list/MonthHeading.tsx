import { MONTH_NAMES } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import { AppText, Row, Touchable } from '@/components/ui';
import { gaps, layoutMetrics, useAppTheme } from '@/theme';

/** Keeps the month and its button on one line. */
const MAX_SCALE = 1.25;

/** Splits "2026-03" into "2026" and "March". */
export function parseMonth(month: string) {
  return { year: month.slice(0, 4), name: MONTH_NAMES[Number(month.slice(5)) - 1] ?? month };
}

interface MonthHeadingProps {
  month: string;
  /** Without it, the heading has no button. */
  onJump: ((year: string) => void) | undefined;
}

export function MonthHeading({ month, onJump }: MonthHeadingProps) {
  const { colors } = useAppTheme();
  const { year, name } = parseMonth(month);
  return (
    <Row wraps style={styles.heading}>
      <AppText
        variant="subheading"
        role="heading"
        maxScale={MAX_SCALE}
      >{`${name} ${year}`}</AppText>
      {onJump && (
        <Touchable
          accessibilityLabel={`Go to a month, from ${name} ${year}`}
          onPress={() => onJump(year)}
          style={styles.button}
        >
          <Glyph name="calendar-search" color={colors.primaryText} size={20} />
          <AppText variant="footnoteStrong" color="primaryText" maxScale={MAX_SCALE}>
            Go to a month
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: layoutMetrics.touchTarget, justifyContent: 'space-between', rowGap: 0 },
  button: { flexDirection: 'row', alignItems: 'center', gap: gaps[4] },
});
