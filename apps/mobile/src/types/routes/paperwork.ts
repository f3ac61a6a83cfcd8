import type { TaskPeriod } from '@linden/shared';

export type PaperworkRoutes = {
  ThingsToSortOut: undefined;
  TaskQuestions: undefined;
  TaskPeriod: { period: TaskPeriod };
  Task: { taskId: string };
  TaskNotes: { taskId: string; title: string };
  /** period is the initial choice for a new task. */
  CustomTaskEditor: { taskId?: string; period?: TaskPeriod };
  TimeLimits: undefined;
  TimeLimitSources: undefined;
  ShareTasks: undefined;
};
