import { mentionsSelfHarm, type RecordChange } from '@linden/shared';
import { useCallback } from 'react';

import { useRecordStore, useTransientStore, type ChangeFactory } from '@/store';

type ChangeSource = readonly RecordChange[] | ChangeFactory;

function getFreeText(change: RecordChange): string {
  if (change.operation === 'delete') return '';
  if ('text' in change.record) return change.record.text ?? '';
  if ('note' in change.record) return change.record.note ?? '';
  return '';
}

/**
 * Returns the function through which screens write. It also runs the phrase check on the text,
 * so that the safety banner outlives a form that closes on save.
 */
export function useCommit(): (source: ChangeSource) => Promise<void> {
  const commit = useRecordStore((state) => state.commit);
  const updateTransientState = useTransientStore((state) => state.update);

  return useCallback(
    (source) =>
      commit(async (cache) => {
        const changes = typeof source === 'function' ? await source(cache) : source;
        if (changes.map(getFreeText).some((text) => text !== '' && mentionsSelfHarm(text))) {
          updateTransientState({ isSafetyBannerVisible: true });
        }
        return changes;
      }),
    [commit, updateTransientState]
  );
}
