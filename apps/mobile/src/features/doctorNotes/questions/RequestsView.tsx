import { DOCTOR_REQUESTS, MAX_LENGTH } from '@linden/shared';

import { AppText, CheckboxList, Column, TextField } from '@/components/ui';

import { QuestionHeading } from './QuestionHeading';
import type { DoctorNoteForm } from './useDoctorNoteForm';

const PROMPT = 'What would you like to ask?';

export function RequestsView({ form }: { form: DoctorNoteForm }) {
  return (
    <Column gap={16}>
      <Column gap={4}>
        <QuestionHeading text={PROMPT} />
        <AppText color="textMuted">Choose any, or none.</AppText>
      </Column>
      <CheckboxList
        label={PROMPT}
        options={DOCTOR_REQUESTS}
        selectedIds={form.values.requestIds}
        onChange={(requestIds) => form.setValues({ requestIds })}
      />
      <TextField
        label="A question of your own"
        multiline
        maxLength={MAX_LENGTH.doctorRequest}
        {...form.bindText('customRequest')}
      />
    </Column>
  );
}
