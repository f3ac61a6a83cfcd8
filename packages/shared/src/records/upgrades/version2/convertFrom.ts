import type { RecordMap, RecordType } from '../../types';
import type { Conversion } from '../types';
import type { Version1Lookup, Version1Records, Version1Type } from '../version1';

type IsUnchanged<Type extends Version1Type> = Type extends RecordType
  ? [Version1Records[Type], keyof Version1Records[Type]] extends [
      RecordMap[Type],
      keyof RecordMap[Type],
    ]
    ? true
    : false
  : false;

export type Conversions = { [Type in RecordType]?: Conversion<RecordMap[Type]> } & {
  [Type in Exclude<Version1Type, RecordType>]?: null;
};

/** Requires an entry for each type that changed or was removed. */
export type AllConversions = Conversions & {
  [Type in Version1Type as IsUnchanged<Type> extends true ? never : Type]: unknown;
};

export function convertFrom<Source extends Version1Type, Result>(
  from: Source,
  convert: (record: Version1Records[Source], lookup: Version1Lookup) => Result | Result[]
): Conversion<Result> {
  return { from, convert };
}
