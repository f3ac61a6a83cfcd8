import type { StepOfType } from '@linden/shared';
import { useState } from 'react';

import { AppText, Paragraphs, Surface, TitledSection } from '@/components/ui';
import { getStepDraftKey, StepPage } from '@/features/lessons';
import { useRecords, useTemplateRenderer } from '@/hooks';
import { LESSON_TINTS } from '@/theme';

import { useCustomValueForm } from './useCustomValueForm';
import { ValueCardList } from './ValueCardList';
import { ValuePicker } from './ValuePicker';

export function ValuesStep({ step }: { step: StepOfType<'values'> }) {
  const renderText = useTemplateRenderer();
  const values = useRecords('value');
  const [initialValueCount] = useState(values.length);
  const customValueForm = useCustomValueForm(getStepDraftKey(step.id));

  return (
    <StepPage
      step={step}
      footer={null}
      isWorkDone
      form={customValueForm}
      hasStarted={values.length !== initialValueCount}
      beforeExit={async (reason) => reason === 'leave' || customValueForm.savePendingText()}
    >
      <Paragraphs template={step.body} />
      <Surface tintName={LESSON_TINTS[step.lessonId]}>
        <AppText variant="heading">{renderText(step.prompt)}</AppText>
      </Surface>
      <ValuePicker customValueForm={customValueForm} />
      <TitledSection title="Plan a small action">
        {values.length > 0 ? (
          <ValueCardList stepId={step.id} />
        ) : (
          <AppText color="textMuted">Choose a word above, and you can plan one here.</AppText>
        )}
      </TitledSection>
    </StepPage>
  );
}
