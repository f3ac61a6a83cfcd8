import { getDeclaration } from './registry';
import type { AnyRecord, RecordType } from './types';

/** Returns each non-empty string in value, at any depth. */
export function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return value === '' ? [] : [value];
  if (typeof value !== 'object' || value === null) return [];
  return Object.values(value).flatMap(listStrings);
}

/** Returns each non-empty text in the record's writing fields. */
export function listWriting(type: RecordType, record: AnyRecord): string[] {
  return getDeclaration(type).writingFields.flatMap((field) => listStrings(record[field]));
}
