import { TaskListLoader } from '../TaskListLoader';
import { Questionnaire } from './Questionnaire';

export function TaskQuestionsScreen() {
  return (
    <TaskListLoader>
      {({ answers }) => <Questionnaire answers={answers} closesOnFinish />}
    </TaskListLoader>
  );
}
