import { formatUpcomingDay, listDayPlanAnswers } from '@linden/shared';
import { View } from 'react-native';

import { AppButton, AppText, Page, Surface } from '@/components/ui';
import { ContactList } from '@/features/help';
import { NextPieces } from '@/features/library';
import type { ScreenProps } from '@/types/routes';

import { DeletedDatePage } from './DeletedDatePage';
import { useUpcomingDate } from './useUpcomingDate';

export function ImportantDayScreen({ route, navigation }: ScreenProps<'ImportantDay'>) {
  const upcomingDate = useUpcomingDate(route.params.importantDateId);
  if (!upcomingDate) return <DeletedDatePage />;
  const { importantDate, plan, daysUntil } = upcomingDate;

  return (
    <Page title={importantDate.label} subtitle={formatUpcomingDay(upcomingDate)}>
      <Surface tintName="rose">
        {plan ? (
          listDayPlanAnswers(plan).map(({ title, text }) => (
            <View key={title}>
              <AppText variant="footnoteStrong" color="textMuted">
                {title}
              </AppText>
              <AppText variant="subheading">{text}</AppText>
            </View>
          ))
        ) : (
          <AppText>Mark the day, or let it go by quietly. Either is all right.</AppText>
        )}
        {daysUntil >= 0 && (
          <AppButton
            label={plan ? 'Change the plan' : 'Plan the day'}
            variant={plan ? 'plain' : 'primary'}
            onPress={() => navigation.navigate('DayPlan', route.params)}
          />
        )}
      </Surface>
      <NextPieces pieceIds={['anniversaries', 'freeEntry']} />
      <ContactList title="Your people" />
    </Page>
  );
}
