import { getContinueStep } from '@linden/shared';
import { useState } from 'react';

import { Column, Reveal } from '@/components/ui';
import { CheckInPrompt, useLatestCheckIn } from '@/features/checkIns';
import { WeeklyNoteCard } from '@/features/weeklyNotes';
import { useCurrentHour, useRecords } from '@/hooks';

import { ContinueCard, RevisitLessonsCard } from './ContinueCard';
import { Greeting } from './Greeting';
import { ShortcutGrid } from './ShortcutGrid';
import { useTimelyCard } from './useTimelyCard';

export function HomeCards() {
  const { today, hour, now } = useCurrentHour();
  const [mountTime] = useState(now);
  const latestCheckIn = useLatestCheckIn(today);
  const nextStep = getContinueStep(useRecords('stepProgress'));
  const { topCard, waitingLetter } = useTimelyCard(now, latestCheckIn);
  // Check in is further down the page than the card that answers it.
  const hasNewCheckIn = latestCheckIn ? new Date(latestCheckIn.updatedAt) >= mountTime : false;

  return (
    <Column>
      <Greeting today={today} hour={hour} />
      {topCard && (
        <Reveal isActive={hasNewCheckIn} trigger={latestCheckIn?.updatedAt}>
          {topCard}
        </Reveal>
      )}
      {nextStep && <ContinueCard step={nextStep} />}
      <Column gap={8}>
        <WeeklyNoteCard today={today} isHero={!nextStep} />
        {waitingLetter}
        <CheckInPrompt hasCheckedInToday={latestCheckIn?.localDate === today} />
        <ShortcutGrid today={today} />
        {!nextStep && <RevisitLessonsCard />}
      </Column>
    </Column>
  );
}
