import {
  createRecordId,
  fieldSchemas,
  getFieldError,
  isBlank,
  mentionsSelfHarm,
  reframeThought,
  toLocalDate,
  type ThoughtNote,
} from '@linden/shared';
import { useState } from 'react';

import { useStepDraft } from '@/features/lessons';
import { presentToast, useAsyncAction, useCommit } from '@/hooks';

export const SAVED_MESSAGE = 'Your thought is saved in the Journal tab.';

type FormStage = { name: 'editing' } | { name: 'reframed'; reframed: string } | { name: 'help' };

function createThoughtNote(id: string, typedText: string): ThoughtNote {
  const text = fieldSchemas.thoughtText.parse(typedText);
  const now = new Date();
  return {
    id,
    text,
    // Normalizing removes line breaks, which the phrase check reads as sentence boundaries.
    reframed: mentionsSelfHarm(typedText) ? text : reframeThought(text),
    localDate: toLocalDate(now),
    createdAt: now.toISOString(),
  };
}

export function useThoughtForm(stepId: string) {
  const commit = useCommit();
  const draft = useStepDraft(stepId);
  const [noteId, setNoteId] = useState(createRecordId);
  const [text, setText] = useState(draft?.text ?? '');
  const [savedText, setSavedText] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [stage, setStage] = useState<FormStage>({ name: 'editing' });
  const isSaved = text === savedText;
  const hasUnsavedText = !isSaved && !isBlank(text);

  async function writeNote() {
    const record = createThoughtNote(noteId, text);
    await commit([{ operation: 'save', type: 'thoughtNote', record }]);
    setSavedText(text);
  }

  const saveThought = useAsyncAction(writeNote);

  function changeText(newText: string) {
    setText(newText);
    setError(null);
  }

  function submitThought() {
    const fieldError = getFieldError('thoughtText', text);
    setError(fieldError);
    if (fieldError !== null) return;

    const note = createThoughtNote(noteId, text);
    if (mentionsSelfHarm(text) || mentionsSelfHarm(note.text)) {
      setStage({ name: 'help' });
      saveThought();
    } else {
      setStage({ name: 'reframed', reframed: note.reframed });
    }
  }

  function editThought() {
    setStage({ name: 'editing' });
  }

  function resetForm() {
    setNoteId(createRecordId());
    setText('');
    setSavedText(null);
    editThought();
  }

  const exitOptions = {
    hasUnsavedText,
    getDraft: () => ({ text: hasUnsavedText ? text : null }),
    beforeExit: async (reason: 'complete' | 'leave') => {
      // Completion deletes the draft, so unsaved text is stored as a note instead.
      if (reason !== 'complete' || !hasUnsavedText) return;
      await writeNote();
      presentToast(SAVED_MESSAGE);
    },
  };

  return {
    text,
    error,
    stage,
    isSaved,
    exitOptions,
    changeText,
    submitThought,
    saveThought,
    editThought,
    resetForm,
  };
}

export type ThoughtForm = ReturnType<typeof useThoughtForm>;
