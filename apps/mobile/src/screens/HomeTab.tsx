import { getGreetingForHour, isNightHour } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { AppText, LinkRow, Page, RowGroup } from '@/components/ui';
import { CalmNowButton } from '@/features/breathing';
import { CheckInPrompt } from '@/features/checkIns';
import { ContinueCard, OverallProgressCard } from '@/features/lessons';
import { HomeSuggestion } from '@/features/library';
import { useCurrentHour, useProfile } from '@/hooks';

function Greeting() {
  const greeting = getGreetingForHour(useCurrentHour().hour);
  const nickname = useProfile().profile?.nickname;
  return (
    <AppText variant="title" role="heading">
      {nickname ? `${greeting}, ${nickname}` : greeting}
    </AppText>
  );
}

export function HomeTab() {
  const navigation = useNavigation();
  const isNight = isNightHour(useCurrentHour().hour);
  return (
    <Page footer={<CalmNowButton />}>
      <Greeting />
      {isNight && <HomeSuggestion />}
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
      <CheckInPrompt />
      {!isNight && <HomeSuggestion />}
      <OverallProgressCard />
    </Page>
  );
}
