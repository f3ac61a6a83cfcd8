import type { Action, RecordChange, Value, WeekItem } from '../records';
import { setActionStatus } from '../rules/actions';
import { addDays, countDaysBetween, toLocalDate, type LocalDate } from '../rules/localDate';
import { createValue, findValueByLabel } from '../rules/values';

const WEEK_DAY_COUNT = 7;

/** A filled slot of My week. */
export interface WeekEntry {
  item: WeekItem;
  action: Action;
}

/** An endDate more than a week ahead came from a wrong clock, and must not hold the slot. */
export function hasWeekEnded({ endDate }: WeekItem, today: LocalDate): boolean {
  const remainingDayCount = countDaysBetween(today, endDate);
  return remainingDayCount < 0 || remainingDayCount > WEEK_DAY_COUNT;
}

/** Returns the last day of the week in progress, or of a week that starts today. */
export function getWeekEndDate(entries: readonly WeekEntry[], today: LocalDate): LocalDate {
  const currentEntry = entries.find(({ item }) => !hasWeekEnded(item, today));
  return currentEntry?.item.endDate ?? addDays(today, WEEK_DAY_COUNT - 1);
}

interface WeekChoice {
  slotId: WeekItem['id'];
  text: string;
  valueLabel: string;
  newActionId: string;
}

/** Fills a slot. Its planned action is carried over; a done one stays in her history. */
export function buildWeekItemSave(
  { slotId, text, valueLabel, newActionId }: WeekChoice,
  entries: readonly WeekEntry[],
  values: readonly Value[],
  now: Date
): RecordChange[] {
  const updatedAt = now.toISOString();
  const endDate = getWeekEndDate(entries, toLocalDate(now));
  const storedValue = findValueByLabel(values, valueLabel);
  const value = storedValue ?? createValue(valueLabel, updatedAt);
  const carriedAction = entries.find(
    ({ item, action }) => item.id === slotId && action.status === 'planned'
  )?.action;
  const action: Action = {
    id: carriedAction?.id ?? newActionId,
    valueId: value.id,
    text,
    dueDate: endDate,
    status: 'planned',
    doneAt: null,
    createdAt: carriedAction?.createdAt ?? updatedAt,
    updatedAt,
  };

  const changes: RecordChange[] = [
    { operation: 'save', type: 'action', record: action },
    {
      operation: 'save',
      type: 'weekItem',
      record: { id: slotId, actionId: action.id, endDate, updatedAt },
    },
  ];
  return storedValue ? changes : [{ operation: 'save', type: 'value', record: value }, ...changes];
}

/** Empties a slot. Its action is set aside unless it is done. */
export function buildWeekItemDrop({ item, action }: WeekEntry, now: Date): RecordChange[] {
  const deletion: RecordChange = { operation: 'delete', type: 'weekItem', id: item.id };
  if (action.status !== 'planned') return [deletion];
  const record = setActionStatus(action, 'dropped', now.toISOString());
  return [deletion, { operation: 'save', type: 'action', record }];
}
