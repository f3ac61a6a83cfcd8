import { DOCTOR_REQUESTS, MAX_LENGTH } from '@linden/shared';

import { AppText, Column, OptionRow, TextField } from '@/components/ui';

import { QuestionHeading } from './QuestionHeading';
import type { DoctorNoteForm } from './useDoctorNoteForm';

const PROMPT = 'What would you like to ask?';

export function RequestsView({ form }: { form: DoctorNoteForm }) {
  const { requestIds } = form.values;

  function toggleRequest(requestId: string) {
    const otherIds = requestIds.filter((id) => id !== requestId);
    form.setValues({
      requestIds: requestIds.includes(requestId) ? otherIds : [...otherIds, requestId],
    });
  }

  return (
    <Column gap={16}>
      <Column gap={4}>
        <QuestionHeading text={PROMPT} />
        <AppText color="textMuted">Choose any, or none.</AppText>
      </Column>
      <Column gap={8} role="group" aria-label={PROMPT}>
        {DOCTOR_REQUESTS.map(({ id, label }) => (
          <OptionRow
            key={id}
            role="checkbox"
            label={label}
            isSelected={requestIds.includes(id)}
            onPress={() => toggleRequest(id)}
          />
        ))}
      </Column>
      <TextField
        label="A question of your own"
        multiline
        maxLength={MAX_LENGTH.doctorRequest}
        {...form.bindText('customRequest')}
      />
    </Column>
  );
}
