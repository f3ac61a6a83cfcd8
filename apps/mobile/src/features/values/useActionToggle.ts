import { setActionStatus, type Action } from '@linden/shared';

import { presentToast, useAsyncAction, useCommit } from '@/hooks';
import { useServices } from '@/store';

/** Returns a function that ticks or unticks the action. Unticking clears doneAt, so it has Undo. */
export function useActionToggle(action: Action): () => void {
  const { repository } = useServices();
  const commit = useCommit();

  const undoUntick = useAsyncAction(() =>
    commit(async () => {
      // It may have been edited or deleted since.
      const current = await repository.action.get(action.id);
      if (!current) return [];
      const timestamp = new Date().toISOString();
      const record = setActionStatus({ ...current, doneAt: action.doneAt }, 'done', timestamp);
      return [{ operation: 'save', type: 'action', record }];
    })
  );

  return useAsyncAction(async () => {
    const isDone = action.status === 'done';
    const record = setActionStatus(action, isDone ? 'planned' : 'done', new Date().toISOString());
    await commit([{ operation: 'save', type: 'action', record }]);
    if (isDone) {
      presentToast('Marked as not done.', { id: action.id, label: 'Undo', onPress: undoUntick });
    }
  });
}
