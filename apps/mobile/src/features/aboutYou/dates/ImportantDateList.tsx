import { formatDayAndMonth, type ImportantDate } from '@linden/shared';

import { AppButton, AppText, Column, LinkRow, RowGroup } from '@/components/ui';
import { useRecords } from '@/hooks';

function compareByMonthAndDay(first: ImportantDate, second: ImportantDate): number {
  const monthIndex = 'YYYY-'.length;
  return first.date.slice(monthIndex).localeCompare(second.date.slice(monthIndex));
}

/** onOpen receives no id for a new date. */
export function ImportantDateList({ onOpen }: { onOpen: (importantDateId?: string) => void }) {
  const importantDates = [...useRecords('importantDate')].sort(compareByMonthAndDay);

  return (
    <Column gap={8}>
      <AppText variant="bodyStrong" role="heading">
        Dates that matter
      </AppText>
      <AppText variant="footnote" color="textMuted">
        In the week before each one, Home helps you to plan the day.
      </AppText>
      {importantDates.length > 0 && (
        <RowGroup tintName="rose">
          {importantDates.map(({ id, label, date }) => (
            <LinkRow
              key={id}
              icon="calendar-heart"
              tintName="rose"
              label={label}
              description={formatDayAndMonth(date)}
              onPress={() => onOpen(id)}
            />
          ))}
        </RowGroup>
      )}
      <AppButton label="Add a date" icon="plus" variant="secondary" onPress={() => onOpen()} />
    </Column>
  );
}
