import { renderMessage } from '../content/templates';
import {
  TASK_PERIOD_LABELS,
  TASK_PERIODS,
  TASK_STATUS_LABELS,
  TIME_LIMIT_CAVEAT,
  TIME_LIMIT_LABEL,
} from './labels';
import {
  hasTimeLimit,
  isTaskFinished,
  listTasks,
  type ListedTask,
  type TaskListInput,
} from './taskList';
import type { CountryNote } from './types';

/** Returns a line each for the name and the reference that she has noted. */
export function listTaskNotes({ contactName, reference }: ListedTask): string[] {
  return [contactName && `Spoke to: ${contactName}`, reference && `Reference: ${reference}`].filter(
    (line) => line !== ''
  );
}

function formatCountryNote({ title, organization, contact, timeLimit }: CountryNote): string {
  const phone = contact ? `, ${contact.phone}` : '';
  return `${title}: ${timeLimit.text} (${organization}${phone})`;
}

function listTimeLimitLines(task: ListedTask): string[] {
  if (!hasTimeLimit(task) || isTaskFinished(task)) return [];
  if (task.countryNotes.length === 0) return [`${TIME_LIMIT_LABEL}.`];
  return task.countryNotes.map(formatCountryNote);
}

function formatTask(task: ListedTask): string {
  return [`- ${task.title}`, ...listTaskNotes(task), ...listTimeLimitLines(task)].join('\n');
}

/** Returns the list as plain text, for someone who is helping. */
export function formatTaskList(input: TaskListInput): string {
  const tasks = listTasks(input, renderMessage);
  const sections = [
    ...TASK_PERIODS.map((period) => ({
      title: TASK_PERIOD_LABELS[period],
      tasks: tasks.filter((task) => task.status === 'open' && task.period === period),
    })),
    ...(['waiting', 'delegated', 'done', 'notNeeded'] as const).map((status) => ({
      title: TASK_STATUS_LABELS[status],
      tasks: tasks.filter((task) => task.status === status),
    })),
  ];
  const blocks = sections
    .filter((section) => section.tasks.length > 0)
    .flatMap((section) => [section.title.toUpperCase(), ...section.tasks.map(formatTask)]);
  return ['Things to sort out', ...blocks, TIME_LIMIT_CAVEAT].join('\n\n');
}
