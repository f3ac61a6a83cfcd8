import type {
  AnyRecord,
  ExcerptPart,
  FieldName,
  JournalEntry,
  ProgressListener,
  RecordChange,
  RecordLists,
  RecordMap,
  RecordType,
} from '@linden/shared';

export interface PageRequest {
  /** The previous page's nextCursor, or null for the first page. */
  cursor: string | null;
  limit: number;
}

/** Items are ordered newest first. nextCursor is null on the last page. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** min and max are inclusive, and never match null. */
export interface FieldBounds<Value> {
  min?: NonNullable<Value>;
  max?: NonNullable<Value>;
  not?: Value;
}

/** A record matches when each listed field equals its value or is within its bounds. */
export type RecordFilter<Item> = {
  [Field in keyof Item]?: Exclude<Item[Field], object> | FieldBounds<Exclude<Item[Field], object>>;
};

export interface RecordCollection<Item> {
  /** Returns the matching valid records, oldest first. */
  list(filter?: RecordFilter<Item>): Promise<Item[]>;
  listPage(request: PageRequest, filter?: RecordFilter<Item>): Promise<Page<Item>>;
  /** Stops counting at maxCount. */
  count(filter?: RecordFilter<Item>, maxCount?: number): Promise<number>;
  /** Counts the matching records for each combination of the fields' values, in ascending order. */
  countBy<Field extends FieldName<Item>>(
    fields: readonly Field[],
    filter?: RecordFilter<Item>
  ): Promise<(Pick<Item, Field> & { count: number })[]>;
  /** Rejects with UnreadableRecordError when the stored row is invalid. */
  get(id: string): Promise<Item | null>;
  /** Validates the record, then inserts or updates it. Resolves once the write is durable. */
  save(record: Item): Promise<void>;
  /** Also applies the onDelete rule of each reference to the record. */
  delete(id: string): Promise<void>;
  eraseAll(): Promise<void>;
}

export type JournalEntrySummary = Omit<JournalEntry, 'text'> & {
  /** The first non-blank line, shortened for a list row. */
  firstLine: string;
  /** The text around the first match. Null without a search, or when only the prompt matches. */
  excerpt: ExcerptPart[] | null;
};

export interface Snapshot {
  /** Oldest first. Types that were not requested are empty. */
  records: RecordLists;
  invalidRows: { type: RecordType; fields: AnyRecord }[];
}

export interface RescueResult {
  /** The number of rescued records of every type. */
  recordCount: number;
  journalEntryCount: number;
  /** True when the profile was unreadable, and was replaced by one with the lock on. */
  isProfileReplaced: boolean;
}

export const DAMAGED_FILE_RETENTION_DAYS = 30;

export interface DamagedFile {
  name: string;
  expiresAt: Date;
}

export type RecordCollections = { [Type in RecordType]: RecordCollection<RecordMap[Type]> };

export interface Repository extends RecordCollections {
  /**
   * Opens and migrates the database. Idempotent, and can be called again after a rejection.
   * onMigrationProgress also follows a migration that an earlier call started.
   */
  open(onMigrationProgress?: ProgressListener): Promise<void>;
  /** Returns those of types that have at least one row. */
  listStoredTypes<Type extends RecordType>(types: readonly Type[]): Promise<Type[]>;
  /** Applies all changes in one transaction. */
  applyChanges(changes: readonly RecordChange[]): Promise<void>;
  /** Like applyChanges, but in slices, and only for records that are already validated. */
  importChanges(changes: readonly RecordChange[], onProgress?: ProgressListener): Promise<void>;
  /** Reads every row of the types in slices, with no write in between. */
  readSnapshot(types: readonly RecordType[], onProgress?: ProgressListener): Promise<Snapshot>;
  /** Clears deleted and edited-out text from the database file. Does nothing when there is none. */
  compact(): Promise<void>;
  /** Deletes every record of every type and every damaged file, and leaves none of it readable. */
  eraseAll(): Promise<void>;
  /** Reports each DamagedDatabaseError. Returns a function that unsubscribes. */
  subscribeToDamage(listener: () => void): () => void;
  /** Sets the database file aside, and copies its readable records into a new one. */
  rescue(onProgress?: ProgressListener): Promise<RescueResult>;
  /** Lists the files that rescue has set aside, oldest first. */
  listDamagedFiles(): Promise<DamagedFile[]>;
  deleteDamagedFiles(files: readonly DamagedFile[]): Promise<void>;
  /** Lists the entries whose text and prompt together contain every word of searchText. */
  listJournalPage(
    request: PageRequest,
    searchText: string,
    filter?: RecordFilter<JournalEntry>
  ): Promise<Page<JournalEntrySummary>>;
}

/** Thrown by open() when a newer release of the app wrote the database. */
export class NewerDatabaseError extends Error {}

/** Thrown by any call that meets a damaged page, and by open() for an unreadable profile. */
export class DamagedDatabaseError extends Error {}

export class UnreadableRecordError extends Error {}
