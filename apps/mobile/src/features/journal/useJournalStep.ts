import type { JournalEntry, StepOfType } from '@linden/shared';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useStepWriter } from '@/features/lessons';
import { presentSaveFailure, presentToast, useAsyncAction, useTemplateRenderer } from '@/hooks';

import { selectIsEmptyNewEntry } from './editing/editorStore';
import { ENTRY_SAVED_MESSAGE, useEntryEditor } from './editing/useEntryEditor';

export function useJournalStep(step: StepOfType<'journal'>, storedEntry: JournalEntry | null) {
  const renderText = useTemplateRenderer();
  const { saveDraft } = useStepWriter(step.id);
  const editor = useEntryEditor(storedEntry, {
    stepId: step.id,
    prompt: renderText(step.prompt),
  });
  const recordId = useStore(editor.store, (state) =>
    selectIsEmptyNewEntry(state) ? null : state.draft.id
  );

  // Linking before the first autosave lets the step resume after a kill without warning.
  const linkEntry = useEffectEvent((entryId: string) => {
    if (entryId !== storedEntry?.id) saveDraft({ recordId: entryId }).catch(presentSaveFailure);
  });
  useEffect(() => {
    if (recordId !== null) linkEntry(recordId);
  }, [recordId]);

  const saveEntry = useAsyncAction(async () => {
    if (!(await editor.saveEntry())) return;
    Keyboard.dismiss();
    presentToast(ENTRY_SAVED_MESSAGE);
  });

  async function saveBeforeExit() {
    // An emptied field cannot be saved, and its last autosave may be a half-deleted fragment.
    if (editor.hasText) await editor.saveEntry();
    else if (editor.hasUnsavedChanges) await editor.discardChanges();
  }

  return {
    editor,
    saveEntry,
    exitOptions: {
      getDraft: () => ({ recordId }),
      beforeExit: saveBeforeExit,
      hasUnsavedText: editor.hasUnsavedChanges,
      onDiscard: editor.discardChanges,
    },
  };
}
