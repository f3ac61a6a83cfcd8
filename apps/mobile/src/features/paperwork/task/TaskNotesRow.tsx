import { listTaskNotes, type ListedTask } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { LinkRow, RowGroup } from '@/components/ui';

export function TaskNotesRow({ task }: { task: ListedTask }) {
  const navigation = useNavigation();
  const notes = listTaskNotes(task).join('\n');
  return (
    <RowGroup>
      <LinkRow
        icon="pencil-outline"
        label={notes ? 'Your note' : 'Add a note'}
        description={notes || 'A name or a reference'}
        onPress={() => navigation.navigate('TaskNotes', { taskId: task.id, title: task.title })}
      />
    </RowGroup>
  );
}
