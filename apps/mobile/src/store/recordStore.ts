import {
  listAffectedTypes,
  listSettingResets,
  mergeBackup,
  RECORD_TYPES,
  scaleProgress,
  type ProgressListener,
  type RecordChange,
  type RecordLists,
  type RecordType,
} from '@linden/shared';
import { createStore } from 'zustand';

import { listAllRecords } from '@/services/repository/listAllRecords';
import type { Repository, RescueResult } from '@/services/repository/Repository';

import { EMPTY_CACHE, readCache, updateCache, type RecordCache } from './recordCache';
import { createWriteQueue } from './writeQueue';

/** A shorter migration finishes behind the splash screen. */
const MAX_SILENT_MIGRATION_MS = 1000;

/** Called when its turn in the write queue comes, so cache reflects every earlier write. */
export type ChangeFactory = (
  cache: RecordCache
) => readonly RecordChange[] | Promise<readonly RecordChange[]>;

export interface RecordState {
  status: 'loading' | 'migrating' | 'ready' | 'failed' | 'erased';
  loadError: unknown;
  migrationProgress: number;
  cache: RecordCache;
  /** Incremented by each write to a type, so that its queries run again. */
  revisions: Partial<Record<RecordType, number>>;
  /** By record key, the number of restores that changed it, so that an open form reloads it. */
  overwriteCounts: ReadonlyMap<string, number>;
  /** Stops at `migrating` after a slow migration: the screen that shows it calls load again. */
  load: () => Promise<void>;
  /** Writes the changes in one transaction, then updates the cache. */
  commit: (createChanges: ChangeFactory) => Promise<void>;
  /** Merges a backup's validated records in one transaction. */
  restore: (
    records: RecordLists,
    onProgress: ProgressListener
  ) => Promise<{ conflictCount: number }>;
  /** Leaves status as it is, so that the screen that called it can show the result. */
  rescue: (onProgress: ProgressListener) => Promise<RescueResult>;
  /** Runs eraseExternalData, then erases the database. Later commits are dropped. */
  eraseAll: (eraseExternalData: () => Promise<unknown>) => Promise<void>;
}

export function createRecordStore(repository: Repository) {
  const enqueueWrite = createWriteQueue();

  return createStore<RecordState>((set, get) => {
    function publishWrite(cache: RecordCache, affectedTypes: readonly RecordType[]) {
      const revisions = { ...get().revisions };
      for (const type of affectedTypes) revisions[type] = (revisions[type] ?? 0) + 1;
      set({ cache, revisions });
    }

    function publishOverwrites(keys: readonly string[]) {
      const overwriteCounts = new Map(get().overwriteCounts);
      for (const key of keys) overwriteCounts.set(key, (overwriteCounts.get(key) ?? 0) + 1);
      set({ overwriteCounts });
    }

    return {
      status: 'loading',
      loadError: null,
      migrationProgress: 0,
      cache: EMPTY_CACHE,
      revisions: {},
      overwriteCounts: new Map(),

      load: async () => {
        const startTime = Date.now();
        const initialStatus = get().status;
        try {
          await repository.open((migrationProgress) => {
            if (Date.now() - startTime > MAX_SILENT_MIGRATION_MS)
              set({ status: 'migrating', migrationProgress });
          });
          if (get().status === 'migrating' && initialStatus !== 'migrating') return;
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
          publishWrite(updateCache(cache, changes), listAffectedTypes(changes));
        }),

      restore: (records, onProgress) =>
        enqueueWrite(async () => {
          const stored = await listAllRecords(repository, scaleProgress(onProgress, 0, 0.3));
          const { changes, conflictCount, overwrittenKeys } = await mergeBackup(
            stored,
            records,
            new Date()
          );
          await repository.importChanges(changes, scaleProgress(onProgress, 0.3, 1));
          publishWrite(updateCache(get().cache, changes), RECORD_TYPES);
          publishOverwrites(overwrittenKeys);
          return { conflictCount };
        }),

      rescue: (onProgress) =>
        enqueueWrite(async () => {
          const result = await repository.rescue(onProgress);
          publishWrite(await readCache(repository), RECORD_TYPES);
          return result;
        }),

      eraseAll: (eraseExternalData) =>
        enqueueWrite(async () => {
          await eraseExternalData();
          await repository.eraseAll();
          set({ status: 'erased', cache: EMPTY_CACHE });
        }),
    };
  });
}
