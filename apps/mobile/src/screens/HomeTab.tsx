import { getGreetingForHour, isNightHour, isRecentLowestMood } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { AppText, GroundingOffer, LinkRow, Page, RowGroup } from '@/components/ui';
import { CalmNowButton } from '@/features/breathing';
import { CheckInPrompt, useLatestCheckIn } from '@/features/checkIns';
import { ContinueCard, OverallProgressCard } from '@/features/lessons';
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
  const scrollRef = useRef<ScrollView>(null);
  const { today, hour, now } = useCurrentHour();
  const latestCheckIn = useLatestCheckIn();
  const hasLowestMood = latestCheckIn !== undefined && isRecentLowestMood(latestCheckIn, now);
  const suggestion = hasLowestMood ? (
    <GroundingOffer />
  ) : (
    <HomeSuggestion today={today} hour={hour} latestCheckIn={latestCheckIn} />
  );
  const isSuggestionFirst = hasLowestMood || isNightHour(hour);

  useEffect(() => {
    if (hasLowestMood) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [hasLowestMood]);

  return (
    <Page scrollRef={scrollRef} footer={<CalmNowButton />}>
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
