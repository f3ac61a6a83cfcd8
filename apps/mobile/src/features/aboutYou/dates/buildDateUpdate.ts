import type { ImportantDate, RecordChange } from '@linden/shared';

import type { RecordCache } from '@/store';

/** Returns no change when the date has been deleted. */
export function buildDateUpdate(
  cache: RecordCache,
  importantDateId: string,
  fields: Partial<ImportantDate>
): RecordChange[] {
  const storedRecord = cache.importantDate.find(({ id }) => id === importantDateId);
  if (!storedRecord) return [];
  const record = { ...storedRecord, ...fields, updatedAt: new Date().toISOString() };
  return [{ operation: 'save', type: 'importantDate', record }];
}
