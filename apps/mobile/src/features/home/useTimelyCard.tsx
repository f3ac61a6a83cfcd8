import {
  isInvitationOpen,
  isNightHour,
  isRecentLowestMood,
  isWithinFirstVisit,
  selectTimelyCard,
  selectUpcomingDates,
  toLocalDate,
  type CheckIn,
} from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppButton, GroundingOffer } from '@/components/ui';
import { InvitationCard, UpcomingDateCard } from '@/features/aboutYou';
import { LowMoodCard, useLowMoodPattern } from '@/features/checkIns';
import { NightCard } from '@/features/nights';
import { useProfile, useRecords, useSettings } from '@/hooks';

import { DueActionCard } from './DueActionCard';
import { SuggestionCard } from './SuggestionCard';
import { useDueAction } from './useDueAction';

/** Lists the cards that are due. selectTimelyCard decides between them. */
export function useTimelyCard(now: Date, latestCheckIn: CheckIn | undefined) {
  const navigation = useNavigation();
  const today = toLocalDate(now);
  const { profile } = useProfile();
  const [homeSettings] = useSettings('homeSettings');
  const [{ estimatedLossDate }] = useSettings('lossDetails');
  const { pendingDate, plannedDate } = selectUpcomingDates(useRecords('importantDate'), today);
  const lowMoodPattern = useLowMoodPattern(today);
  const action = useDueAction(today);

  const isReturning = profile !== undefined && !isWithinFirstVisit(profile.createdAt, now);
  // Until the app knows something about the user, Continue is the one thing to do.
  const canSuggest = isReturning || estimatedLossDate !== null || latestCheckIn !== undefined;

  return selectTimelyCard<ReactElement>({
    grounding: latestCheckIn && isRecentLowestMood(latestCheckIn, now) && <GroundingOffer />,
    notCoping: lowMoodPattern && <LowMoodCard pattern={lowMoodPattern} today={today} />,
    night: isNightHour(now.getHours()) && (
      <NightCard>
        <AppButton
          label="Choose something else"
          variant="plain"
          onPress={() => navigation.navigate('Nights')}
        />
      </NightCard>
    ),
    // The keys make the next card's buttons new controls, which a double tap does not press.
    date: pendingDate && (
      <UpcomingDateCard key={pendingDate.importantDate.id} upcomingDate={pendingDate} />
    ),
    action: action && <DueActionCard key={action.id} action={action} today={today} />,
    plannedDate: plannedDate && (
      <UpcomingDateCard key={plannedDate.importantDate.id} upcomingDate={plannedDate} />
    ),
    invitation: isReturning && isInvitationOpen(homeSettings, estimatedLossDate, today) && (
      <InvitationCard today={today} />
    ),
    suggestion: canSuggest && <SuggestionCard today={today} latestCheckIn={latestCheckIn} />,
  });
}
