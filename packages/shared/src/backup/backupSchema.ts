import { z } from 'zod/v3';

import { getRecordId, RECORD_TYPES, type RecordLists, recordSchemas } from '../records';
import type { Backup } from './format';

function hasUniqueIds(records: RecordLists): boolean {
  return RECORD_TYPES.every(
    (type) => new Set(records[type].map(getRecordId)).size === records[type].length
  );
}

/** Returns the actions whose valueId refers to one of records.value. */
export function listLinkedActions(records: RecordLists): RecordLists['action'] {
  const valueIds = new Set(records.value.map(getRecordId));
  return records.action.filter(({ valueId }) => valueIds.has(valueId));
}

// A missing list is empty, because the file can predate its record type.
// An unknown list is an error, because ignoring it would lose its records.
const recordListsSchema = z.strictObject(
  Object.fromEntries(RECORD_TYPES.map((type) => [type, z.array(recordSchemas[type]).default([])]))
) as unknown as z.ZodType<RecordLists>;

export const backupSchema: z.ZodType<Backup> = z.object({
  createdAt: z.string().datetime(),
  records: recordListsSchema
    .refine(hasUniqueIds, 'Two records of one type have the same id')
    .refine(
      (records) => listLinkedActions(records).length === records.action.length,
      'An action has an unknown valueId'
    ),
});
