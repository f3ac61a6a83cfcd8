import {
  DAY_PLAN_QUESTIONS,
  formatUpcomingDay,
  MAX_LENGTH,
  type UpcomingDate,
} from '@linden/shared';

import { AppButton, ChoiceChip, ChoiceGroup, Page, TextField } from '@/components/ui';
import { NextPieces } from '@/features/library';
import type { ScreenProps } from '@/types/routes';

import { chipStyles } from '../chipStyles';
import { DeletedDatePage } from './DeletedDatePage';
import { useDayPlanForm } from './useDayPlanForm';
import { useUpcomingDate } from './useUpcomingDate';

function DayPlanForm({ upcomingDate }: { upcomingDate: UpcomingDate }) {
  const form = useDayPlanForm(upcomingDate);

  return (
    <Page
      title="Plan the day"
      subtitle={`${formatUpcomingDay(upcomingDate)}: ${upcomingDate.importantDate.label}`}
      background="card"
      footer={<AppButton label="Save" onPress={form.savePlan} />}
    >
      {form.notices}
      {DAY_PLAN_QUESTIONS.map(({ field, question, choices }) => (
        <ChoiceGroup key={field} role="radiogroup" label={question}>
          {choices.map((choice) => {
            const isSelected = form.values[field] === choice;
            return (
              <ChoiceChip
                key={choice}
                role="radio"
                label={choice}
                isSelected={isSelected}
                style={chipStyles.growing}
                onPress={() => form.setValues({ [field]: isSelected ? null : choice })}
              />
            );
          })}
        </ChoiceGroup>
      ))}
      <TextField
        label="Names, times or your own idea (optional)"
        maxLength={MAX_LENGTH.checkInNote}
        multiline
        {...form.bindText('note')}
      />
      <NextPieces pieceIds={['anniversaries']} />
    </Page>
  );
}

export function DayPlanScreen({ route }: ScreenProps<'DayPlan'>) {
  const upcomingDate = useUpcomingDate(route.params.importantDateId);
  return upcomingDate ? <DayPlanForm upcomingDate={upcomingDate} /> : <DeletedDatePage />;
}
