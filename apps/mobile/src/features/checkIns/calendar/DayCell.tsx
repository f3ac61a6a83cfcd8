import {
  formatDayAndMonth,
  formatMeanMood,
  parseLocalDate,
  roundMood,
  WEEKDAY_NAMES,
  type LocalDate,
} from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { createStyleHook, gaps, radii } from '@/theme';

import { MoodPicture } from '../MoodPicture';
import { useStartCheckIn } from './useStartCheckIn';

const PICTURE_SIZE = 40;

interface DayCellProps {
  localDate: LocalDate;
  today: LocalDate;
  /** Undefined for a day without a check-in. */
  meanMood: number | undefined;
  /** Set where no column heading gives the weekday. */
  showsWeekday: boolean;
}

export const DayCell = memo(function DayCell({
  localDate,
  today,
  meanMood,
  showsWeekday,
}: DayCellProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const startCheckIn = useStartCheckIn(localDate, today);
  const date = parseLocalDate(localDate);
  const weekdayName = WEEKDAY_NAMES[date.getDay()] ?? '';
  // Voice control needs the accessible name to contain the visible text.
  const weekdayText = showsWeekday ? weekdayName.slice(0, 3) : weekdayName;
  const isToday = localDate === today;
  const hasCheckIn = meanMood !== undefined;

  const caption = (
    <AppText
      variant={isToday ? 'footnoteStrong' : 'footnote'}
      color={localDate > today ? 'textMuted' : 'text'}
      maxScale={2}
      isCentered
    >
      {showsWeekday ? `${weekdayText}\n${date.getDate()}` : date.getDate()}
    </AppText>
  );
  if (localDate > today && !hasCheckIn) {
    return (
      <View aria-hidden style={styles.cell}>
        {caption}
      </View>
    );
  }

  const dayName = `${isToday ? 'Today, ' : ''}${weekdayText} ${formatDayAndMonth(localDate)}`;
  return (
    <Touchable
      accessibilityLabel={`${dayName}: ${hasCheckIn ? formatMeanMood(meanMood) : 'check in'}`}
      onPress={hasCheckIn ? () => navigation.navigate('CheckInDay', { localDate }) : startCheckIn}
      style={[styles.cell, isToday && styles.today]}
    >
      {caption}
      {hasCheckIn ? (
        <MoodPicture mood={roundMood(meanMood)} size={PICTURE_SIZE} />
      ) : (
        <View style={styles.blankPicture} />
      )}
    </Touchable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  cell: {
    alignItems: 'center',
    paddingBottom: gaps[4],
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.primary },
  blankPicture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
}));
