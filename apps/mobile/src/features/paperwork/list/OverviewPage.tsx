import {
  isTaskPending,
  selectNextTasks,
  TASK_PERIOD_LABELS,
  TASK_PERIODS,
  TASK_STATUS_LABELS,
  type ListedTask,
  type TaskPeriod,
} from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { Column, LinkRow, Notice, Page, RowGroup, TitledSection } from '@/components/ui';

import { STATUS_ICONS } from '../statusIcons';
import { NextTaskCard } from './NextTaskCard';

const PERIOD_ROWS = {
  thisWeek: { icon: 'calendar-week-outline', description: 'What comes first' },
  thisMonth: { icon: 'calendar-month-outline', description: 'Money, home and forms' },
  canWait: { icon: 'tray-full', description: 'For when you are ready' },
} as const;

function PeriodRow({ period, tasks }: { period: TaskPeriod; tasks: readonly ListedTask[] }) {
  const navigation = useNavigation();
  const { icon, description } = PERIOD_ROWS[period];
  const hasOpenTask = tasks.some((task) => task.period === period && task.status === 'open');
  return (
    <LinkRow
      icon={icon}
      label={TASK_PERIOD_LABELS[period]}
      description={hasOpenTask ? description : 'Nothing left for you to do'}
      onPress={() => navigation.navigate('TaskPeriod', { period })}
    />
  );
}

/** Shows no count of the tasks, because forty is a frightening number. */
export function OverviewPage({ tasks }: { tasks: readonly ListedTask[] }) {
  const navigation = useNavigation();
  const nextTasks = selectNextTasks(tasks);
  const pendingTasks = tasks.filter(isTaskPending);

  return (
    <Page
      title="Things to sort out"
      {...(nextTasks.length > 0 && { subtitle: 'Start with one of these.' })}
    >
      <Column>
        {nextTasks.map((task) => (
          <NextTaskCard key={task.id} task={task} />
        ))}
        {nextTasks.length === 0 && (
          <Notice
            icon="check-circle-outline"
            message="Nothing here needs you just now. Your notes will stay, in case anyone asks."
          />
        )}
        <RowGroup>
          <LinkRow
            icon="clock-outline"
            tintName="amber"
            label="Claims and time limits"
            description="Money that is easy to miss"
            onPress={() => navigation.navigate('TimeLimits')}
          />
        </RowGroup>
      </Column>
      <TitledSection title="The whole list">
        <RowGroup>
          {TASK_PERIODS.map((period) => (
            <PeriodRow key={period} period={period} tasks={tasks} />
          ))}
        </RowGroup>
      </TitledSection>
      {pendingTasks.length > 0 && (
        <TitledSection title="In other hands">
          <RowGroup>
            {pendingTasks.map(({ id, title, status }) => (
              <LinkRow
                key={id}
                icon={STATUS_ICONS[status]}
                tintName="violet"
                label={title}
                description={TASK_STATUS_LABELS[status]}
                onPress={() => navigation.navigate('Task', { taskId: id })}
              />
            ))}
          </RowGroup>
        </TitledSection>
      )}
      <RowGroup>
        <LinkRow
          icon="plus"
          tintName="sky"
          label="Add your own"
          onPress={() => navigation.navigate('CustomTaskEditor', {})}
        />
        <LinkRow
          icon="share-variant-outline"
          tintName="sky"
          label="Share the list"
          description="With whoever is helping"
          onPress={() => navigation.navigate('ShareTasks')}
        />
        <LinkRow
          icon="tune-variant"
          tintName="sky"
          label="Change your answers"
          description="Children, car, home and work"
          onPress={() => navigation.navigate('TaskQuestions')}
        />
      </RowGroup>
    </Page>
  );
}
