import {
  addDays,
  formatDateWithWeekday,
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from '@linden/shared';

import { ChoiceChip, ChoiceGroup, DateTimeField } from '@/components/ui';
import { useCurrentHour } from '@/hooks';
import { createStyleHook } from '@/theme';

interface DueDateFieldProps {
  dueDate: LocalDate | null;
  onChange: (dueDate: LocalDate | null) => void;
}

export function DueDateField({ dueDate, onChange }: DueDateFieldProps) {
  const styles = useStyles();
  const { today } = useCurrentHour();
  const presets = [
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: addDays(today, 1) },
    { label: 'In a week', date: addDays(today, 7) },
    { label: 'No date', date: null },
  ];

  return (
    <>
      <ChoiceGroup role="radiogroup" label="When?">
        {presets.map(({ label, date }) => (
          <ChoiceChip
            key={label}
            role="radio"
            label={label}
            isSelected={date === dueDate}
            style={styles.preset}
            onPress={() => onChange(date)}
          />
        ))}
      </ChoiceGroup>
      <DateTimeField
        label="Due date"
        mode="date"
        value={parseLocalDate(dueDate ?? today)}
        valueText={dueDate === null ? 'Choose a day' : formatDateWithWeekday(dueDate)}
        onChange={(date) => onChange(toLocalDate(date))}
      />
    </>
  );
}

const useStyles = createStyleHook(({ isLargeText }) => ({
  preset: { flexGrow: 1, flexBasis: isLargeText ? '100%' : '40%' },
}));
