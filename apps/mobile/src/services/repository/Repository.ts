import type {
  CheckIn,
  ExerciseSession,
  JournalEntry,
  LocalDate,
  RecordChange,
  RecordMap,
  RecordType,
  ThoughtNote,
} from '@linden/shared';

export interface RecordCollection<StoredRecord> {
  /** Returns every valid record, oldest first. */
  list(): Promise<StoredRecord[]>;
  get(id: string): Promise<StoredRecord | null>;
  /** Validates the record, then inserts or updates it. Resolves once the write is durable. */
  save(record: StoredRecord): Promise<void>;
  /** Deleting a value also deletes its actions. */
  delete(id: string): Promise<void>;
  eraseAll(): Promise<void>;
}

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

export type JournalEntrySummary = Pick<
  JournalEntry,
  'id' | 'prompt' | 'localDate' | 'createdAt'
> & {
  /** The first non-blank line, shortened for a list row. */
  firstLine: string;
};

export type RecordCollections = { [Type in RecordType]: RecordCollection<RecordMap[Type]> };

export interface Repository extends RecordCollections {
  /** Opens and migrates the database. Idempotent, and can be called again after a rejection. */
  open(): Promise<void>;
  /** Applies all changes in one transaction. */
  applyChanges(changes: readonly RecordChange[]): Promise<void>;
  /** Deletes every record of every type and leaves none of it in the database file. */
  eraseAll(): Promise<void>;
  /** A blank searchText matches every entry. */
  listJournalPage(request: PageRequest, searchText: string): Promise<Page<JournalEntrySummary>>;
  listThoughtNotePage(request: PageRequest): Promise<Page<ThoughtNote>>;
  listCheckInPage(request: PageRequest): Promise<Page<CheckIn>>;
  listExerciseSessionPage(request: PageRequest): Promise<Page<ExerciseSession>>;
  /** Both dates are inclusive. */
  listMoodsBetween(
    startDate: LocalDate,
    endDate: LocalDate
  ): Promise<Pick<CheckIn, 'localDate' | 'mood'>[]>;
  /** Counts entries created after the timestamp, stopping at maxCount. */
  countJournalEntriesSince(timestamp: string, maxCount: number): Promise<number>;
}

/** Thrown by open() when a newer release of the app wrote the database. */
export class NewerDatabaseError extends Error {}
