import {
  getSuggestion,
  listHelpfulPractices,
  type CheckIn,
  type LocalDate,
  type Suggestion,
} from '@linden/shared';

import { useSessionHistory } from '@/features/whatHelps';
import { useRecords } from '@/hooks';

export interface SuggestionContext {
  today: LocalDate;
  hour: number;
  latestCheckIn: CheckIn | undefined;
}

export function useSuggestion(context: SuggestionContext): Suggestion | null {
  const sessions = useSessionHistory().data ?? [];
  const favorites = useRecords('favoritePractice');
  const importantDates = useRecords('importantDate');
  const estimatedLossDate = useRecords('lossDetails')[0]?.estimatedLossDate ?? null;

  const helpfulPractices = listHelpfulPractices(favorites, sessions);
  return getSuggestion({ ...context, estimatedLossDate, importantDates, helpfulPractices });
}
