import { MAX_LENGTH } from '@linden/shared';
import { View } from 'react-native';

import { AppButton, DeleteButton, Page, TextField } from '@/components/ui';
import type { ScreenProps } from '@/types/routes';

import { DateLabelSuggestions } from './DateLabelSuggestions';
import { useImportantDateForm } from './useImportantDateForm';
import { YearlyDateField } from './YearlyDateField';

export function ImportantDateEditorScreen({ route }: ScreenProps<'ImportantDateEditor'>) {
  const isNewDate = route.params === undefined;
  const { scrollRef, ...form } = useImportantDateForm(route.params?.importantDateId);

  return (
    <Page
      title={isNewDate ? 'New date' : 'Edit date'}
      subtitle="It comes round each year, so any year will do."
      background="card"
      scrollRef={scrollRef}
      footer={<AppButton label="Save" onPress={form.saveDate} />}
    >
      <YearlyDateField date={form.date} error={form.dateError} onChange={form.setDate} />
      <View onLayout={(event) => form.setLabelFieldY(event.nativeEvent.layout.y)}>
        <TextField
          label="Name of this date"
          value={form.label}
          error={form.labelError}
          maxLength={MAX_LENGTH.label}
          returnKeyType="done"
          onChangeText={form.setLabel}
        />
      </View>
      <DateLabelSuggestions label={form.label} onSelect={form.setLabel} />
      {!isNewDate && (
        <DeleteButton
          recordName="date"
          message="Home will no longer offer a practice before it."
          onDelete={form.deleteDate}
        />
      )}
      {form.discardDialog}
    </Page>
  );
}
