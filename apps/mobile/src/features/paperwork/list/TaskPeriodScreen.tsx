import { listTasks, TASK_PERIOD_LABELS } from '@linden/shared';

import { AppButton, Page, RowGroup } from '@/components/ui';
import type { ScreenProps } from '@/types/routes';

import { TaskListLoader } from '../TaskListLoader';
import { TaskRow } from './TaskRow';

export function TaskPeriodScreen({ navigation, route }: ScreenProps<'TaskPeriod'>) {
  const { period } = route.params;
  return (
    <TaskListLoader>
      {(input) => (
        <Page
          title={TASK_PERIOD_LABELS[period]}
          subtitle="Tap a circle if it is already done."
          footer={
            <AppButton
              label="Add your own"
              icon="plus"
              variant="secondary"
              onPress={() => navigation.navigate('CustomTaskEditor', { period })}
            />
          }
        >
          <RowGroup>
            {listTasks(input)
              .filter((task) => task.period === period)
              .map((task) => (
                <TaskRow key={task.id} task={task} />
              ))}
          </RowGroup>
        </Page>
      )}
    </TaskListLoader>
  );
}
