import { formatDateWithWeekday, type CheckIn } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import { AppText, Row, TouchableSurface } from '@/components/ui';
import { useAppTheme } from '@/theme';

import { formatCheckInTime, TAG_LABELS } from './labels';
import { getMoodOption } from './moodOptions';
import { MoodPicture } from './MoodPicture';

export const CheckInRow = memo(function CheckInRow({ checkIn }: { checkIn: CheckIn }) {
  const navigation = useNavigation();
  const { colors, isLargeText } = useAppTheme();
  const moodLabel = getMoodOption(checkIn.mood).label;
  const dateText = formatDateWithWeekday(checkIn.localDate);
  const tagText = checkIn.tags.map((tag) => TAG_LABELS[tag]).join(', ');
  const details = [formatCheckInTime(checkIn), tagText].filter(Boolean);

  return (
    <TouchableSurface
      accessibilityLabel={[moodLabel, dateText, ...details, checkIn.note, 'Edit']
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('CheckIn', { checkInId: checkIn.id })}
    >
      <Row>
        {!isLargeText && <MoodPicture mood={checkIn.mood} />}
        <View style={styles.fill}>
          <AppText variant="subheading">{moodLabel}</AppText>
          <AppText variant="footnote" color="textMuted">
            {dateText}
          </AppText>
          <AppText variant="footnote" color="textMuted">
            {details.join(', ')}
          </AppText>
        </View>
        <Glyph name="pencil-outline" color={colors.primaryText} />
      </Row>
      {checkIn.note !== null && <AppText numberOfLines={3}>{checkIn.note.trim()}</AppText>}
    </TouchableSurface>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
