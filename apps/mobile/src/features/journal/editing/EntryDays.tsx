import { addDays, addMonths, formatDateWithWeekday, formatLocalDate } from '@linden/shared';

import { useCurrentHour } from '@/hooks';

import { DayField } from './DayField';
import type { EntryForm } from './useEntryForm';

export function EntryDayField({ form }: { form: EntryForm }) {
  const { today } = useCurrentHour();
  const localDate = form.localDate ?? today;
  return (
    <DayField
      summary={formatDateWithWeekday(localDate)}
      question="Which day is this for?"
      value={localDate}
      options={[
        { label: 'Today', day: today },
        { label: 'Yesterday', day: addDays(today, -1) },
      ]}
      getError={(day) => (day > today ? 'Please choose today or an earlier day.' : null)}
      onChange={(day) => form.setValues({ localDate: day })}
    />
  );
}

export function ReturnDayField({ form }: { form: EntryForm }) {
  const { today } = useCurrentHour();
  const { returnDate } = form;
  return (
    <DayField
      summary={
        returnDate === null
          ? 'Not set to come back'
          : `Comes back on ${formatLocalDate(returnDate)}`
      }
      question="When would you like it on Home?"
      value={returnDate}
      options={[
        { label: 'In a month', day: addMonths(today, 1) },
        { label: 'In six months', day: addMonths(today, 6) },
        { label: 'In a year', day: addMonths(today, 12) },
        { label: 'Never', day: null },
      ]}
      getError={(day) => (day > today ? null : 'Please choose a day after today.')}
      onChange={(day) => form.setValues({ returnDate: day })}
    />
  );
}
