import { getStepStatus, type StepOfType } from '@linden/shared';
import { useCallback, useState } from 'react';

import { AppText, Paragraphs, Surface, TitledSection } from '@/components/ui';
import { getStepDraftKey, StepPage } from '@/features/lessons';
import { useRecords, useRepositoryQuery, useTemplateRenderer } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';
import { LESSON_TINTS } from '@/theme';

import { PlanActionButton } from './PlanActionButton';
import { ACTION_SAVED_MESSAGE } from './useActionForm';
import { useCustomValueForm } from './useCustomValueForm';
import { ValueCardList } from './ValueCardList';
import { ValuePicker } from './ValuePicker';

/** True once an action was planned in the step or, if it is complete, since it was reopened. */
function useHasPlannedAction(stepId: string): boolean {
  const isComplete = getStepStatus(stepId, useRecords('stepProgress')) === 'complete';
  const [minCreatedAt] = useState(() => (isComplete ? new Date().toISOString() : ''));
  const countActions = useCallback(
    ({ action }: Repository) =>
      action.count({ stepId, createdAt: { min: minCreatedAt, max: new Date().toISOString() } }, 1),
    [stepId, minCreatedAt]
  );
  return Boolean(useRepositoryQuery(['action', 'value'], countActions).data);
}

export function ValuesStep({ step }: { step: StepOfType<'values'> }) {
  const renderText = useTemplateRenderer();
  const values = useRecords('value');
  const [initialValueCount] = useState(values.length);
  const customValueForm = useCustomValueForm(getStepDraftKey(step.id));
  const hasPlannedAction = useHasPlannedAction(step.id);

  return (
    <StepPage
      step={step}
      form={customValueForm}
      hasStarted={hasPlannedAction || values.length !== initialValueCount}
      beforeExit={async (reason) => reason === 'leave' || customValueForm.savePendingText()}
      footer={<PlanActionButton stepId={step.id} customValueForm={customValueForm} />}
      isWorkDone={hasPlannedAction}
      note={hasPlannedAction ? ACTION_SAVED_MESSAGE : null}
    >
      <Paragraphs template={step.body} />
      <Surface tintName={LESSON_TINTS[step.lessonId]}>
        <AppText variant="heading">{renderText(step.prompt)}</AppText>
      </Surface>
      <ValuePicker customValueForm={customValueForm} />
      {values.length > 0 && (
        <TitledSection title="Your values and actions">
          <ValueCardList stepId={step.id} />
        </TitledSection>
      )}
    </StepPage>
  );
}
