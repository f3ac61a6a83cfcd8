import type { TaskDeclaration, TaskPeriod } from '../types';
import { listCanWaitTasks } from './canWait';
import { listThisMonthTasks } from './thisMonth';
import { listThisWeekTasks } from './thisWeek';

/** The tasks are behind functions, so that launch allocates none of their text. */
export function listTaskDeclarations(period: TaskPeriod): TaskDeclaration[] {
  switch (period) {
    case 'thisWeek':
      return listThisWeekTasks();
    case 'thisMonth':
      return listThisMonthTasks();
    case 'canWait':
      return listCanWaitTasks();
  }
}
