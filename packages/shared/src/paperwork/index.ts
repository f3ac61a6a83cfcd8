export { listCountryNotes } from './countries';
export { formatTaskList, listTaskNotes } from './formatTaskList';
export { isTaskListOffered } from './homeOffer';
export {
  TASK_PERIOD_LABELS,
  TASK_PERIODS,
  TASK_STATUS_LABELS,
  TIME_LIMIT_CAVEAT,
  TIME_LIMIT_LABEL,
} from './labels';
export { listTaskQuestions, listUnansweredQuestions, UNSURE_ANSWER_ID } from './questions';
export {
  buildTaskSave,
  hasTimeLimit,
  isTaskFinished,
  isTaskPending,
  listTasks,
  listTimeLimitedTasks,
  selectNextTasks,
  type ListedTask,
  type TaskListInput,
} from './taskList';
export type * from './types';
