import { getDueDateRange, selectDueAction, type Action, type LocalDate } from '@linden/shared';
import { useCallback } from 'react';

import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

/** Returns null if no action is due, and undefined while loading. */
export function useDueAction(today: LocalDate): Action | null | undefined {
  const getDueAction = useCallback(
    async ({ action }: Repository) => {
      const actions = await action.list({ status: 'planned', dueDate: getDueDateRange(today) });
      return selectDueAction(actions, today) ?? null;
    },
    [today]
  );
  return useRepositoryQuery(['action'], getDueAction).data;
}
