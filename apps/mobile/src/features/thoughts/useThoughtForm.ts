import {
  fieldSchemas,
  mentionsSelfHarm,
  reframeThought,
  toLocalDate,
  type ThoughtNote,
} from '@linden/shared';
import { useState } from 'react';

import { useForm } from '@/components/forms';
import { getStepDraftKey } from '@/features/lessons';

const SCHEMAS = { text: fieldSchemas.thoughtText };

type Thought = Pick<ThoughtNote, 'text' | 'reframed'>;
type FormStage = { name: 'editing' } | ({ name: 'reframed' | 'help' } & Thought);

export function useThoughtForm(stepId: string) {
  const form = useForm({
    draftKey: getStepDraftKey(stepId),
    schemas: SCHEMAS,
    initialValues: { text: '' },
    quotedField: 'text',
  });
  const [stage, setStage] = useState<FormStage>({ name: 'editing' });

  const saveNote = ({ text, reframed }: Thought) =>
    void form.save(
      () => {
        const now = new Date();
        const dates = { localDate: toLocalDate(now), createdAt: now.toISOString() };
        const record = { id: form.newRecordId, text, reframed, ...dates };
        return [{ operation: 'save', type: 'thoughtNote', record }];
      },
      { after: 'clear' }
    );

  function submitThought() {
    const text = form.validate()?.text;
    if (text === undefined) return;

    // Normalizing removes line breaks, which the phrase check reads as sentence boundaries.
    if (mentionsSelfHarm(form.values.text) || mentionsSelfHarm(text)) {
      setStage({ name: 'help', text, reframed: text });
      saveNote({ text, reframed: text });
    } else {
      setStage({ name: 'reframed', text, reframed: reframeThought(text) });
    }
  }

  return {
    ...form,
    stage,
    /** Saving empties the field, and the stage keeps the words. */
    isSaved: stage.name !== 'editing' && !form.isDirty,
    submitThought,
    saveThought: () => stage.name !== 'editing' && saveNote(stage),
    editThought: () => setStage({ name: 'editing' }),
  };
}

export type ThoughtForm = ReturnType<typeof useThoughtForm>;
