import { useNavigation } from '@react-navigation/native';

import { LinkRow, QueryErrorNotice, RowGroup } from '@/components/ui';
import { useRecords, useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

const PLANNING_STEP_IDS = ['L3S3', 'L3S5'];
const STATUS_LABELS = {
  planned: 'You planned this',
  done: 'You planned this, and did it',
  dropped: 'You planned this, then set it aside',
};

async function listLatestActions({ action }: Repository) {
  const createdAt = { max: new Date().toISOString() };
  const pages = await Promise.all(
    PLANNING_STEP_IDS.map((stepId) =>
      action.listPage({ cursor: null, limit: 1 }, { stepId, createdAt })
    )
  );
  return pages.flatMap(({ items }) => items);
}

/** The latest action from each of Lesson 3's planning steps. Each row opens its editor. */
export function PlannedActions() {
  const navigation = useNavigation();
  const values = useRecords('value');
  const { data, hasFailed, retry } = useRepositoryQuery(['action', 'value'], listLatestActions);
  if (hasFailed) return <QueryErrorNotice onRetry={retry} />;
  if (!data?.length) return null;

  return (
    <RowGroup tintName="amber">
      {data.map(({ id, valueId, text, status }) => {
        const valueLabel = values.find((value) => value.id === valueId)?.label ?? '';
        return (
          <LinkRow
            key={id}
            label={text}
            description={STATUS_LABELS[status]}
            onPress={() => navigation.navigate('ActionEditor', { valueLabel, actionId: id })}
          />
        );
      })}
    </RowGroup>
  );
}
