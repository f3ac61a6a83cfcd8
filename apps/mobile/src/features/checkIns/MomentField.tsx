import {
  addDays,
  formatDateWithWeekday,
  formatLocalDate,
  getCheckInTime,
  parseLocalDate,
  parseLocalTime,
  toLocalDate,
  toLocalTime,
  type CheckInMoment,
  type LocalDate,
  type MomentChoices,
} from '@linden/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  ChoiceChip,
  ChoiceGroup,
  Column,
  DateTimeField,
  FieldError,
  Surface,
  Touchable,
} from '@/components/ui';
import { gaps } from '@/theme';

import { formatCheckInTime } from './labels';

interface MomentFieldProps {
  moment: CheckInMoment;
  today: LocalDate;
  /** Whether the collapsed field states the time as well as the day. */
  showsTime: boolean;
  error: string | null;
  onChange: (choices: Partial<MomentChoices>) => void;
}

/** One line that states the check-in's day, and expands to change its day or time. */
export function MomentField({ moment, today, showsTime, error, onChange }: MomentFieldProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const dateText = formatDateWithWeekday(moment.localDate);
  const timeText = formatCheckInTime(moment);
  const summary = showsTime && timeText ? `${dateText}, ${timeText}` : dateText;
  const toggleLabel = isExpanded ? 'Done' : 'Change';
  const recentDays = [
    { label: 'Today', localDate: today },
    { label: 'Yesterday', localDate: addDays(today, -1) },
  ];

  function selectRecentDay(localDate: LocalDate) {
    onChange({ localDate });
    setIsExpanded(false);
  }

  return (
    <Column gap={4}>
      <Touchable
        accessibilityLabel={`${summary}, ${toggleLabel}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText color="textMuted" maxScale={1.3} style={styles.summary}>
          {summary}
        </AppText>
        <AppText variant="bodyStrong" color="primaryText" maxScale={1.3}>
          {toggleLabel}
        </AppText>
      </Touchable>
      <FieldError message={error} />
      {isExpanded && (
        <Surface tintName="sky">
          <ChoiceGroup role="radiogroup" label="Which day is this for?">
            {recentDays.map(({ label, localDate }) => (
              <ChoiceChip
                key={label}
                role="radio"
                label={label}
                isSelected={localDate === moment.localDate}
                onPress={() => selectRecentDay(localDate)}
              />
            ))}
          </ChoiceGroup>
          <DateTimeField
            label="Date"
            mode="date"
            value={parseLocalDate(moment.localDate)}
            valueText={formatLocalDate(moment.localDate)}
            onChange={(date) => onChange({ localDate: toLocalDate(date) })}
          />
          <DateTimeField
            label="Time (optional)"
            mode="time"
            value={parseLocalTime(getCheckInTime(moment) ?? '12:00')}
            valueText={timeText ?? 'Add a time'}
            onChange={(time) => onChange({ localTime: toLocalTime(time) })}
          />
        </Surface>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: gaps[12] },
  summary: { flex: 1 },
});
