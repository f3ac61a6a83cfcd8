import type { StepOfType } from '@linden/shared';

import { getStepDraftKey, StepPage } from '@/features/lessons';

import { ThoughtContent } from './ThoughtContent';
import { ThoughtButton, useFooterNote } from './ThoughtFooter';
import { useThoughtExercise } from './useThoughtExercise';

export function UnhookStep({ step }: { step: StepOfType<'unhook'> }) {
  const exercise = useThoughtExercise(getStepDraftKey(step.id));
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
