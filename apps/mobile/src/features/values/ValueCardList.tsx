import { Column, QueryErrorNotice } from '@/components/ui';
import { useCurrentHour, useRecords, useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

import { ValueCard } from './ValueCard';

function listActions(repository: Repository) {
  return repository.action.list();
}

/** stepId is set when the list is shown inside a lesson step. */
export function ValueCardList({ stepId }: { stepId?: string }) {
  const values = useRecords('value');
  const { today } = useCurrentHour();
  const { data: actions, hasFailed, retry } = useRepositoryQuery(['value', 'action'], listActions);

  if (hasFailed) return <QueryErrorNotice onRetry={retry} />;
  if (!actions) return null;

  return (
    <Column gap={16}>
      {values.map((value) => (
        <ValueCard
          key={value.id}
          value={value}
          actions={actions.filter((action) => action.valueId === value.id)}
          today={today}
          stepId={stepId}
        />
      ))}
    </Column>
  );
}
