import { formatDayAndMonth, parseLocalDate, toLocalDate, type LocalDate } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { AppButton, Column, DateTimeField, FieldError } from '@/components/ui';
import { useCurrentHour } from '@/hooks';

interface YearlyDateFieldProps {
  date: LocalDate | null;
  error: string | null;
  onChange: (date: LocalDate) => void;
}

export function YearlyDateField({ date, error, onChange }: YearlyDateFieldProps) {
  const { today } = useCurrentHour();
  return (
    <Column gap={4}>
      <DateTimeField
        label="Day and month"
        mode="date"
        value={parseLocalDate(date ?? today)}
        valueText={date === null ? 'Choose a day' : formatDayAndMonth(date)}
        onChange={(selectedDate) => onChange(toLocalDate(selectedDate))}
      />
      <FieldError message={error} />
      {/* The iOS picker opens on today and reports no change when that day is tapped. */}
      {date === null && (
        <AppButton
          label="Use today's date"
          variant="plain"
          style={styles.todayButton}
          onPress={() => onChange(today)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  todayButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
