import { buildDraftDelete, findLatestAttempt, type AvoidedItem } from '@linden/shared';
import { useCallback } from 'react';

import {
  DELETE_FAILED_MESSAGE,
  useAsyncAction,
  useCloseScreen,
  useCommit,
  useRepositoryQuery,
} from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

import { getApproachStepDraftKey, getItemDraftKey } from './draftKeys';

async function loadAvoidedItem(repository: Repository, itemId: string) {
  const item = await repository.avoidedItem.get(itemId);
  const steps = await repository.approachStep.list({ itemId });
  const attemptLists = await Promise.all(
    steps.map(({ id }) => repository.approachAttempt.list({ stepId: id }))
  );
  const attempts = attemptLists.flat();
  return item && { item, steps, attempts, latestAttempt: findLatestAttempt(attempts, new Date()) };
}

export function useAvoidedItem(itemId: string) {
  const commit = useCommit();
  const closeScreen = useCloseScreen();
  const query = useRepositoryQuery(
    ['avoidedItem', 'approachStep', 'approachAttempt'],
    useCallback((repository: Repository) => loadAvoidedItem(repository, itemId), [itemId])
  );

  const setRegained = useAsyncAction((item: AvoidedItem, isRegained: boolean) => {
    const record = { ...item, isRegained, updatedAt: new Date().toISOString() };
    return commit([{ operation: 'save', type: 'avoidedItem', record }]);
  });

  const deleteItem = useAsyncAction(async () => {
    const stepIds = query.data?.steps.map(({ id }) => id) ?? [];
    const draftKeys = [
      getItemDraftKey(itemId),
      ...[itemId, ...stepIds].map(getApproachStepDraftKey),
    ];
    await commit([
      { operation: 'delete', type: 'avoidedItem', id: itemId },
      ...draftKeys.map(buildDraftDelete),
    ]);
    closeScreen();
  }, DELETE_FAILED_MESSAGE);

  return { ...query, setRegained, deleteItem };
}
