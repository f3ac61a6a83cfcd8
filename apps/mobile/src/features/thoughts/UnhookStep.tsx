import { buildDraftSave, getStepStatus, type DraftKey, type StepOfType } from '@linden/shared';
import { useState } from 'react';

import { RecordLoader, useDraft } from '@/components/forms';
import { getStepDraftKey, StepPage } from '@/features/lessons';
import { useRecords } from '@/hooks';

import { ThoughtContent } from './ThoughtContent';
import { ThoughtButton, useFooterNote } from './ThoughtFooter';
import { useThoughtExercise } from './useThoughtExercise';

interface UnhookStepProps {
  step: StepOfType<'unhook'>;
}

/** The draft that holds the id of the note that an unfinished step last saved. */
function getSavedNoteKey(stepId: string): DraftKey {
  return { form: 'savedThought', subject: stepId };
}

function UnhookPage({ step, savedText }: UnhookStepProps & { savedText: string | undefined }) {
  const isComplete = getStepStatus(step.id, useRecords('stepProgress')) === 'complete';
  const exercise = useThoughtExercise({
    draftKey: getStepDraftKey(step.id),
    savedText,
    buildRelatedChanges: (noteId) =>
      isComplete ? [] : [buildDraftSave(getSavedNoteKey(step.id), { noteId })],
  });
  const { stage, isSaved } = exercise;
  const isFinished = stage === 'floated' || stage === 'card' || (stage === 'leaf' && isSaved);

  return (
    <StepPage
      step={step}
      form={exercise.form}
      footer={<ThoughtButton exercise={exercise} />}
      isWorkDone={isFinished}
      note={useFooterNote(exercise, isFinished)}
    >
      <ThoughtContent exercise={exercise} promptContent={step} isFinished={isFinished} />
    </StepPage>
  );
}

/** Reopens on the thought that was being typed or, without one, on the one that was saved. */
export function UnhookStep({ step }: UnhookStepProps) {
  const hasTypedDraft = useDraft(getStepDraftKey(step.id)) !== undefined;
  const noteId = useDraft(getSavedNoteKey(step.id))?.fields['noteId'];
  const [initialNoteId] = useState(
    typeof noteId === 'string' && !hasTypedDraft ? noteId : undefined
  );

  return (
    <RecordLoader type="thoughtNote" id={initialNoteId} isOptional>
      {(note) => <UnhookPage step={step} savedText={note?.text} />}
    </RecordLoader>
  );
}
