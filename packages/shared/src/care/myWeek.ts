import {
  getValueLabelKey,
  type Action,
  type RecordChange,
  type Value,
  type WeekItem,
} from '../records';
import { setActionStatus } from '../rules/actions';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  toLocalDate,
  type LocalDate,
} from '../rules/localDate';
import { createValue, findValueByLabel } from '../rules/values';

/** A filled slot of My week. */
export interface WeekEntry {
  item: WeekItem;
  action: Action;
}

export interface Week {
  entries: readonly WeekEntry[];
  /** All her planned actions, whether in a slot or not. */
  plannedActions: readonly Action[];
}

/** An endDate more than a week ahead came from a wrong clock, and counts as ended. */
export function hasWeekEnded({ endDate }: WeekItem, today: LocalDate): boolean {
  const remainingDayCount = countDaysBetween(today, endDate);
  return remainingDayCount < 0 || remainingDayCount > DAYS_PER_WEEK;
}

/** Returns the last day of the week in progress, or of a week that starts today. */
export function getWeekEndDate(entries: readonly WeekEntry[], today: LocalDate): LocalDate {
  const currentEntry = entries.find(({ item }) => !hasWeekEnded(item, today));
  return currentEntry?.item.endDate ?? addDays(today, DAYS_PER_WEEK - 1);
}

interface WeekChoice {
  slotId: WeekItem['id'];
  text: string;
  valueLabel: string;
  newActionId: string;
}

function buildSetAside(action: Action, now: Date): RecordChange {
  return {
    operation: 'save',
    type: 'action',
    record: setActionStatus(action, 'dropped', now.toISOString()),
  };
}

/**
 * Fills a slot. It reuses a planned action with the same text that no other slot has, or else the
 * slot's own planned action. A done action is never overwritten.
 */
export function buildWeekItemSave(
  { slotId, text, valueLabel, newActionId }: WeekChoice,
  { entries, plannedActions }: Week,
  values: readonly Value[],
  now: Date
): RecordChange[] {
  const updatedAt = now.toISOString();
  const endDate = getWeekEndDate(entries, toLocalDate(now));
  const storedValue = findValueByLabel(values, valueLabel);
  const value = storedValue ?? createValue(valueLabel, updatedAt);
  const slotAction = entries.find(
    ({ item, action }) => item.id === slotId && action.status === 'planned'
  )?.action;
  const textKey = getValueLabelKey(text);
  const isInOtherSlot = (action: Action) =>
    entries.some(({ item }) => item.id !== slotId && item.actionId === action.id);
  const reusedAction =
    plannedActions.find(
      (action) => getValueLabelKey(action.text) === textKey && !isInOtherSlot(action)
    ) ?? slotAction;
  const { id, stepId, createdAt } = reusedAction ?? {
    id: newActionId,
    stepId: null,
    createdAt: updatedAt,
  };
  const action: Action = {
    id,
    valueId: value.id,
    stepId,
    text,
    dueDate: endDate,
    status: 'planned',
    doneAt: null,
    createdAt,
    updatedAt,
  };

  const changes: RecordChange[] = [];
  if (!storedValue) changes.push({ operation: 'save', type: 'value', record: value });
  if (slotAction && slotAction.id !== id) changes.push(buildSetAside(slotAction, now));
  changes.push(
    { operation: 'save', type: 'action', record: action },
    {
      operation: 'save',
      type: 'weekItem',
      record: { id: slotId, actionId: id, endDate, updatedAt },
    }
  );
  return changes;
}

/** Empties a slot. Its action is set aside unless it is done. */
export function buildWeekItemDrop({ item, action }: WeekEntry, now: Date): RecordChange[] {
  const deletion: RecordChange = { operation: 'delete', type: 'weekItem', id: item.id };
  return action.status === 'planned' ? [deletion, buildSetAside(action, now)] : [deletion];
}
