import { CHECK_IN_TAGS, formatDateWithWeekday, MAX_LENGTH } from '@linden/shared';
import type { PropsWithChildren } from 'react';

import {
  AppButton,
  ChoiceChip,
  ChoiceGroup,
  DeleteButton,
  FieldError,
  Page,
  TextField,
} from '@/components/ui';

import { formatCheckInTime, TAG_LABELS } from './labels';
import { MoodPicker } from './MoodPicker';
import { useCheckInForm, type CheckInFormOptions } from './useCheckInForm';

function getPageTitles({ storedCheckIn, moment }: CheckInFormOptions) {
  if (!moment) return { title: 'How is today?', subtitle: 'Choose the closest one.' };
  return {
    title: storedCheckIn ? 'Edit check-in' : 'How was that day?',
    subtitle: `${formatDateWithWeekday(moment.localDate)}, ${formatCheckInTime(moment)}`,
  };
}

export function CheckInForm({ children, ...options }: PropsWithChildren<CheckInFormOptions>) {
  const form = useCheckInForm(options);

  return (
    <Page
      {...getPageTitles(options)}
      background="card"
      footer={<AppButton label="Save" onPress={form.saveCheckIn} />}
    >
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
