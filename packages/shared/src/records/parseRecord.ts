import { z } from 'zod/v3';

import { recordSchemas } from './schemas';
import type { RecordMap, RecordType } from './types';

const schemasByType: { [Type in RecordType]: z.ZodType<RecordMap[Type]> } = recordSchemas;

export const RECORD_TYPES = Object.keys(recordSchemas) as RecordType[];

/** Returns the normalized record, or throws a ZodError. */
export function parseRecord<Type extends RecordType>(type: Type, input: unknown): RecordMap[Type] {
  return schemasByType[type].parse(input);
}

/** Classifies the schema of one field, for storage that has no boolean or array type. */
export function getFieldKind(fieldSchema: unknown): 'boolean' | 'array' | 'scalar' {
  if (fieldSchema instanceof z.ZodBoolean) return 'boolean';
  return fieldSchema instanceof z.ZodArray ? 'array' : 'scalar';
}
