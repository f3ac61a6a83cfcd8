import { useCallback, useState } from 'react';

import { Column, QueryErrorNotice } from '@/components/ui';
import { useCurrentHour, useRecords, useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

import { loadValueSummaries } from './actionQueries';
import { ValueCard } from './ValueCard';

const FIRST_PLANNED_LIMIT = 5;
const PLANNED_PAGE_SIZE = 20;

/** stepId is set when the list is shown inside a lesson step. */
export function ValueCardList({ stepId }: { stepId?: string }) {
  const values = useRecords('value');
  const { today } = useCurrentHour();
  const [openedAt] = useState(() => new Date().toISOString());
  const [raisedLimits, setRaisedLimits] = useState<Record<string, number>>({});
  const loadSummaries = useCallback(
    (repository: Repository) => {
      const limits = new Map(values.map(({ id }) => [id, raisedLimits[id] ?? FIRST_PLANNED_LIMIT]));
      return loadValueSummaries(repository, limits, today);
    },
    [values, raisedLimits, today]
  );
  const { data: summaries, hasFailed, retry } = useRepositoryQuery(['action'], loadSummaries);

  if (hasFailed) return <QueryErrorNotice onRetry={retry} />;
  return (
    <Column gap={16}>
      {values.map((value) => {
        const summary = summaries?.get(value.id);
        if (!summary) return null;
        const nextLimit = summary.listedActions.length + PLANNED_PAGE_SIZE;
        return (
          <ValueCard
            key={value.id}
            value={value}
            summary={summary}
            today={today}
            openedAt={openedAt}
            stepId={stepId}
            onShowMorePlanned={() => setRaisedLimits({ ...raisedLimits, [value.id]: nextLimit })}
          />
        );
      })}
    </Column>
  );
}
