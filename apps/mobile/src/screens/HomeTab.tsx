import { getGreetingForHour, isNightHour, isRecentLowestMood } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { AppText, GroundingOffer, LinkRow, Page, Reveal, RowGroup } from '@/components/ui';
import { CalmNowButton } from '@/features/breathing';
import { CheckInPrompt, useLatestCheckIn } from '@/features/checkIns';
import { ContinueCard, OverallProgressCard } from '@/features/home';
import { HomeSuggestion } from '@/features/suggestions';
import { useCurrentHour, useProfile } from '@/hooks';

function Greeting({ hour }: { hour: number }) {
  const greeting = getGreetingForHour(hour);
  const nickname = useProfile().profile?.nickname;
  return (
    <AppText variant="title" role="heading" maxScale={1.3}>
      {nickname ? `${greeting}, ${nickname}` : greeting}
    </AppText>
  );
}

export function HomeTab() {
  const navigation = useNavigation();
  const { today, hour, now } = useCurrentHour();
  const latestCheckIn = useLatestCheckIn();
  const hasLowestMood = latestCheckIn !== undefined && isRecentLowestMood(latestCheckIn, now);
  const suggestion = hasLowestMood ? (
    <Reveal>
      <GroundingOffer />
    </Reveal>
  ) : (
    <HomeSuggestion today={today} hour={hour} latestCheckIn={latestCheckIn} />
  );
  const isSuggestionFirst = hasLowestMood || isNightHour(hour);

  return (
    <Page footer={<CalmNowButton />}>
      <Greeting hour={hour} />
      {isSuggestionFirst && suggestion}
      <ContinueCard />
      <RowGroup tintName="peach">
        <LinkRow
          icon="weather-rainy"
          tintName="peach"
          label="Hard moments"
          description="Bad days, long nights and more"
          onPress={() => navigation.navigate('HardMoments')}
        />
      </RowGroup>
      <CheckInPrompt hasCheckedInToday={latestCheckIn?.localDate === today} />
      {!isSuggestionFirst && suggestion}
      <OverallProgressCard />
    </Page>
  );
}
