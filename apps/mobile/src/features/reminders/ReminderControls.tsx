import { formatLocalTime, parseLocalTime, toLocalTime, WEEKDAY_NAMES } from '@linden/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppButton,
  ChoiceChip,
  ChoiceGroup,
  Column,
  DateTimeField,
  FieldError,
  Notice,
  RowGroup,
  SwitchRow,
} from '@/components/ui';
import { presentSaveFailure, useAsyncAction } from '@/hooks';
import { useServices, useTransientStore } from '@/store';
import { gaps } from '@/theme';

import { useReminders } from './useReminders';

/** Never removes the last day. */
function toggleWeekday(days: number[], weekday: number): number[] {
  if (!days.includes(weekday)) return [...days, weekday].sort((left, right) => left - right);
  return days.length > 1 ? days.filter((day) => day !== weekday) : days;
}

function ScheduleFields() {
  const { choice, updateReminders } = useReminders();
  const [daysError, setDaysError] = useState<string | null>(null);

  function changeTime(date: Date) {
    updateReminders(() => ({ time: toLocalTime(date) })).catch(presentSaveFailure);
  }

  function changeDay(weekday: number) {
    const isLastDay = choice.days.every((day) => day === weekday);
    setDaysError(isLastDay ? 'Keep one day or more, or turn reminders off.' : null);
    updateReminders(({ days }) => ({ days: toggleWeekday(days, weekday) })).catch(
      presentSaveFailure
    );
  }

  return (
    <Column gap={16} style={styles.fields}>
      <DateTimeField
        label="Time"
        mode="time"
        value={parseLocalTime(choice.time)}
        valueText={formatLocalTime(choice.time)}
        onChange={changeTime}
      />
      <ChoiceGroup label="Days" role="group">
        {WEEKDAY_NAMES.map((name, weekday) => (
          <ChoiceChip
            key={name}
            role="checkbox"
            label={name.slice(0, 3)}
            accessibilityLabel={name}
            isSelected={choice.days.includes(weekday)}
            onPress={() => changeDay(weekday)}
          />
        ))}
      </ChoiceGroup>
      <FieldError message={daysError} />
    </Column>
  );
}

function PermissionGuidance() {
  const { notifications } = useServices();
  const openSettings = useAsyncAction(
    () => notifications.openSystemSettings(),
    "Your phone's Settings could not be opened."
  );
  return (
    <Notice
      icon="bell-off-outline"
      tintName="amber"
      isAnnounced
      message="Your phone is not allowing reminders from Linden. In your phone's Settings, choose Notifications, then Linden, and allow them. Then turn reminders on here."
    >
      <AppButton label="Open phone Settings" variant="secondary" onPress={openSettings} />
    </Notice>
  );
}

export function ReminderControls() {
  const { choice, setRemindersEnabled } = useReminders();
  const isPermissionDenied = useTransientStore((state) => state.isNotificationPermissionDenied);
  const changeEnabled = useAsyncAction(setRemindersEnabled);
  return (
    <Column>
      <RowGroup>
        <SwitchRow
          label="Reminders"
          description={'A quiet note: "A moment for yourself"'}
          icon="bell-outline"
          tintName="amber"
          isOn={choice.enabled}
          onChange={changeEnabled}
        />
        {choice.enabled && <ScheduleFields />}
      </RowGroup>
      {isPermissionDenied && <PermissionGuidance />}
    </Column>
  );
}

const styles = StyleSheet.create({ fields: { padding: gaps[16] } });
