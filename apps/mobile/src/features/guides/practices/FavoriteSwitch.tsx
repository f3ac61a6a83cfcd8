import type { PracticeId, RecordChange } from '@linden/shared';

import { RowGroup, SwitchRow } from '@/components/ui';
import { useAsyncAction, useCommit, useRecords } from '@/hooks';

export function FavoriteSwitch({ practiceId }: { practiceId: PracticeId }) {
  const commit = useCommit();
  const isFavorite = useRecords('favoritePractice').some(({ id }) => id === practiceId);

  const setIsFavorite = useAsyncAction((isOn: boolean) => {
    const record = { id: practiceId, createdAt: new Date().toISOString() };
    const change: RecordChange = isOn
      ? { operation: 'save', type: 'favoritePractice', record }
      : { operation: 'delete', type: 'favoritePractice', id: practiceId };
    return commit([change]);
  });

  return (
    <RowGroup>
      <SwitchRow
        label="This helps me"
        icon={isFavorite ? 'heart' : 'heart-outline'}
        isOn={isFavorite}
        onChange={setIsFavorite}
      />
    </RowGroup>
  );
}
