import {
  applyChangeToTables,
  getRecordKey,
  isCachedType,
  listAffectedTypes,
  listSettingResets,
  parseRecord,
  RECORD_TYPES,
  type CachedRecordType,
  type RecordChange,
  type RecordLists,
  type RecordSave,
  type RecordTables,
  type RecordType,
} from '@linden/shared';
import { createStore } from 'zustand';

import type { Repository } from '@/services/repository/Repository';

export type { CachedRecordType };
export type RecordCache = Pick<RecordLists, CachedRecordType>;

const CACHED_TYPES = RECORD_TYPES.filter(isCachedType);
const EMPTY_CACHE = Object.fromEntries<unknown>(
  CACHED_TYPES.map((type) => [type, []])
) as RecordCache;

/** Called when its turn in the write queue comes, so cache reflects every earlier write. */
export type ChangeFactory = (
  cache: RecordCache
) => readonly RecordChange[] | Promise<readonly RecordChange[]>;

export interface RecordState {
  status: 'loading' | 'ready' | 'failed' | 'erased';
  loadError: unknown;
  cache: RecordCache;
  /** Incremented by each write to a type, so that its queries run again. */
  revisions: Partial<Record<RecordType, number>>;
  load: () => Promise<void>;
  /** Writes the changes in one transaction, then updates the cache. */
  commit: (createChanges: ChangeFactory) => Promise<void>;
  /** Runs eraseExternalData, then erases the database. Later commits are dropped. */
  eraseAll: (eraseExternalData: () => Promise<unknown>) => Promise<void>;
}

async function readCache(repository: Repository): Promise<RecordCache> {
  const entries = await Promise.all(
    CACHED_TYPES.map(async (type) => [type, await repository[type].list()])
  );
  return Object.fromEntries(entries) as RecordCache;
}

function normalizeChange(change: RecordChange): RecordChange {
  if (change.operation === 'delete' || !isCachedType(change.type)) return change;
  return { ...change, record: parseRecord(change.type, change.record) } as RecordSave;
}

/** The list of a type that the changes do not affect keeps its identity. */
function updateCache(cache: RecordCache, changes: readonly RecordChange[]): RecordCache {
  const tables: RecordTables = {};
  for (const type of listAffectedTypes(changes).filter(isCachedType)) {
    tables[type] = new Map(cache[type].map((record) => [getRecordKey(type, record), record]));
  }
  for (const change of changes) applyChangeToTables(tables, normalizeChange(change));
  const lists = Object.entries(tables).map(([type, table]) => [type, [...table.values()]] as const);
  return { ...cache, ...Object.fromEntries(lists) };
}

export function createRecordStore(repository: Repository) {
  let lastWrite: Promise<unknown> = Promise.resolve();

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = lastWrite.then(write, write);
    lastWrite = result;
    return result;
  }

  return createStore<RecordState>((set, get) => ({
    status: 'loading',
    loadError: null,
    cache: EMPTY_CACHE,
    revisions: {},

    load: async () => {
      try {
        await repository.open();
        set({ cache: await readCache(repository), status: 'ready', loadError: null });
      } catch (loadError) {
        set({ status: 'failed', loadError });
        throw loadError;
      }
    },

    commit: (createChanges) =>
      enqueueWrite(async () => {
        const { status, cache } = get();
        // A late autosave must not write after Erase.
        if (status === 'erased') return;
        if (status !== 'ready') throw new Error(`Cannot commit while status is "${status}".`);

        const changes = await createChanges(cache);
        if (changes.length === 0) return;
        const settingResets = changes.flatMap((change) => listSettingResets(change, cache));
        await repository.applyChanges([...changes, ...settingResets]);

        const revisions = { ...get().revisions };
        for (const type of listAffectedTypes(changes)) revisions[type] = (revisions[type] ?? 0) + 1;
        set({ cache: updateCache(cache, changes), revisions });
      }),

    eraseAll: (eraseExternalData) =>
      enqueueWrite(async () => {
        await eraseExternalData();
        await repository.eraseAll();
        set({ status: 'erased', cache: EMPTY_CACHE });
      }),
  }));
}
