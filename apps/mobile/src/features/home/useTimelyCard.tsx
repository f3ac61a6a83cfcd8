import {
  isHardDayNoteDue,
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

import { LinkCard } from '@/components/cards';
import { AppButton, GroundingOffer } from '@/components/ui';
import { InvitationCard, UpcomingDateCard } from '@/features/aboutYou';
import { LowMoodCard, useLowMoodPattern } from '@/features/checkIns';
import { HardDayNoteButton, HardDayNoteCard, useHardDayNote } from '@/features/hardDayNote';
import { DueLetterCard, useDueLetter } from '@/features/letters';
import { NightCard } from '@/features/nights';
import { useProfile, useRecords, useSettings } from '@/hooks';

import { DueActionCard } from './DueActionCard';
import { SuggestionCard } from './SuggestionCard';
import { useDueAction } from './useDueAction';

/** Lists the cards that are due. selectTimelyCard decides between them. */
export function useTimelyCard(now: Date, latestCheckIn: CheckIn | null | undefined) {
  const navigation = useNavigation();
  const today = toLocalDate(now);
  const { profile } = useProfile();
  const [homeSettings] = useSettings('homeSettings');
  const [{ estimatedLossDate }] = useSettings('lossDetails');
  const { pendingDate, plannedDate } = selectUpcomingDates(useRecords('importantDate'), today);
  const lowMoodPattern = useLowMoodPattern(today);
  const action = useDueAction(today);
  const letter = useDueLetter();
  const hardDayNote = useHardDayNote().data;
  const queryResults = [latestCheckIn, lowMoodPattern, action, letter, hardDayNote];
  const isSettled = !queryResults.includes(undefined);

  const offersHardDayNote = hardDayNote && latestCheckIn && isHardDayNoteDue(latestCheckIn, now);
  const appendHardDayNote = (helpOffer: ReactElement) => (
    <>
      {helpOffer}
      {offersHardDayNote && <HardDayNoteButton />}
    </>
  );

  const isReturning = profile !== undefined && !isWithinFirstVisit(profile.createdAt, now);
  // Until the app knows something about the user, Continue is the one thing to do.
  const canSuggest = isReturning || estimatedLossDate !== null || Boolean(latestCheckIn);

  const { topCard, isLetterWaiting } = selectTimelyCard<ReactElement>({
    grounding:
      latestCheckIn &&
      isRecentLowestMood(latestCheckIn, now) &&
      appendHardDayNote(<GroundingOffer />),
    notCoping:
      lowMoodPattern && appendHardDayNote(<LowMoodCard pattern={lowMoodPattern} today={today} />),
    hardDayNote: offersHardDayNote && <HardDayNoteCard />,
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
    letter: letter && <DueLetterCard key={letter.id} letter={letter} />,
    action: action && <DueActionCard key={action.id} action={action} today={today} />,
    plannedDate: plannedDate && (
      <UpcomingDateCard key={plannedDate.importantDate.id} upcomingDate={plannedDate} />
    ),
    invitation: isReturning && isInvitationOpen(homeSettings, estimatedLossDate, today) && (
      <InvitationCard today={today} isSettled={isSettled} />
    ),
    // Shown earlier, it could be replaced under the user's finger by a card that is still loading.
    suggestion: isSettled && canSuggest && (
      <SuggestionCard today={today} latestCheckIn={latestCheckIn ?? undefined} />
    ),
  });

  const waitingLetter = isLetterWaiting && letter && (
    <LinkCard
      icon="email-open-outline"
      caption="When you are ready"
      title="A letter from you"
      onPress={() => navigation.navigate('Letter', { entryId: letter.id })}
    />
  );
  return { topCard, waitingLetter };
}
