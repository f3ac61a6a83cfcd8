import {
  countMonthsSinceLoss,
  SINGLETON_ID,
  toLocalDate,
  type LocalDate,
  type LowMoodPattern,
  type SupportDismissal,
} from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppButton, AppText, Column, Reveal, Row, Surface } from '@/components/ui';
import { useAsyncAction, useCommit, useRecords, useSettings } from '@/hooks';
import { gaps } from '@/theme';

const EARLY_MONTH_COUNT = 3;

const TITLES: Record<LowMoodPattern, string> = {
  sustained: 'These weeks have been hard',
  acute: 'You have had very hard days',
};
const EARLY_MESSAGE = 'That is to be expected so soon. You still deserve help with it.';
const LATER_MESSAGE = 'It is a lot to bear by yourself. Would you tell someone?';

export function LowMoodCard({ pattern, today }: { pattern: LowMoodPattern; today: LocalDate }) {
  const navigation = useNavigation();
  const commit = useCommit();
  const hasContacts = useRecords('crisisContact').length > 0;
  const [{ estimatedLossDate }] = useSettings('lossDetails');
  const monthCount = countMonthsSinceLoss(estimatedLossDate, today);
  const isEarly = monthCount !== null && monthCount < EARLY_MONTH_COUNT;

  const dismissCard = useAsyncAction(async () => {
    const now = new Date();
    const record: SupportDismissal = {
      id: SINGLETON_ID,
      updatedAt: now.toISOString(),
      localDate: toLocalDate(now),
    };
    await commit([{ operation: 'save', type: 'supportDismissal', record }]);
  });

  return (
    <Reveal>
      <Surface tintName="peach" style={styles.card}>
        <Column gap={4}>
          <AppText variant="heading" role="heading" maxScale={1.3}>
            {TITLES[pattern]}
          </AppText>
          <AppText>{isEarly ? EARLY_MESSAGE : LATER_MESSAGE}</AppText>
        </Column>
        <Column gap={4}>
          <AppButton
            label="Talk to someone"
            onPress={() => navigation.navigate(hasContacts ? 'TalkToSomeone' : 'SupportServices')}
          />
          <Row wraps gap={4}>
            <AppButton
              label="A note for my doctor"
              variant="plain"
              style={styles.plainButton}
              onPress={() => navigation.navigate('DoctorNotes')}
            />
            <AppButton
              label="Not now"
              variant="plain"
              style={styles.plainButton}
              onPress={dismissCard}
            />
          </Row>
        </Column>
      </Surface>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: gaps[4] },
  plainButton: { flexGrow: 1, paddingHorizontal: gaps[4] },
});
