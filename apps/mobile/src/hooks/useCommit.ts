import { getRecordKey, isCachedType, listWriting, type RecordChange } from '@linden/shared';
import { useCallback } from 'react';

import {
  usePhraseChecker,
  useRecordStore,
  useTransientStore,
  type ChangeFactory,
  type RecordCache,
} from '@/store';

type ChangeSource = readonly RecordChange[] | ChangeFactory;

/** Omits text that a cached record already had, so that changing a setting raises no old banner. */
function listNewWriting(change: RecordChange, cache: RecordCache): string[] {
  if (change.operation === 'delete') return [];
  const { type, record } = change;
  const key = getRecordKey(type, record);
  const previous =
    isCachedType(type) && cache[type].find((item) => getRecordKey(type, item) === key);
  const previousTexts = previous ? listWriting(type, previous) : [];
  return listWriting(type, record).filter((text) => !previousTexts.includes(text));
}

/**
 * Returns the function through which screens write. It also runs the phrase check on each
 * declared writing field, so that the safety banner outlives a form that closes on save.
 */
export function useCommit(): (source: ChangeSource) => Promise<void> {
  const commit = useRecordStore((state) => state.commit);
  const checkPhrases = usePhraseChecker();
  const updateTransientState = useTransientStore((state) => state.update);

  return useCallback(
    (source) =>
      commit(async (cache) => {
        const changes = typeof source === 'function' ? await source(cache) : source;
        const texts = changes.flatMap((change) => listNewWriting(change, cache));
        if (texts.some(checkPhrases)) {
          updateTransientState({ isSafetyBannerVisible: true });
        }
        return changes;
      }),
    [checkPhrases, commit, updateTransientState]
  );
}
