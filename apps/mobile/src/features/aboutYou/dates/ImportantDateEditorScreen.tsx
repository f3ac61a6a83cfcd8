import { MAX_LENGTH } from '@linden/shared';

import { AppButton, DeleteButton, Page, TextField } from '@/components/ui';
import type { ScreenProps } from '@/types/routes';

import { DateLabelSuggestions } from './DateLabelSuggestions';
import { useImportantDateForm } from './useImportantDateForm';
import { YearlyDateField } from './YearlyDateField';

export function ImportantDateEditorScreen({ route }: ScreenProps<'ImportantDateEditor'>) {
  const isNewDate = route.params === undefined;
  const form = useImportantDateForm(route.params?.importantDateId);

  return (
    <Page
      title={isNewDate ? 'New date' : 'Edit date'}
      subtitle="It comes round each year, so any year will do."
      background="card"
      footer={<AppButton label="Save" onPress={form.saveDate} />}
    >
      {form.notices}
      <YearlyDateField
        date={form.values.date}
        error={form.getError('date')}
        onChange={(date) => form.setValues({ date })}
      />
      <TextField
        label="Name of this date"
        maxLength={MAX_LENGTH.label}
        returnKeyType="done"
        {...form.bindText('label')}
      />
      <DateLabelSuggestions
        label={form.values.label}
        onSelect={(label) => form.setValues({ label })}
      />
      {!isNewDate && (
        <DeleteButton
          recordName="date"
          message="Home will no longer mention it. Any plan for the day is deleted too."
          onDelete={form.deleteDate}
        />
      )}
    </Page>
  );
}
