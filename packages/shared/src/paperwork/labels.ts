import type { TaskPeriod, TaskStatus } from './types';

export const TASK_PERIODS: readonly TaskPeriod[] = ['thisWeek', 'thisMonth', 'canWait'];

export const TASK_PERIOD_LABELS: Record<TaskPeriod, string> = {
  thisWeek: 'This week',
  thisMonth: 'This month',
  canWait: 'Can wait',
};

export const TASK_STATUS_LABELS: Record<TaskStatus, string> = {
  open: 'Still to do',
  done: 'Done',
  waiting: 'Waiting',
  delegated: 'Someone else is doing it',
  notNeeded: 'Not needed',
};

export const TIME_LIMIT_LABEL = 'May have a time limit';

export const TIME_LIMIT_CAVEAT =
  'Rules change, so check each limit when you ask. If one seems to have passed, still ask. This is not legal or money advice.';
