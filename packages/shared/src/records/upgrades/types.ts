import type { ColumnType } from '../declareRecord';

/** Records of any version that have not been validated, by type. */
export type RawRecordLists = Record<string, unknown[]>;

/** Produces the records of one type from the previous version's records of the type `from`. */
export interface Conversion<Result = object> {
  from: string;
  /** Returns one record, or a list of any length. Can throw for an invalid record. */
  convert(record: unknown, lookup: RawRecordLists): Result | Result[];
}

/** How records change between two versions. The database and backups share it. */
export interface Upgrade {
  /** The column types of every record type in the previous version. */
  previousColumnTypes: Record<string, Record<string, ColumnType>>;
  /** The previous version's types that conversions receive as lookup. */
  lookupTypes: readonly string[];
  /** By resulting type. Null removes a type. The records of an unlisted type are unchanged. */
  conversions: Partial<Record<string, Conversion | null>>;
}
