import { getPractice, type UpcomingDate } from '@linden/shared';

import { AppButton, RowGroup } from '@/components/ui';
import { PracticeRow } from '@/features/library';
import { useAsyncAction, useCommit } from '@/hooks';

import { useSuggestion, type SuggestionContext } from './useSuggestion';

function DismissButton({
  upcomingDate: { importantDate, occurrence },
}: {
  upcomingDate: UpcomingDate;
}) {
  const commit = useCommit();
  const dismissOccurrence = useAsyncAction(() => {
    const record = {
      ...importantDate,
      dismissedOccurrence: occurrence,
      updatedAt: new Date().toISOString(),
    };
    return commit([{ operation: 'save', type: 'importantDate', record }]);
  });
  return <AppButton label="Not this time" variant="plain" onPress={dismissOccurrence} />;
}

export function HomeSuggestion(context: SuggestionContext) {
  const suggestion = useSuggestion(context);
  if (!suggestion) return null;

  return (
    <RowGroup>
      <PracticeRow practice={getPractice(suggestion.practiceId)} description={suggestion.reason} />
      {suggestion.upcomingDate && <DismissButton upcomingDate={suggestion.upcomingDate} />}
    </RowGroup>
  );
}
