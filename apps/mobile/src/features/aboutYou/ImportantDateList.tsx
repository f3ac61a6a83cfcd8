import { formatDayAndMonth, type ImportantDate } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { AppButton, AppText, Column, LinkRow, RowGroup } from '@/components/ui';
import { useRecords } from '@/hooks';

function compareByMonthAndDay(first: ImportantDate, second: ImportantDate): number {
  const monthIndex = 'YYYY-'.length;
  return first.date.slice(monthIndex).localeCompare(second.date.slice(monthIndex));
}

export function ImportantDateList() {
  const navigation = useNavigation();
  const importantDates = [...useRecords('importantDate')].sort(compareByMonthAndDay);

  return (
    <Column gap={8}>
      <AppText variant="bodyStrong" role="heading">
        Dates that matter
      </AppText>
      <AppText variant="footnote" color="textMuted">
        In the days before each one, Home offers a practice for it.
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
              onPress={() => navigation.navigate('ImportantDateEditor', { importantDateId: id })}
            />
          ))}
        </RowGroup>
      )}
      <AppButton
        label="Add a date"
        icon="plus"
        variant="secondary"
        onPress={() => navigation.navigate('ImportantDateEditor')}
      />
    </Column>
  );
}
