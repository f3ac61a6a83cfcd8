import { getSuggestion, listHelpfulPractices, type Suggestion } from '@linden/shared';

import { useLatestCheckIn } from '@/features/checkIns';
import { useCurrentHour, useRecords } from '@/hooks';

import { useSessionHistory } from './useSessionHistory';

export function useSuggestion(): Suggestion | null {
  const { today, hour } = useCurrentHour();
  const latestCheckIn = useLatestCheckIn();
  const sessions = useSessionHistory().data ?? [];
  const favorites = useRecords('favoritePractice');
  const importantDates = useRecords('importantDate');
  const estimatedLossDate = useRecords('lossDetails')[0]?.estimatedLossDate ?? null;

  const helpfulPractices = listHelpfulPractices(favorites, sessions);
  return getSuggestion({
    today,
    hour,
    latestCheckIn,
    estimatedLossDate,
    importantDates,
    helpfulPractices,
  });
}
