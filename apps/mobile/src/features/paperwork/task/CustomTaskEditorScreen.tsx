import {
  buildTaskSave,
  fieldSchemas,
  getRecordSchema,
  MAX_LENGTH,
  TASK_PERIOD_LABELS,
  TASK_PERIODS,
  type PaperworkTask,
  type TaskPeriod,
} from '@linden/shared';

import { RecordLoader, useForm } from '@/components/forms';
import { AppButton, ChoiceChip, ChoiceGroup, Page, TextField } from '@/components/ui';
import type { ScreenProps } from '@/types/routes';

import { getCustomTaskDraftKey } from './draftKeys';

const SCHEMAS = {
  customTitle: fieldSchemas.taskTitle,
  customPeriod: getRecordSchema('paperworkTask').shape.customPeriod.unwrap(),
};

interface CustomTaskFormProps {
  stored: PaperworkTask | null;
  initialPeriod: TaskPeriod;
}

function CustomTaskForm({ stored, initialPeriod }: CustomTaskFormProps) {
  const form = useForm({
    draftKey: getCustomTaskDraftKey(stored?.id),
    schemas: SCHEMAS,
    initialValues: {
      customTitle: stored?.customTitle ?? '',
      customPeriod: stored?.customPeriod ?? initialPeriod,
    },
  });
  const { customPeriod } = form.values;

  const saveTask = () =>
    form.save((fields) => [buildTaskSave(stored?.id ?? form.newRecordId, stored, fields)], {
      message: `Saved under ${TASK_PERIOD_LABELS[customPeriod]}.`,
    });

  return (
    <Page
      title={stored ? 'Edit task' : 'Add your own'}
      background="card"
      footer={<AppButton label="Save" onPress={() => void saveTask()} />}
    >
      {form.notices}
      <TextField
        label="What needs doing"
        maxLength={MAX_LENGTH.taskTitle}
        {...form.bindText('customTitle')}
      />
      <ChoiceGroup label="When" role="radiogroup">
        {TASK_PERIODS.map((period) => (
          <ChoiceChip
            key={period}
            role="radio"
            label={TASK_PERIOD_LABELS[period]}
            isSelected={period === customPeriod}
            onPress={() => form.setValues({ customPeriod: period })}
          />
        ))}
      </ChoiceGroup>
    </Page>
  );
}

export function CustomTaskEditorScreen({ route }: ScreenProps<'CustomTaskEditor'>) {
  const { taskId, period = 'thisWeek' } = route.params;
  return (
    <RecordLoader type="paperworkTask" id={taskId}>
      {(stored) => <CustomTaskForm stored={stored} initialPeriod={period} />}
    </RecordLoader>
  );
}
