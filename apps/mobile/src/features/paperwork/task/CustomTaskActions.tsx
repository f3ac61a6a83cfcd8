import { buildDraftDelete } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { AppButton, Column, DeleteButton } from '@/components/ui';
import { DELETE_FAILED_MESSAGE, useAsyncAction, useCloseScreen, useCommit } from '@/hooks';

import { getCustomTaskDraftKey, getTaskNotesDraftKey } from './draftKeys';

export function CustomTaskActions({ taskId }: { taskId: string }) {
  const navigation = useNavigation();
  const commit = useCommit();
  const closeScreen = useCloseScreen();

  const deleteTask = useAsyncAction(async () => {
    await commit([
      { operation: 'delete', type: 'paperworkTask', id: taskId },
      buildDraftDelete(getCustomTaskDraftKey(taskId)),
      buildDraftDelete(getTaskNotesDraftKey(taskId)),
    ]);
    closeScreen();
  }, DELETE_FAILED_MESSAGE);

  return (
    <Column>
      <AppButton
        label="Edit task"
        variant="secondary"
        onPress={() => navigation.navigate('CustomTaskEditor', { taskId })}
      />
      <DeleteButton recordName="task" onDelete={deleteTask} />
    </Column>
  );
}
