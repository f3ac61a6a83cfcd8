import { getCalendarMonthBounds, getChartBounds, toCalendarMonth } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { AppButton, AppText, EmptyView, LinkRow, Page, PageTitle, RowGroup } from '@/components/ui';
import { useCurrentHour, useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

import { MoodCalendar } from '../calendar/MoodCalendar';
import { CheckInList } from '../CheckInList';
import { HistoryViewPicker, type HistoryView } from './HistoryViewPicker';
import { MoodTrendCard } from './MoodTrendCard';
import { TopFeelingsCard } from './TopFeelingsCard';

async function loadIsEmpty(repository: Repository): Promise<boolean> {
  return (await repository.checkIn.count({}, 1)) === 0;
}

export function CheckInHistoryScreen() {
  const navigation = useNavigation();
  const { today } = useCurrentHour();
  const [view, setView] = useState<HistoryView>('thirtyDays');
  const [month, setMonth] = useState(() => toCalendarMonth(today));
  const isEmpty = useRepositoryQuery(['checkIn'], loadIsEmpty).data;
  const isCalendar = view === 'calendar';
  const bounds = isCalendar ? getCalendarMonthBounds(month) : getChartBounds(view, today);
  const listFilter = useMemo(
    () => (isCalendar ? { localDate: getCalendarMonthBounds(month) } : undefined),
    [isCalendar, month]
  );

  return (
    <Page
      isScrollable={false}
      footer={
        isEmpty && <AppButton label="Check in" onPress={() => navigation.navigate('CheckIn')} />
      }
    >
      <CheckInList
        filter={listFilter}
        header={
          <>
            <PageTitle title="History" />
            <HistoryViewPicker selectedView={view} onChange={setView} />
            {isCalendar ? (
              <MoodCalendar month={month} today={today} onChangeMonth={setMonth} />
            ) : (
              <MoodTrendCard range={view} today={today} />
            )}
            <RowGroup>
              <LinkRow
                icon="stethoscope"
                tintName="sky"
                label="A note for my doctor"
                onPress={() => navigation.navigate('DoctorNotes')}
              />
            </RowGroup>
            <TopFeelingsCard {...bounds} />
          </>
        }
        emptyView={
          isCalendar ? (
            <AppText color="textMuted" isCentered>
              Check-ins for this month will appear here.
            </AppText>
          ) : (
            <EmptyView sceneId="emptyHistory" message="Your check-ins will appear here." />
          )
        }
      />
    </Page>
  );
}
