import { createValue, findValueByLabel } from '@linden/shared';

import { useCommit } from '@/hooks';

export function useValueWriter() {
  const commit = useCommit();

  /** Writes nothing when a value with an equal label exists. */
  const addValue = (label: string) =>
    commit((cache) => {
      if (findValueByLabel(cache.value, label)) return [];
      const record = createValue(label, new Date().toISOString());
      return [{ operation: 'save', type: 'value', record }];
    });

  /** The repository also deletes the value's actions. */
  const deleteValue = (id: string) => commit([{ operation: 'delete', type: 'value', id }]);

  return { addValue, deleteValue };
}
