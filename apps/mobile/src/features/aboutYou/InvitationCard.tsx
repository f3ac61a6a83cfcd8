import type { LocalDate } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { OfferCard } from '@/components/cards';
import { presentToast, useAsyncAction, useIsScreenVisible, useSettings } from '@/hooks';

interface InvitationCardProps {
  today: LocalDate;
  /** False while a card that outranks this one can still load and replace it. */
  isSettled: boolean;
}

export function InvitationCard({ today, isSettled }: InvitationCardProps) {
  const navigation = useNavigation();
  const isVisible = useIsScreenVisible();
  const [{ invitationDate }, updateHomeSettings] = useSettings('homeSettings');

  // After a failed write, the next visit records the date.
  const recordInvitationDate = useEffectEvent(() => {
    updateHomeSettings({ invitationDate: today }).catch(() => {});
  });
  useEffect(() => {
    if (isVisible && isSettled && invitationDate === null) recordInvitationDate();
  }, [isVisible, isSettled, invitationDate]);

  const declineInvitation = useAsyncAction(async () => {
    await updateHomeSettings({ invitationClosed: true });
    presentToast('If you change your mind, About you is in Settings.');
  });

  return (
    <OfferCard
      tintName="sky"
      title="A little about you?"
      message="It helps Linden to choose what fits."
      action={{ label: 'Yes, ask me', onPress: () => navigation.navigate('AboutYouQuestions') }}
      otherActions={[{ label: 'No thanks', onPress: declineInvitation }]}
    />
  );
}
