import { formatDateWithWeekday, getPromptKind, type StepOfType } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { AppButton, LinkRow, QueryErrorNotice, RowGroup, TitledSection } from '@/components/ui';
import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

const INITIAL_COUNT = 3;

interface EarlierAnswersProps {
  step: StepOfType<'journal'>;
  currentEntryId: string;
}

/** A note for a hard day can also be written outside its step. */
function getAnswerFilter({ id, prompt }: StepOfType<'journal'>) {
  const kind = getPromptKind(prompt);
  return kind === 'hardDayNote' ? { kind } : { stepId: id };
}

/** The entries that she wrote in this step before, newest first. */
export function EarlierAnswers({ step, currentEntryId }: EarlierAnswersProps) {
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  const listEntries = useCallback(
    (repository: Repository) =>
      // One more for the current entry, and one to tell whether there are earlier ones.
      repository.listJournalPage(
        { cursor: null, limit: visibleCount + 2 },
        '',
        getAnswerFilter(step)
      ),
    [step, visibleCount]
  );
  const { data, hasFailed, retry } = useRepositoryQuery(['journalEntry'], listEntries);
  const entries = (data?.items ?? []).filter(({ id }) => id !== currentEntryId);
  if (entries.length === 0 && !hasFailed) return null;

  return (
    <TitledSection title="What you wrote before">
      {hasFailed && <QueryErrorNotice onRetry={retry} />}
      <RowGroup>
        {entries.slice(0, visibleCount).map(({ id, localDate, firstLine }) => (
          <LinkRow
            key={id}
            icon="notebook-outline"
            label={formatDateWithWeekday(localDate)}
            description={firstLine}
            onPress={() => navigation.navigate('JournalEditor', { entryId: id })}
          />
        ))}
      </RowGroup>
      {visibleCount < entries.length && (
        <AppButton
          label="Show earlier ones"
          variant="plain"
          onPress={() => setVisibleCount(visibleCount * 3)}
        />
      )}
    </TitledSection>
  );
}
