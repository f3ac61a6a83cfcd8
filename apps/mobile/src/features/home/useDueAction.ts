import { getDueDateRange, selectDueAction, type Action, type LocalDate } from '@linden/shared';
import { useCallback } from 'react';

import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

export function useDueAction(today: LocalDate): Action | undefined {
  const listDueActions = useCallback(
    (repository: Repository) =>
      repository.action.list({ status: 'planned', dueDate: getDueDateRange(today) }),
    [today]
  );
  return selectDueAction(useRepositoryQuery(['action'], listDueActions).data ?? [], today);
}
