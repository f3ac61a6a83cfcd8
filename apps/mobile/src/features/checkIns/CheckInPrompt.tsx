import { isRecentLowestMood, type CheckIn } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppButton, AppText, GlyphTile, GroundingOffer, Row, Surface } from '@/components/ui';
import { useCurrentHour, useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

import { formatCheckInTime } from './labels';

async function getNewestCheckIn(repository: Repository): Promise<CheckIn | undefined> {
  const { items } = await repository.listCheckInPage({ cursor: null, limit: 1 });
  return items[0];
}

export function CheckInPrompt() {
  const navigation = useNavigation();
  const { now, today } = useCurrentHour();
  const { data: newestCheckIn } = useRepositoryQuery(['checkIn'], getNewestCheckIn);
  const hasCheckedInToday = newestCheckIn?.localDate === today;

  return (
    <>
      {newestCheckIn && isRecentLowestMood(newestCheckIn, now) && <GroundingOffer />}
      <Surface>
        <Row>
          <GlyphTile icon={hasCheckedInToday ? 'check' : 'weather-partly-cloudy'} tintName="sky" />
          <View style={styles.text}>
            <AppText variant="subheading" role="heading">
              {hasCheckedInToday ? 'You checked in today' : 'How is today?'}
            </AppText>
            <AppText variant="footnote" color="textMuted">
              {hasCheckedInToday
                ? `Saved at ${formatCheckInTime(newestCheckIn)}`
                : 'There is no wrong answer'}
            </AppText>
          </View>
        </Row>
        <Row wraps gap={8}>
          <AppButton
            label={hasCheckedInToday ? 'Check in again' : 'Check in'}
            variant="secondary"
            style={styles.checkInButton}
            onPress={() => navigation.navigate('CheckIn')}
          />
          <AppButton
            label="History"
            variant="plain"
            style={styles.historyButton}
            onPress={() => navigation.navigate('CheckInHistory')}
          />
        </Row>
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  checkInButton: { flexGrow: 4 },
  historyButton: { flexGrow: 1 },
});
