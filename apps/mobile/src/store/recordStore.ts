import {
  getRecordId,
  parseRecord,
  type RecordChange,
  type RecordLists,
  type RecordType,
} from '@linden/shared';
import { createStore } from 'zustand';

import type { Repository } from '@/services/repository/Repository';

/** The record types held in memory. Types that grow with use are queried on demand instead. */
const EMPTY_CACHE = {
  profile: [],
  preferences: [],
  reminderSetting: [],
  stepProgress: [],
  stepDraft: [],
  value: [],
  crisisContact: [],
  safetyPlanItem: [],
  lossDetails: [],
  importantDate: [],
  favoritePractice: [],
} satisfies Partial<RecordLists>;

export type CachedRecordType = keyof typeof EMPTY_CACHE;
export type RecordCache = Pick<RecordLists, CachedRecordType>;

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

function isCachedType(type: RecordType): type is CachedRecordType {
  return type in EMPTY_CACHE;
}

async function readCache(repository: Repository): Promise<RecordCache> {
  const types = Object.keys(EMPTY_CACHE) as CachedRecordType[];
  const entries = await Promise.all(
    types.map(async (type) => [type, await repository[type].list()])
  );
  return Object.fromEntries(entries) as RecordCache;
}

function applyChange(cache: RecordCache, change: RecordChange): RecordCache {
  if (!isCachedType(change.type)) return cache;

  const recordsById = new Map(cache[change.type].map((record) => [getRecordId(record), record]));
  if (change.operation === 'save') {
    recordsById.set(getRecordId(change.record), parseRecord(change.type, change.record));
  } else {
    recordsById.delete(change.id);
  }
  return { ...cache, [change.type]: [...recordsById.values()] };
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
        await repository.applyChanges(changes);

        const revisions = { ...get().revisions };
        for (const { type } of changes) revisions[type] = (revisions[type] ?? 0) + 1;
        set({ cache: changes.reduce(applyChange, cache), revisions });
      }),

    eraseAll: (eraseExternalData) =>
      enqueueWrite(async () => {
        await eraseExternalData();
        await repository.eraseAll();
        set({ status: 'erased', cache: EMPTY_CACHE });
      }),
  }));
}
