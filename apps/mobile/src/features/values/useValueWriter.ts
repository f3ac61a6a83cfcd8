import {
  buildDraftDelete,
  createValue,
  findDraft,
  findValueByLabel,
  type RecordChange,
  type Value,
} from '@linden/shared';

import { useCommit } from '@/hooks';
import { useServices } from '@/store';

import { getActionDraftKey } from './actionDraftKey';

/** Returns no change when a value with an equal label exists. */
export function buildValueAddition(label: string, storedValues: Value[]): RecordChange[] {
  if (findValueByLabel(storedValues, label)) return [];
  const record = createValue(label, new Date().toISOString());
  return [{ operation: 'save', type: 'value', record }];
}

export function useValueWriter() {
  const { repository } = useServices();
  const commit = useCommit();

  const addValue = (label: string) => commit((cache) => buildValueAddition(label, cache.value));

  /** Also deletes the drafts of the value's actions. The repository deletes the actions. */
  const deleteValue = ({ id, label }: Value) =>
    commit(async (cache) => {
      const draftedActions = await Promise.all(
        cache.draft
          .filter(({ form }) => form === 'action')
          .map(({ subject }) => repository.action.list({ id: subject, valueId: id }))
      );
      const draftKeys = [null, ...draftedActions.flat()].map((action) =>
        getActionDraftKey(label, action)
      );
      return [
        { operation: 'delete', type: 'value', id },
        ...draftKeys.filter((key) => findDraft(cache.draft, key)).map(buildDraftDelete),
      ];
    });

  return { addValue, deleteValue };
}
