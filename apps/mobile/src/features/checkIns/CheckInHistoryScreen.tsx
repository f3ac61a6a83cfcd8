import type { CheckIn } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { AppButton, EmptyView, Page, PagedList, PageTitle } from '@/components/ui';
import type { PageLoader } from '@/hooks';

import { CheckInRow } from './CheckInRow';
import { MoodTrendCard } from './MoodTrendCard';

const loadCheckInPage: PageLoader<CheckIn> = (repository, request) =>
  repository.checkIn.listPage(request);

function renderCheckIn({ item }: { item: CheckIn }) {
  return <CheckInRow checkIn={item} />;
}

export function CheckInHistoryScreen() {
  const navigation = useNavigation();
  return (
    <Page isScrollable={false}>
      <PagedList
        recordType="checkIn"
        loadPage={loadCheckInPage}
        renderItem={renderCheckIn}
        header={
          <>
            <PageTitle title="History" />
            <MoodTrendCard />
          </>
        }
        emptyView={
          <EmptyView sceneId="emptyHistory" message="Your check-ins will appear here.">
            <AppButton label="Check in" onPress={() => navigation.navigate('CheckIn')} />
          </EmptyView>
        }
      />
    </Page>
  );
}
