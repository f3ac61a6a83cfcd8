import { listTasks, TASK_PERIOD_LABELS, type ListedTask, type TaskStatus } from '@linden/shared';
import { useState } from 'react';

import { AppButton, AppText, Column, Notice, Page } from '@/components/ui';
import { NextPieces } from '@/features/library';
import { useAsyncAction, useCloseScreen } from '@/hooks';
import type { ScreenProps } from '@/types/routes';

import { TaskListLoader } from '../TaskListLoader';
import { useTaskStatusWriter } from '../useTaskStatusWriter';
import { CustomTaskActions } from './CustomTaskActions';
import { StatusCard } from './StatusCard';
import { StatusSheet } from './StatusSheet';
import { TaskGuide } from './TaskGuide';
import { TaskNotesRow } from './TaskNotesRow';

function TaskPage({ task }: { task: ListedTask }) {
  const closeScreen = useCloseScreen();
  const saveStatus = useTaskStatusWriter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The status before the last change of this visit. Without one, Undo reopens the task.
  const [previousStatus, setPreviousStatus] = useState<TaskStatus | null>(null);
  const { id, status, declaration } = task;
  const isMarked = status !== 'open';

  const changeStatus = useAsyncAction(async (newStatus: TaskStatus) => {
    await saveStatus(id, newStatus);
    if (newStatus !== status) setPreviousStatus(status);
    setIsSheetOpen(false);
  });

  const undoStatusChange = useAsyncAction(async () => {
    await saveStatus(id, previousStatus ?? 'open');
    setPreviousStatus(null);
  });

  const footer = isMarked ? (
    <AppButton label="Back to the list" onPress={closeScreen} />
  ) : (
    <AppButton label="Mark this task" icon="check" onPress={() => setIsSheetOpen(true)} />
  );

  return (
    <Page footer={footer}>
      <Column gap={4}>
        <AppText variant="footnoteStrong" color="textMuted">
          {TASK_PERIOD_LABELS[task.period]}
        </AppText>
        <AppText variant="title" role="heading">
          {task.title}
        </AppText>
      </Column>
      {isMarked && (
        <Column>
          <StatusCard
            status={status}
            isAnnounced={previousStatus !== null}
            onChange={() => setIsSheetOpen(true)}
            onUndo={undoStatusChange}
          />
          <TaskNotesRow task={task} />
        </Column>
      )}
      {declaration && <TaskGuide declaration={declaration} countryNotes={task.countryNotes} />}
      {!isMarked && <TaskNotesRow task={task} />}
      {declaration?.nextIds && <NextPieces pieceIds={declaration.nextIds} />}
      {!declaration && <CustomTaskActions taskId={id} />}
      <StatusSheet
        isOpen={isSheetOpen}
        onSelect={changeStatus}
        onClose={() => setIsSheetOpen(false)}
      />
    </Page>
  );
}

export function TaskScreen({ route }: ScreenProps<'Task'>) {
  return (
    <TaskListLoader>
      {(input) => {
        const task = listTasks(input).find(({ id }) => id === route.params.taskId);
        if (task) return <TaskPage key={task.id} task={task} />;
        return (
          <Page>
            <Notice icon="information-outline" message="This is no longer on your list." />
          </Page>
        );
      }}
    </TaskListLoader>
  );
}
