import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton, ChoiceChip, ChoiceGroup, QueryErrorNotice } from '@/components/ui';
import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';
import { gaps } from '@/theme';

import { listEntryMonths, listEntryYears } from './journalQueries';
import { parseMonth } from './MonthHeading';

interface MonthChoicesProps {
  initialYear: string;
  onSelect: (month: string) => void;
}

/** The years and months in which she wrote something. */
export function MonthChoices({ initialYear, onSelect }: MonthChoicesProps) {
  const [selectedYear, setSelectedYear] = useState(initialYear);
  const listChoices = useCallback(
    (repository: Repository) =>
      Promise.all([listEntryYears(repository), listEntryMonths(repository, selectedYear)]),
    [selectedYear]
  );
  const { data, hasFailed, retry } = useRepositoryQuery(['journalEntry'], listChoices);
  if (hasFailed) return <QueryErrorNotice onRetry={retry} />;
  if (!data) return null;

  const [years, months] = data;
  return (
    <>
      <ChoiceGroup label="Year" role="radiogroup">
        {years.map((year) => (
          <ChoiceChip
            key={year}
            role="radio"
            label={year}
            isSelected={year === selectedYear}
            onPress={() => setSelectedYear(year)}
          />
        ))}
      </ChoiceGroup>
      <ChoiceGroup label="Month" role="group">
        {months.toReversed().map((month) => (
          <AppButton
            key={month}
            label={parseMonth(month).name}
            variant="secondary"
            onPress={() => onSelect(month)}
            style={styles.month}
          />
        ))}
      </ChoiceGroup>
    </>
  );
}

const styles = StyleSheet.create({
  month: { flexGrow: 1, minWidth: '31%', paddingHorizontal: gaps[4] },
});
