import type { z } from 'zod';

import { recordSchemas } from './schemas';
import type { RecordMap, RecordType } from './types';

const schemasByType: { [Type in RecordType]: z.ZodType<RecordMap[Type]> } = recordSchemas;

export const RECORD_TYPES = Object.keys(recordSchemas) as RecordType[];

/** Returns the normalized record, or throws a ZodError. */
export function parseRecord<Type extends RecordType>(type: Type, input: unknown): RecordMap[Type] {
  return schemasByType[type].parse(input);
}
