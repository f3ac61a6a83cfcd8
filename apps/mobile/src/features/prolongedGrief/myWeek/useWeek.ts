import {
  buildWeekItemDrop,
  buildWeekItemSave,
  createRecordId,
  type Week,
  type WeekEntry,
  type WeekItem,
} from '@linden/shared';

import { useAsyncAction, useCommit, useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';
import { useServices } from '@/store';

/** An action that she has set aside elsewhere leaves its slot empty. */
async function loadWeekEntries(repository: Repository): Promise<WeekEntry[]> {
  const entryLists = await Promise.all(
    (await repository.weekItem.list()).map(async (item) => {
      const actions = await repository.action.list({
        id: item.actionId,
        status: { not: 'dropped' },
      });
      return actions.map((action) => ({ item, action }));
    })
  );
  return entryLists.flat();
}

async function loadWeek(repository: Repository): Promise<Week> {
  return {
    entries: await loadWeekEntries(repository),
    plannedActions: await repository.action.list({ status: 'planned' }),
  };
}

export function useWeek() {
  return useRepositoryQuery(['weekItem', 'action', 'value'], loadWeek);
}

/** Each write reads the entries again, so that a repeated press cannot add a second action. */
export function useWeekWriter() {
  const { repository } = useServices();
  const commit = useCommit();

  const keepItem = useAsyncAction((slotId: WeekItem['id']) =>
    commit(async (cache) => {
      const week = await loadWeek(repository);
      const action = week.entries.find(({ item }) => item.id === slotId)?.action;
      const value = cache.value.find(({ id }) => id === action?.valueId);
      if (!action || !value) return [];
      const choice = {
        slotId,
        text: action.text,
        valueLabel: value.label,
        newActionId: createRecordId(),
      };
      return buildWeekItemSave(choice, week, cache.value, new Date());
    })
  );

  const dropItems = useAsyncAction((slotIds: readonly WeekItem['id'][]) =>
    commit(async () =>
      (await loadWeekEntries(repository))
        .filter(({ item }) => slotIds.includes(item.id))
        .flatMap((entry) => buildWeekItemDrop(entry, new Date()))
    )
  );

  return { keepItem, dropItems };
}
