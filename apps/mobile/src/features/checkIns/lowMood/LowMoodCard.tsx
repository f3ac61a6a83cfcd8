import {
  countMonthsSinceLoss,
  LOW_MOOD_OFFER,
  SINGLETON_ID,
  toLocalDate,
  type LocalDate,
  type LowMoodPattern,
  type SupportDismissal,
} from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { OfferCard } from '@/components/cards';
import { Reveal } from '@/components/ui';
import { useAsyncAction, useCommit, useSettings } from '@/hooks';

export function LowMoodCard({ pattern, today }: { pattern: LowMoodPattern; today: LocalDate }) {
  const navigation = useNavigation();
  const commit = useCommit();
  const [{ estimatedLossDate }] = useSettings('lossDetails');
  const monthCount = countMonthsSinceLoss(estimatedLossDate, today);
  const isEarly = monthCount !== null && monthCount < LOW_MOOD_OFFER.earlyMonthCount;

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
      <OfferCard
        tintName="peach"
        title={LOW_MOOD_OFFER.titles[pattern]}
        message={isEarly ? LOW_MOOD_OFFER.earlyMessage : LOW_MOOD_OFFER.laterMessage}
        action={{ label: 'Talk to someone', onPress: () => navigation.navigate('TalkToSomeone') }}
        otherActions={[
          { label: 'A note for my doctor', onPress: () => navigation.navigate('DoctorNotes') },
          { label: 'Not now', onPress: dismissCard },
        ]}
      />
    </Reveal>
  );
}
