import { useNavigation } from '@react-navigation/native';

import { LinkRow, QueryErrorNotice, RowGroup } from '@/components/ui';
import { useRecords, useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

/** The lesson has two steps in which she plans an action. */
const ACTION_COUNT = 2;
const STATUS_LABELS = {
  planned: 'You planned this',
  done: 'You planned this, and did it',
  dropped: 'You planned this, then set it aside',
};

const listLatestActions = ({ action }: Repository) =>
  action.listPage(
    { cursor: null, limit: ACTION_COUNT },
    { createdAt: { max: new Date().toISOString() } }
  );

/** The actions that she planned last. Each opens its editor, to make it smaller or set it aside. */
export function PlannedActions() {
  const navigation = useNavigation();
  const values = useRecords('value');
  const { data, hasFailed, retry } = useRepositoryQuery(['action', 'value'], listLatestActions);
  if (hasFailed) return <QueryErrorNotice onRetry={retry} />;
  if (!data?.items.length) return null;

  return (
    <RowGroup tintName="amber">
      {data.items.map(({ id, valueId, text, status }) => {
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
