import { getSuggestion, listHelpfulPractices, type Suggestion } from '@linden/shared';

import { useCurrentHour, useRecords, useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

import { useSessionHistory } from './useSessionHistory';

const loadLatestCheckIn = (repository: Repository) =>
  repository.listCheckInPage({ cursor: null, limit: 1 });

export function useSuggestion(): Suggestion | null {
  const { today, hour } = useCurrentHour();
  const latestCheckIn = useRepositoryQuery(['checkIn'], loadLatestCheckIn).data?.items[0];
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
