import {
  buildDraftDelete,
  findDraft,
  validateValues,
  type DraftKey,
  type FormSchemas,
  type FormValues,
  type RecordChange,
  type ValidValues,
} from '@linden/shared';
import { createStore, type StoreApi } from 'zustand';

import { createWriteQueue, type ChangeFactory, type RecordCache } from '@/store';

/** How a form stores values that she has not saved. */
export interface AutosavePolicy<Values> {
  intervalMs: number;
  areEqual: (first: Values, second: Values) => boolean;
  canStore: (values: Values) => boolean;
  /** When values equal savedValues, the changes must undo every earlier autosave. */
  buildChanges: (values: Values, savedValues: Values, cache: RecordCache) => RecordChange[];
}

export interface FormConfig<Schemas extends FormSchemas> {
  /** Saving or removing deletes this draft in the same transaction. */
  draftKey: DraftKey;
  schemas: Schemas;
  values: FormValues<Schemas>;
  /** The values with which Back does not ask. */
  cleanValues: FormValues<Schemas>;
  savedValues: FormValues<Schemas>;
  autosave: AutosavePolicy<FormValues<Schemas>>;
}

export type ChangeBuilder<Schemas extends FormSchemas> = (
  values: ValidValues<Schemas>,
  cache: RecordCache
) => readonly RecordChange[];

/** After a save the form closes, stays as it is, or empties for another record. */
export type AfterSave = 'close' | 'stay' | 'clear';

interface FormState<Schemas extends FormSchemas> {
  values: FormValues<Schemas>;
  /** The last explicit save, which discard returns to. */
  savedValues: FormValues<Schemas>;
  /** True when values differ from cleanValues or, after a save, from savedValues. */
  isDirty: boolean;
  /** Errors are shown only after a failed attempt to save. */
  showsErrors: boolean;
  hasAutosaveFailed: boolean;
  setValues: (changes: Partial<FormValues<Schemas>>) => void;
  /** Returns null, and shows the errors, when a field is invalid. */
  validate: () => ValidValues<Schemas> | null;
  autosave: () => Promise<void>;
  /** Resolves to false when a field is invalid. */
  save: (buildChanges: ChangeBuilder<Schemas>, after: AfterSave) => Promise<boolean>;
  /** Resolves to the discarded values, or to null when there were none. */
  discard: () => Promise<FormValues<Schemas> | null>;
  /** Commits the changes in place of the form's values. The form writes nothing afterwards. */
  finish: (createChanges: ChangeFactory) => Promise<void>;
  /** Like finish, and deletes the draft. */
  remove: (createChanges: ChangeFactory) => Promise<void>;
}

export type FormStore<Schemas extends FormSchemas> = StoreApi<FormState<Schemas>>;

/** The state of one open form. Its writes run one at a time, and reject when the commit fails. */
export function createFormStore<Schemas extends FormSchemas>(
  config: FormConfig<Schemas>,
  commit: (createChanges: ChangeFactory) => Promise<void>
): FormStore<Schemas> {
  type Values = FormValues<Schemas>;
  const { draftKey, schemas, autosave: policy } = config;
  let { cleanValues, values: storedValues } = config;
  let isFinished = false;
  const enqueueWrite = createWriteQueue();

  function addDraftDelete(createChanges: ChangeFactory): ChangeFactory {
    return async (cache) => [
      ...(await createChanges(cache)),
      ...(findDraft(cache.draft, draftKey) ? [buildDraftDelete(draftKey)] : []),
    ];
  }

  const finish = (createChanges: ChangeFactory) =>
    enqueueWrite(async () => {
      await commit(createChanges);
      isFinished = true;
    });

  const getStorableValues = (values: Values) => (policy.canStore(values) ? values : storedValues);

  const getValueState = (values: Values) => ({
    values,
    isDirty: ![values, getStorableValues(values)].every((candidate) =>
      policy.areEqual(candidate, cleanValues)
    ),
  });

  return createStore<FormState<Schemas>>((set, get) => {
    function markSaved(savedValues: Values, values: Values) {
      cleanValues = storedValues = savedValues;
      set({ ...getValueState(values), savedValues, showsErrors: false, hasAutosaveFailed: false });
    }

    async function saveValues(
      buildChanges: ChangeBuilder<Schemas>,
      after: AfterSave
    ): Promise<boolean> {
      const { values, savedValues, validate } = get();
      const validValues = isFinished ? null : validate();
      if (validValues === null) return false;
      await commit(addDraftDelete((cache) => buildChanges(validValues, cache)));

      const hasChangedDuringWrite = get().values !== values;
      const nextValues = after === 'clear' ? savedValues : values;
      markSaved(nextValues, hasChangedDuringWrite ? get().values : nextValues);
      if (after === 'close' && hasChangedDuringWrite) return saveValues(buildChanges, after);
      isFinished = after === 'close';
      return true;
    }

    return {
      ...getValueState(config.values),
      savedValues: config.savedValues,
      showsErrors: false,
      hasAutosaveFailed: false,

      setValues: (changes) => set(getValueState({ ...get().values, ...changes })),

      validate() {
        const { validValues } = validateValues(schemas, get().values);
        set({ showsErrors: validValues === null });
        return validValues;
      },

      autosave: () =>
        enqueueWrite(async () => {
          const { values, savedValues } = get();
          if (isFinished || values === storedValues || !policy.canStore(values)) return;
          try {
            await commit((cache) => policy.buildChanges(values, savedValues, cache));
          } catch (error) {
            set({ hasAutosaveFailed: true });
            throw error;
          }
          storedValues = values;
          set({ ...getValueState(get().values), hasAutosaveFailed: false });
        }),

      save: (buildChanges, after) => enqueueWrite(() => saveValues(buildChanges, after)),

      discard: () =>
        enqueueWrite(async () => {
          if (isFinished) return null;
          const { savedValues } = get();
          // Without an autosave there is nothing to undo, so Discard works on a full disk.
          if (!policy.areEqual(storedValues, savedValues)) {
            await commit((cache) => policy.buildChanges(savedValues, savedValues, cache));
          }
          const discardedValues = getStorableValues(get().values);
          markSaved(savedValues, savedValues);
          return policy.areEqual(discardedValues, savedValues) ? null : discardedValues;
        }),

      finish,
      remove: (createChanges) => finish(addDraftDelete(createChanges)),
    };
  });
}
