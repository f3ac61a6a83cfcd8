import type { TaskListInput } from '@linden/shared';
import type { ReactNode } from 'react';

import { LoadingPage } from '@/components/ui';
import { useCountry } from '@/features/help';
import { useRepositoryQuery, useSettings } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

async function loadAnswersAndRecords({ paperworkAnswer, paperworkTask }: Repository) {
  const [answers, records] = await Promise.all([paperworkAnswer.list(), paperworkTask.list()]);
  return { answers, records };
}

/** Renders a page only after a successful read, so that a failure never looks like lost data. */
export function TaskListLoader({ children }: { children: (input: TaskListInput) => ReactNode }) {
  const { country } = useCountry();
  const [{ partnerName }] = useSettings('lossDetails');
  const { data, hasFailed, retry } = useRepositoryQuery(
    ['paperworkAnswer', 'paperworkTask'],
    loadAnswersAndRecords
  );

  if (!data || hasFailed) return <LoadingPage hasFailed={hasFailed} onRetry={retry} />;
  return children({ ...data, countryCode: country?.code, partnerName });
}
