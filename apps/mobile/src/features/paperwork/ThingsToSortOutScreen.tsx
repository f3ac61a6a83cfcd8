import { listTasks, listUnansweredQuestions } from '@linden/shared';

import { OverviewPage } from './list/OverviewPage';
import { Questionnaire } from './questions/Questionnaire';
import { TaskListLoader } from './TaskListLoader';

export function ThingsToSortOutScreen() {
  return (
    <TaskListLoader>
      {(input) =>
        listUnansweredQuestions(input.answers).length > 0 ? (
          <Questionnaire answers={input.answers} />
        ) : (
          <OverviewPage tasks={listTasks(input)} />
        )
      }
    </TaskListLoader>
  );
}
