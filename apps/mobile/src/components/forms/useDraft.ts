import { findDraft, type Draft, type DraftKey } from '@linden/shared';

import { useAccessMode } from '@/hooks';
import { useRecordStore } from '@/store';

/** Returns the stored draft with this key. While access is restricted there is none. */
export function useDraft(key: DraftKey): Draft | undefined {
  const isRestricted = useAccessMode() === 'restricted';
  return useRecordStore(({ cache }) => (isRestricted ? undefined : findDraft(cache.draft, key)));
}
