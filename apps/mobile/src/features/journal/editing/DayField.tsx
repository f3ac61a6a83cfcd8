import { formatLocalDate, parseLocalDate, type LocalDate, toLocalDate } from '@linden/shared';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import {
  AppText,
  ChoiceChip,
  ChoiceGroup,
  Column,
  DateTimeField,
  FieldError,
  Reveal,
  Touchable,
} from '@/components/ui';
import { gaps } from '@/theme';

interface DayFieldProps {
  /** The current choice, in words. */
  summary: string;
  question: string;
  value: LocalDate | null;
  options: readonly { label: string; day: LocalDate | null }[];
  /** Returns why a day from the calendar is refused, or null. */
  getError: (day: LocalDate) => string | null;
  onChange: (day: LocalDate | null) => void;
}

/** One line that names a day, and expands to quick choices and a calendar. */
export function DayField({ summary, question, value, options, getError, onChange }: DayFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const actionLabel = isOpen ? 'Done' : 'Change';
  const isFromCalendar = value !== null && !options.some(({ day }) => day === value);

  function toggleChoices() {
    Keyboard.dismiss();
    setError(null);
    setIsOpen(!isOpen);
  }

  function selectCalendarDay(date: Date) {
    const day = toLocalDate(date);
    const dayError = getError(day);
    setError(dayError);
    if (dayError === null) onChange(day);
  }

  return (
    <>
      <Touchable
        accessibilityLabel={`${summary}, ${actionLabel}`}
        aria-expanded={isOpen}
        onPress={toggleChoices}
        style={styles.line}
      >
        <AppText variant="footnoteStrong" color="textMuted" style={styles.summary}>
          {summary}
        </AppText>
        <AppText variant="footnoteStrong" color="primaryText" maxScale={1.3}>
          {actionLabel}
        </AppText>
      </Touchable>
      {isOpen && (
        <Reveal>
          <Column style={styles.choices}>
            <ChoiceGroup label={question} role="radiogroup">
              {options.map(({ label, day }) => (
                <ChoiceChip
                  key={label}
                  role="radio"
                  label={label}
                  isSelected={day === value}
                  onPress={() => {
                    onChange(day);
                    toggleChoices();
                  }}
                />
              ))}
            </ChoiceGroup>
            <DateTimeField
              label="Another day"
              mode="date"
              value={value === null ? new Date() : parseLocalDate(value)}
              valueText={isFromCalendar ? formatLocalDate(value) : 'Choose'}
              onChange={selectCalendarDay}
            />
            <FieldError message={error} />
          </Column>
        </Reveal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: gaps[8] },
  summary: { flex: 1 },
  choices: { paddingBottom: gaps[8] },
});
