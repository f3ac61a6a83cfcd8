import type { RecordChange } from '@linden/shared';

import { RowGroup, SwitchRow } from '@/components/ui';
import { useAccessMode, useAsyncAction, useCommit, useRecords } from '@/hooks';

/** exerciseId is one that findExercise resolves. Renders nothing while access is restricted. */
export function FavoriteSwitch({ exerciseId }: { exerciseId: string }) {
  const commit = useCommit();
  const isRestricted = useAccessMode() === 'restricted';
  const isFavorite = useRecords('favoritePractice').some(({ id }) => id === exerciseId);

  const setIsFavorite = useAsyncAction((isOn: boolean) => {
    const record = { id: exerciseId, createdAt: new Date().toISOString() };
    const change: RecordChange = isOn
      ? { operation: 'save', type: 'favoritePractice', record }
      : { operation: 'delete', type: 'favoritePractice', id: exerciseId };
    return commit([change]);
  });
  if (isRestricted) return null;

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
