import {
  fieldSchemas,
  mentionsSelfHarm,
  reframeThought,
  toLocalDate,
  type DraftKey,
  type ThoughtNote,
} from '@linden/shared';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useForm } from '@/components/forms';
import { presentSaveFailure, usePreferences, useSettings } from '@/hooks';

import type { DisplayMode } from './DisplayModePicker';

const SCHEMAS = { text: fieldSchemas.thoughtText };

interface ShownThought extends Pick<ThoughtNote, 'text' | 'reframed'> {
  needsHelp: boolean;
  hasFloated: boolean;
  /** The form's newRecordId when the thought was shown, which saving replaces. */
  recordId: string;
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

/** Writing a thought, then watching it. With savedText, it starts at watching that saved thought. */
export function useThoughtExercise(draftKey: DraftKey, savedText?: string) {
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

  const [thought, setThought] = useState(() =>
    savedText === undefined ? null : createThought(savedText)
  );

  const isNew = savedText === undefined;
  const isSaved = thought !== null && (!isNew || thought.recordId !== form.newRecordId);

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
    // The field is empty if she threw away a restored draft while the thought was shown.
    if (!form.isDirty) form.setValues({ text });
    void form.save(() => [{ operation: 'save', type: 'thoughtNote', record }], { after: 'clear' });
  }

  function getStage() {
    if (!thought) return 'writing';
    if (thought.needsHelp) return 'help';
    if (displayMode === 'card') return 'card';
    return thought.hasFloated ? 'floated' : 'leaf';
  }

  return {
    form,
    stage: getStage(),
    shownText: thought?.reframed ?? '',
    isSaved,
    isNew,
    displayMode,
    selectDisplayMode,
    submitThought,
    saveThought,
    editThought: () => setThought(null),
    floatLeaf: () => setThought(thought && { ...thought, hasFloated: true }),
    restoreLeaf: () => setThought(thought && { ...thought, hasFloated: false }),
  } as const;
}
