import {
  getGreetingForHour,
  getTimeOfDay,
  selectUpcomingDates,
  type LocalDate,
} from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import { AppText, Touchable } from '@/components/ui';
import { useProfile, useRecords } from '@/hooks';
import { createStyleHook, gaps, radii, ThemeScope, useAppTheme } from '@/theme';

import { DayScene } from './DayScene';

/** The width at the right of the scene that the tree and the sun take. */
const ARTWORK_WIDTH = 104;

/** The greeting over the day's scene, and below it each date that matters today. */
export const Greeting = memo(function Greeting({
  today,
  hour,
}: {
  today: LocalDate;
  hour: number;
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { colors, isDark } = useAppTheme();
  const nickname = useProfile().profile?.nickname;
  const { todaysDates } = selectUpcomingDates(useRecords('importantDate'), today);
  const greeting = getGreetingForHour(hour);
  const timeOfDay = getTimeOfDay(hour);

  const scene = (
    <View style={styles.scene}>
      <DayScene timeOfDay={timeOfDay} />
      <AppText variant="title" role="heading" maxScale={1.1}>
        {nickname ? `${greeting}, ${nickname}` : greeting}
      </AppText>
    </View>
  );

  return (
    <View style={styles.frame}>
      {timeOfDay === 'night' && !isDark ? (
        <ThemeScope paletteName="dark">{scene}</ThemeScope>
      ) : (
        scene
      )}
      {todaysDates.map(({ importantDate: { id, label } }) => (
        <Touchable
          key={id}
          accessibilityLabel={`Today: ${label}`}
          style={styles.date}
          onPress={() => navigation.navigate('ImportantDay', { importantDateId: id })}
        >
          <AppText
            variant="bodyStrong"
            maxScale={1.3}
            style={styles.dateText}
          >{`Today: ${label}`}</AppText>
          <Glyph name="chevron-right" color={colors.outline} />
        </Touchable>
      ))}
    </View>
  );
});

const useStyles = createStyleHook(({ tints }) => ({
  frame: { borderRadius: radii.hero, overflow: 'hidden' },
  scene: {
    minHeight: 96,
    justifyContent: 'center',
    paddingTop: gaps[8],
    paddingBottom: gaps[16],
    paddingLeft: gaps[16],
    paddingRight: ARTWORK_WIDTH,
  },
  date: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: gaps[4],
    paddingLeft: gaps[16],
    paddingRight: gaps[8],
    backgroundColor: tints.rose.muted,
  },
  dateText: { flex: 1 },
}));
