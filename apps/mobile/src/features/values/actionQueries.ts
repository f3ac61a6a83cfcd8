import {
  addDays,
  listCurrentActions,
  parseLocalDate,
  type Action,
  type LocalDate,
} from '@linden/shared';

import type { Repository } from '@/services/repository/Repository';

/** A planned action that is due within this many days of today is listed, however old it is. */
const DUE_WINDOW_DAYS = 7;

export interface ValueSummary {
  listedActions: Action[];
  /** The planned and the finished actions that are not in listedActions. */
  morePlannedCount: number;
  pastCount: number;
}

function getDayStart(localDate: LocalDate): string {
  const date = parseLocalDate(localDate);
  date.setHours(0, 0, 0, 0);
  return date.toISOString();
}

/**
 * Reads only what the value cards show. plannedLimits maps each value's id to how many of its
 * newest planned actions to read.
 */
export async function loadValueSummaries(
  { action: actions }: Repository,
  plannedLimits: ReadonlyMap<string, number>,
  today: LocalDate
) {
  const dueDate = { min: addDays(today, -DUE_WINDOW_DAYS), max: addDays(today, DUE_WINDOW_DAYS) };
  const updatedAt = { min: getDayStart(today), max: getDayStart(addDays(today, 1)) };
  const [statusCounts, dueActions, changedActions, plannedPages] = await Promise.all([
    actions.countBy(['valueId', 'status']),
    actions.list({ status: 'planned', dueDate }),
    actions.list({ updatedAt }),
    Promise.all(
      Array.from(plannedLimits, ([valueId, limit]) =>
        actions.listPage({ cursor: null, limit }, { valueId, status: 'planned' })
      )
    ),
  ]);
  const plannedActions = plannedPages.flatMap(({ items }) => items);

  function summarizeValue(valueId: string, limit: number): ValueSummary {
    const selectCurrent = (candidates: Action[]) =>
      listCurrentActions(candidates, today).filter((action) => action.valueId === valueId);
    // One finished today counts toward limit, so that checking it does not bring in another row.
    const newestActions = selectCurrent([...plannedActions, ...changedActions])
      .sort((first, second) => (first.createdAt + first.id < second.createdAt + second.id ? 1 : -1))
      .slice(0, limit);
    const listedActions = selectCurrent([...newestActions, ...dueActions, ...changedActions]);
    function countUnlisted(isPlanned: boolean): number {
      const isCounted = (item: { valueId: string; status: string }) =>
        item.valueId === valueId && (item.status === 'planned') === isPlanned;
      const totalCount = statusCounts.filter(isCounted).reduce((sum, { count }) => sum + count, 0);
      return totalCount - listedActions.filter(isCounted).length;
    }
    return {
      listedActions,
      morePlannedCount: countUnlisted(true),
      pastCount: countUnlisted(false),
    };
  }

  return new Map(Array.from(plannedLimits, ([id, limit]) => [id, summarizeValue(id, limit)]));
}

export async function findPlannedAction({ action: actions }: Repository, text: string) {
  const { items } = await actions.listPage({ cursor: null, limit: 1 }, { status: 'planned', text });
  return items[0] ?? null;
}
