import type { CachedRecordType } from '@linden/shared';

import { useRecordStore, type RecordCache } from '@/store';

/** Returns every record of a cached type, oldest first. */
export function useRecords<Type extends CachedRecordType>(type: Type): RecordCache[Type] {
  return useRecordStore((state) => state.cache[type]);
}
