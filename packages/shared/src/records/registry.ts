import type { z } from 'zod/v3';

import { declarations } from './declarations';
import type { RecordDeclaration, Reference } from './declareRecord';
import type {
  AnyRecord,
  CachedRecordType,
  RecordLists,
  RecordMap,
  RecordSave,
  RecordSchemas,
  RecordType,
} from './types';

export const RECORD_TYPES = Object.keys(declarations) as RecordType[];

export function getDeclaration(type: RecordType): RecordDeclaration<AnyRecord> {
  return declarations[type] as unknown as RecordDeclaration<AnyRecord>;
}

export function isCachedType(type: RecordType): type is CachedRecordType {
  return declarations[type].isCached;
}

const schemasByType: Partial<Record<RecordType, unknown>> = {};

export function getRecordSchema<Type extends RecordType>(type: Type): RecordSchemas[Type] {
  schemasByType[type] ??= declarations[type].createSchema();
  return schemasByType[type] as RecordSchemas[Type];
}

export function getRecordKey(type: RecordType, record: AnyRecord): string {
  return record[declarations[type].key] as string;
}

/** Returns the normalized record, or throws a ZodError. */
export function parseRecord<Type extends RecordType>(type: Type, input: unknown): RecordMap[Type] {
  return getRecordSchema(type).parse(input) as RecordMap[Type];
}

/** Returns the normalized record, or null when input is invalid. */
export function tryParseRecord<Type extends RecordType>(
  type: Type,
  input: unknown
): RecordMap[Type] | null {
  return (getRecordSchema(type).safeParse(input).data ?? null) as RecordMap[Type] | null;
}

export function isValidField(type: RecordType, field: string, value: unknown): boolean {
  const shape: Partial<z.ZodRawShape> = getRecordSchema(type).shape;
  return shape[field]?.safeParse(value).success ?? false;
}

/** Types that are not in lists are empty. */
export function createRecordLists(lists: Partial<RecordLists> = {}): RecordLists {
  return Object.fromEntries(RECORD_TYPES.map((type) => [type, lists[type] ?? []])) as RecordLists;
}

/** Parents come before the records that refer to them. */
export function listSaveChanges(lists: Partial<RecordLists>): RecordSave[] {
  return RECORD_TYPES.flatMap((type) =>
    (lists[type] ?? []).map((record) => ({ operation: 'save', type, record }) as RecordSave)
  );
}

interface RecordReference {
  childType: RecordType;
  field: string;
  parentType: RecordType;
  placeholder: Reference['placeholder'];
}

export const RECORD_REFERENCES = RECORD_TYPES.flatMap((childType) =>
  Object.entries(getDeclaration(childType).references ?? {}).map(
    ([field, reference]): RecordReference => {
      const { type, placeholder } = reference as Reference;
      return { childType, field, parentType: type as RecordType, placeholder };
    }
  )
);
