import { createJournalEntry, type JournalEntry } from '@linden/shared';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { presentToast, useCommit } from '@/hooks';
import { useServices } from '@/store';

import { createEditorStore, selectHasText, selectHasUnsavedChanges } from './editorStore';
import {
  createEntryWriter,
  registerOpenEntry,
  type DiscardedEdit,
  type EntryWriter,
} from './entryWriter';
import { useAutosave } from './useAutosave';

export const ENTRY_SAVED_MESSAGE = 'Saved in your journal.';

function offerUndo(message: string, edit: DiscardedEdit, writer: EntryWriter) {
  let hasStarted = false;

  function undoDiscard() {
    if (hasStarted) return;
    hasStarted = true;
    writer.undoDiscard(edit).then(
      () => presentToast('Your words are back in your journal.'),
      () => offerUndo('That could not be undone. Please try again.', edit, writer)
    );
  }

  presentToast(message, { label: 'Undo', onPress: undoDiscard });
}

/**
 * Edits storedEntry or, when it is null, a new entry with newEntryFields. Both are read once.
 * The text stays in the returned store, so that a keystroke does not render the caller.
 */
export function useEntryEditor(
  storedEntry: JournalEntry | null,
  newEntryFields: Pick<JournalEntry, 'stepId' | 'prompt'>
) {
  const { repository } = useServices();
  const writer = createEntryWriter(repository, useCommit());
  const [store] = useState(() =>
    createEditorStore(
      storedEntry ?? createJournalEntry({ ...newEntryFields, text: '' }, new Date()),
      writer
    )
  );
  const entryId = useStore(store, (state) => state.draft.id);

  useAutosave(store);
  useEffect(() => registerOpenEntry(entryId), [entryId]);

  async function discardChanges() {
    const edit = await store.getState().discardChanges();
    if (edit) offerUndo(edit.savedEntry ? 'Changes discarded.' : 'Entry discarded.', edit, writer);
  }

  const { saveEntry, deleteEntry, setPrompt } = store.getState();
  return {
    store,
    prompt: useStore(store, (state) => state.draft.prompt),
    localDate: useStore(store, (state) => state.draft.localDate),
    isNew: useStore(store, (state) => state.savedEntry === null),
    hasText: useStore(store, selectHasText),
    hasValidationError: useStore(store, (state) => state.validationError !== null),
    hasUnsavedChanges: useStore(store, selectHasUnsavedChanges),
    setPrompt,
    saveEntry,
    discardChanges,
    deleteEntry,
  };
}
