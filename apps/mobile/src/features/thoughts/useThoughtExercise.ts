import {
  fieldSchemas,
  mentionsSelfHarm,
  reframeThought,
  toLocalDate,
  type DraftKey,
  type RecordChange,
  type ThoughtNote,
} from '@linden/shared';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useForm } from '@/components/forms';
import { presentSaveFailure, usePreferences, useSettings } from '@/hooks';

import type { DisplayMode } from './DisplayModePicker';

const SCHEMAS = { text: fieldSchemas.thoughtText };

interface ShownThought extends Pick<ThoughtNote, 'text' | 'reframed'> {
  needsHelp: boolean;
  hasFloated: boolean;
  /** The form's newRecordId when the thought was shown, which saving replaces. Null for savedText. */
  recordId: string | null;
}

export type ThoughtExercise = ReturnType<typeof useThoughtExercise>;

function useDisplayMode() {
  const { preferences, updatePreferences } = usePreferences();
  // Local state, so that the stream can be declined even when the choice cannot be saved.
  const [displayMode, setDisplayMode] = useState(preferences.thoughtDisplayMode);

  function selectDisplayMode(thoughtDisplayMode: DisplayMode) {
    setDisplayMode(thoughtDisplayMode);
    updatePreferences({ thoughtDisplayMode }).catch(presentSaveFailure);
  }

  return { displayMode, selectDisplayMode };
}

interface ThoughtExerciseOptions {
  draftKey: DraftKey;
  /** Starts at watching this saved thought. */
  savedText: string | undefined;
  /** Returns further changes for the transaction that saves a note. */
  buildRelatedChanges?: (noteId: string) => RecordChange[];
}

/** Writing a thought, then watching it. */
export function useThoughtExercise({
  draftKey,
  savedText,
  buildRelatedChanges = () => [],
}: ThoughtExerciseOptions) {
  const form = useForm({
    draftKey,
    schemas: SCHEMAS,
    initialValues: { text: '' },
    quotedField: 'text',
  });
  const [{ partnerName }] = useSettings('lossDetails');
  const { displayMode, selectDisplayMode } = useDisplayMode();

  function createThought(text: string, typedText = text): ShownThought {
    // Normalizing removes line breaks, which the phrase check reads as sentence boundaries.
    const needsHelp = mentionsSelfHarm(typedText) || mentionsSelfHarm(text);
    const reframed = needsHelp ? text : reframeThought(text, partnerName);
    return { text, reframed, needsHelp, hasFloated: false, recordId: form.newRecordId };
  }

  const [thought, setThought] = useState((): ShownThought | null =>
    savedText === undefined ? null : { ...createThought(savedText), recordId: null }
  );

  const isSaved = thought !== null && thought.recordId !== form.newRecordId;

  function submitThought() {
    const text = form.validate()?.text;
    if (text === undefined) return;
    Keyboard.dismiss();
    setThought(createThought(text, form.values.text));
  }

  function saveThought() {
    if (!thought) return;
    const { text, reframed } = thought;
    const now = new Date();
    const dates = { localDate: toLocalDate(now), createdAt: now.toISOString() };
    const record = { id: form.newRecordId, text, reframed, ...dates };
    // The field is empty once the thought has floated by, or its draft was thrown away.
    if (!form.isDirty) form.setValues({ text });
    void form.save(
      () => [{ operation: 'save', type: 'thoughtNote', record }, ...buildRelatedChanges(record.id)],
      { after: 'clear' }
    );
  }

  function getStage() {
    if (!thought) return 'writing';
    if (thought.needsHelp) return 'help';
    if (displayMode === 'card') return 'card';
    return thought.hasFloated ? 'floated' : 'leaf';
  }

  function editThought() {
    if (thought && !isSaved && !form.isDirty) form.setValues({ text: thought.text });
    setThought(null);
  }

  // From these stages on, the screen promises that only Save keeps the thought.
  const stage = getStage();
  const { setValues } = form;
  useEffect(() => {
    if (stage === 'floated' || stage === 'card') setValues({ text: '' });
  }, [stage, setValues]);

  return {
    form,
    stage,
    shownText: thought?.reframed ?? '',
    isSaved,
    isNew: thought?.recordId !== null,
    displayMode,
    selectDisplayMode,
    submitThought,
    saveThought,
    editThought,
    floatLeaf: () => setThought(thought && { ...thought, hasFloated: true }),
    restoreLeaf: () => setThought(thought && { ...thought, hasFloated: false }),
  } as const;
}
