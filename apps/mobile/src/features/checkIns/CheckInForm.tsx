import { addDays, CHECK_IN_TAGS, MAX_LENGTH, type LocalDate } from '@linden/shared';
import type { PropsWithChildren } from 'react';

import {
  AppButton,
  ChoiceChip,
  ChoiceGroup,
  Column,
  DeleteButton,
  FieldError,
  Page,
  PageTitle,
  TextField,
} from '@/components/ui';
import { useAppStateListener, useCurrentHour } from '@/hooks';

import { TAG_LABELS } from './labels';
import { MomentField } from './MomentField';
import { MoodPicker } from './MoodPicker';
import { useCheckInForm, type CheckInFormOptions } from './useCheckInForm';

function getQuestion(localDate: LocalDate, today: LocalDate): string {
  if (localDate === today) return 'How is today?';
  return localDate === addDays(today, -1) ? 'How was yesterday?' : 'How was that day?';
}

interface CheckInFormProps extends CheckInFormOptions, PropsWithChildren {
  /** Called on a return to the app, unless the form holds input that could not be stored. */
  onAppReturn?: () => void;
}

export function CheckInForm({ children, onAppReturn, ...options }: CheckInFormProps) {
  const form = useCheckInForm(options);
  const { now, today } = useCurrentHour();
  const moment = form.resolveMoment(form.values, now);

  useAppStateListener((appState) => {
    // The form's notices report a failure.
    if (appState === 'active') form.saveDraft().then(onAppReturn, () => {});
  });

  return (
    <Page background="card" footer={<AppButton label="Save" onPress={form.saveCheckIn} />}>
      <Column gap={4}>
        <PageTitle
          title={options.storedCheckIn ? 'Edit check-in' : getQuestion(moment.localDate, today)}
        />
        <MomentField
          moment={moment}
          today={today}
          showsTime={options.originalMoment !== null || form.values.localTime !== null}
          error={form.getError('localDate')}
          onChange={form.setValues}
        />
      </Column>
      {form.notices}
      {!form.restoredDraft && children}
      <FieldError message={form.getError('mood')} />
      <MoodPicker selectedMood={form.values.mood} onChange={(mood) => form.setValues({ mood })} />
      <ChoiceGroup role="group" label="Feelings (optional)">
        {CHECK_IN_TAGS.map((tag) => (
          <ChoiceChip
            key={tag}
            role="checkbox"
            label={TAG_LABELS[tag]}
            isSelected={form.values.tags.includes(tag)}
            onPress={() => form.toggleTag(tag)}
          />
        ))}
      </ChoiceGroup>
      <TextField
        label="Note (optional)"
        maxLength={MAX_LENGTH.checkInNote}
        multiline
        {...form.bindText('note')}
      />
      {options.storedCheckIn && (
        <DeleteButton recordName="check-in" onDelete={form.deleteCheckIn} />
      )}
    </Page>
  );
}
