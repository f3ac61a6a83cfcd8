import { buildTaskSave, fieldSchemas, MAX_LENGTH, type PaperworkTask } from '@linden/shared';

import { RecordLoader, useForm } from '@/components/forms';
import { AppButton, Page, TextField } from '@/components/ui';
import type { ScreenProps } from '@/types/routes';

import { getTaskNotesDraftKey } from './draftKeys';

const SCHEMAS = { contactName: fieldSchemas.taskNote, reference: fieldSchemas.taskNote };

interface TaskNotesFormProps {
  taskId: string;
  title: string;
  stored: PaperworkTask | null;
}

function TaskNotesForm({ taskId, title, stored }: TaskNotesFormProps) {
  const form = useForm({
    draftKey: getTaskNotesDraftKey(taskId),
    schemas: SCHEMAS,
    initialValues: { contactName: stored?.contactName ?? '', reference: stored?.reference ?? '' },
  });
  const saveNotes = () => form.save((notes) => [buildTaskSave(taskId, stored, notes)]);

  return (
    <Page
      title="Your note"
      subtitle={title}
      background="card"
      footer={<AppButton label="Save" onPress={() => void saveNotes()} />}
    >
      {form.notices}
      <TextField
        label="Who you spoke to"
        maxLength={MAX_LENGTH.taskNote}
        {...form.bindText('contactName')}
      />
      <TextField
        label="Reference"
        hint="If they gave you one for this call or claim. Leave out account numbers and passwords."
        autoCorrect={false}
        maxLength={MAX_LENGTH.taskNote}
        {...form.bindText('reference')}
      />
    </Page>
  );
}

export function TaskNotesScreen({ route }: ScreenProps<'TaskNotes'>) {
  return (
    <RecordLoader type="paperworkTask" id={route.params.taskId} isOptional>
      {(stored) => <TaskNotesForm {...route.params} stored={stored} />}
    </RecordLoader>
  );
}
