import { CHECK_IN_TAGS, formatDateWithWeekday, MAX_LENGTH, type CheckIn } from '@linden/shared';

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
import { useCheckInForm } from './useCheckInForm';

function getPageTitles(checkIn: CheckIn | null) {
  if (!checkIn) return { title: 'How is today?', subtitle: 'Choose the closest one.' };
  return {
    title: 'Edit check-in',
    subtitle: `${formatDateWithWeekday(checkIn.localDate)}, ${formatCheckInTime(checkIn)}`,
  };
}

export function CheckInForm({ storedCheckIn }: { storedCheckIn: CheckIn | null }) {
  const { scrollRef, ...form } = useCheckInForm(storedCheckIn);

  return (
    <Page
      {...getPageTitles(storedCheckIn)}
      background="card"
      scrollRef={scrollRef}
      footer={<AppButton label="Save" onPress={form.saveCheckIn} />}
    >
      <FieldError message={form.moodError} />
      <MoodPicker selectedMood={form.mood} onChange={form.setMood} />
      <ChoiceGroup role="group" label="Feelings (optional)">
        {CHECK_IN_TAGS.map((tag) => (
          <ChoiceChip
            key={tag}
            role="checkbox"
            label={TAG_LABELS[tag]}
            isSelected={form.tags.includes(tag)}
            onPress={() => form.toggleTag(tag)}
          />
        ))}
      </ChoiceGroup>
      <TextField
        label="Note (optional)"
        value={form.note}
        maxLength={MAX_LENGTH.checkInNote}
        multiline
        onChangeText={form.setNote}
      />
      {storedCheckIn && <DeleteButton recordName="check-in" onDelete={form.deleteCheckIn} />}
      {form.discardDialog}
    </Page>
  );
}
