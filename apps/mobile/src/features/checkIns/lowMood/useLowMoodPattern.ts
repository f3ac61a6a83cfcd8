import {
  detectLowMoodPattern,
  getLowMoodWindow,
  isSupportDismissed,
  SINGLETON_ID,
  type LocalDate,
  type LowMoodPattern,
} from '@linden/shared';
import { useCallback } from 'react';

import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

import { listDailyMoods } from '../listDailyMoods';

async function loadPattern(repository: Repository, today: LocalDate) {
  const now = new Date();
  const dailyMoods = await listDailyMoods(repository, {
    localDate: getLowMoodWindow(today),
    at: { max: now.toISOString() },
  });
  const pattern = detectLowMoodPattern(dailyMoods, today);
  if (!pattern) return null;

  const dismissal = await repository.supportDismissal.get(SINGLETON_ID);
  return dismissal && isSupportDismissed(dismissal, dailyMoods, now) ? null : pattern;
}

/** Returns the reason for Home to offer help: null when there is none, undefined while loading. */
export function useLowMoodPattern(today: LocalDate): LowMoodPattern | null | undefined {
  const query = useCallback((repository: Repository) => loadPattern(repository, today), [today]);
  return useRepositoryQuery(['checkIn', 'supportDismissal'], query).data;
}
