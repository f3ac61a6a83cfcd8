import { formatLocalDate, parseLocalDate, WEEKDAY_NAMES } from '@linden/shared';
import { useMemo } from 'react';

import { AppButton, EmptyView, Page, PageTitle } from '@/components/ui';
import { useCurrentHour } from '@/hooks';
import type { ScreenProps } from '@/types/routes';

import { CheckInList } from '../CheckInList';
import { useStartCheckIn } from './useStartCheckIn';

export function CheckInDayScreen({ route }: ScreenProps<'CheckInDay'>) {
  const { localDate } = route.params;
  const { today } = useCurrentHour();
  const startCheckIn = useStartCheckIn(localDate, today);
  const filter = useMemo(() => ({ localDate }), [localDate]);
  const weekdayName = WEEKDAY_NAMES[parseLocalDate(localDate).getDay()];

  return (
    <Page
      isScrollable={false}
      footer={localDate <= today && <AppButton label="Add a check-in" onPress={startCheckIn} />}
    >
      <CheckInList
        filter={filter}
        header={<PageTitle title={formatLocalDate(localDate)} subtitle={weekdayName} />}
        emptyView={
          <EmptyView sceneId="emptyHistory" message="Check-ins for this day will appear here." />
        }
      />
    </Page>
  );
}
