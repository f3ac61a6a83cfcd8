import { formatUpcomingDay, type LocalDate, type UpcomingDate } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { OfferCard } from '@/components/cards';
import { presentSaveFailure, presentToast, useAsyncAction, useCommit } from '@/hooks';

import { buildDateUpdate } from './buildDateUpdate';

function getCardText(upcomingDate: UpcomingDate) {
  const { importantDate, daysUntil, plan } = upcomingDate;
  if (daysUntil > 0)
    return { caption: formatUpcomingDay(upcomingDate), title: importantDate.label };
  // The greeting already names today's date.
  return { title: plan ? 'You made a plan' : 'Go gently today' };
}

function getCardAction({ daysUntil, plan }: UpcomingDate) {
  if (plan) return { label: 'See your plan', routeName: 'ImportantDay' } as const;
  if (daysUntil === 0) return { label: 'What can help', routeName: 'ImportantDay' } as const;
  return { label: 'Plan the day', routeName: 'DayPlan' } as const;
}

export function UpcomingDateCard({ upcomingDate }: { upcomingDate: UpcomingDate }) {
  const navigation = useNavigation();
  const commit = useCommit();
  const importantDateId = upcomingDate.importantDate.id;
  const { label, routeName } = getCardAction(upcomingDate);

  const setDismissedOccurrence = (dismissedOccurrence: LocalDate | null) =>
    commit((cache) => buildDateUpdate(cache, importantDateId, { dismissedOccurrence }));

  const dismissOccurrence = useAsyncAction(async () => {
    await setDismissedOccurrence(upcomingDate.occurrence);
    presentToast('Put away until next year.', {
      label: 'Undo',
      onPress: () => void setDismissedOccurrence(null).catch(presentSaveFailure),
    });
  });

  return (
    <OfferCard
      tintName="rose"
      {...getCardText(upcomingDate)}
      action={{ label, onPress: () => navigation.navigate(routeName, { importantDateId }) }}
      otherActions={[{ label: 'Not this time', onPress: dismissOccurrence }]}
    />
  );
}
