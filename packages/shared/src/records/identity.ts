import type { RecordMap, RecordType } from './types';

/** Unique across devices, but not secret: Hermes has no crypto.getRandomValues. */
export function createRecordId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

/** Returns the primary key: `id`, or `stepId` for the record types keyed by step. */
export function getRecordId(record: RecordMap[RecordType]): string {
  return 'id' in record ? record.id : record.stepId;
}
