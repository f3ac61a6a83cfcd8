import {
  getCalendarMonthBounds,
  listCalendarWeeks,
  toCalendarMonth,
  type CalendarMonth,
  type LocalDate,
} from '@linden/shared';
import { useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Column, QueryErrorNotice, Surface } from '@/components/ui';
import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';
import { gaps, layoutMetrics, useAppTheme } from '@/theme';

import { listDailyMoods } from '../listDailyMoods';
import { DayCell } from './DayCell';
import { MonthPicker } from './MonthPicker';

const WEEKDAY_HEADINGS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const CARD_PADDING = gaps[4];
const MIN_CARD_WIDTH = WEEKDAY_HEADINGS.length * layoutMetrics.touchTarget + 2 * CARD_PADDING;
const MIN_WINDOW_WIDTH_FOR_WEEKS = MIN_CARD_WIDTH + 2 * gaps[4];

interface MoodCalendarProps {
  month: CalendarMonth;
  today: LocalDate;
  onChangeMonth: (month: CalendarMonth) => void;
}

function WeekdayHeadings() {
  const { isLargeText } = useAppTheme();
  return (
    <View aria-hidden style={styles.week}>
      {WEEKDAY_HEADINGS.map((heading) => (
        <AppText
          key={heading}
          variant="footnoteStrong"
          color="textMuted"
          isCentered
          style={styles.weekColumn}
        >
          {isLargeText ? heading.charAt(0) : heading}
        </AppText>
      ))}
    </View>
  );
}

/**
 * The card extends into the page's gutters until a week of full-size targets fits. Where even that
 * is too narrow, the days run four to a row.
 */
export function MoodCalendar({ month, today, onChangeMonth }: MoodCalendarProps) {
  const { width } = useWindowDimensions();
  const hasWeekRows = width >= MIN_WINDOW_WIDTH_FOR_WEEKS;
  const missingWidth = Math.max(0, MIN_CARD_WIDTH - (width - 2 * layoutMetrics.gutter));
  const query = useCallback(
    (repository: Repository) =>
      listDailyMoods(repository, { localDate: getCalendarMonthBounds(month) }),
    [month]
  );
  const { data: dailyMoods, hasFailed, retry } = useRepositoryQuery(['checkIn'], query);
  if (hasFailed) return <QueryErrorNotice onRetry={retry} />;

  const weeks = listCalendarWeeks(month);
  const dates = weeks.flat().filter((localDate) => localDate !== null);
  const renderDay = (localDate: LocalDate) => (
    <DayCell
      localDate={localDate}
      today={today}
      meanMood={dailyMoods?.find((day) => day.localDate === localDate)?.meanMood}
      showsWeekday={!hasWeekRows}
    />
  );

  return (
    <Surface style={[styles.card, hasWeekRows && { marginHorizontal: -missingWidth / 2 }]}>
      <MonthPicker month={month} maxMonth={toCalendarMonth(today)} onChange={onChangeMonth}>
        {hasWeekRows ? (
          <Column gap={8}>
            <WeekdayHeadings />
            {weeks.map((week, weekIndex) => (
              <View key={weekIndex} style={styles.week}>
                {week.map((localDate, dayIndex) => (
                  <View key={dayIndex} style={styles.weekColumn}>
                    {localDate && renderDay(localDate)}
                  </View>
                ))}
              </View>
            ))}
          </Column>
        ) : (
          <View style={styles.narrowGrid}>
            {dates.map((localDate) => (
              <View key={localDate} style={styles.narrowColumn}>
                {renderDay(localDate)}
              </View>
            ))}
          </View>
        )}
        <AppText variant="footnote" color="textMuted" isCentered style={styles.hint}>
          Tap a day to see it, or to check in for it.
        </AppText>
      </MonthPicker>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: gaps[8], paddingHorizontal: CARD_PADDING, paddingTop: gaps[8] },
  week: { flexDirection: 'row' },
  weekColumn: { flex: 1 },
  narrowGrid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: gaps[8] },
  narrowColumn: { width: '25%' },
  hint: { paddingHorizontal: gaps[12] },
});
