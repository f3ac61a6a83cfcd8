import { isBlank } from '@linden/shared';
import { useEffect, useEffectEvent } from 'react';

import type { FormStore } from '@/components/forms';
import { useIsScreenVisible } from '@/hooks';

import type { ENTRY_SCHEMAS, EntryValues, EntryWriter } from './entryWriter';

type EntryStore = FormStore<typeof ENTRY_SCHEMAS>;

const openEditors = new Map<EntryWriter, EntryStore>();
/** The editors whose entry a later editor has also opened. */
const staleEditors = new WeakSet<EntryWriter>();

function registerEditor(writer: EntryWriter, store: EntryStore): () => void {
  for (const earlierWriter of openEditors.keys()) {
    if (earlierWriter.entryId === writer.entryId) staleEditors.add(earlierWriter);
  }
  openEditors.set(writer, store);
  return () => openEditors.delete(writer);
}

/**
 * Lets Undo reach this editor. Calls reloadEntry on return from another editor of the same entry,
 * because saving the older copy would overwrite that editor's text.
 */
export function useOpenEditor(writer: EntryWriter, store: EntryStore, reloadEntry: () => void) {
  const isScreenVisible = useIsScreenVisible();
  const reloadIfStale = useEffectEvent(() => {
    // After a failed autosave, this editor holds the only copy of its text.
    if (staleEditors.delete(writer) && !store.getState().hasAutosaveFailed) reloadEntry();
  });

  useEffect(() => registerEditor(writer, store), [writer, store]);
  useEffect(() => {
    if (isScreenVisible) reloadIfStale();
  }, [isScreenVisible]);
}

/** Finds the editor that shows the same entry or, for a new entry, an empty one in its place. */
export function findOpenEditor({ entryId, stepId }: EntryWriter, savedValues: EntryValues) {
  return [...openEditors].find(([writer, store]) => {
    if (!isBlank(savedValues.text)) return writer.entryId === entryId;
    const { isDirty, values } = store.getState();
    return (
      writer.entryId === entryId || (writer.stepId === stepId && !isDirty && isBlank(values.text))
    );
  })?.[1];
}
