import type { StepOfType } from '@linden/shared';

import { AppText, Paragraphs, Surface, TitledSection } from '@/components/ui';
import { StepPage, useStepDraft } from '@/features/lessons';
import { useRecords, useTemplateRenderer } from '@/hooks';
import { LESSON_TINTS } from '@/theme';

import { useCustomValueForm } from './useCustomValueForm';
import { ValueCardList } from './ValueCardList';
import { ValuePicker } from './ValuePicker';

export function ValuesStep({ step }: { step: StepOfType<'values'> }) {
  const renderText = useTemplateRenderer();
  const hasValues = useRecords('value').length > 0;
  const customValueForm = useCustomValueForm(useStepDraft(step.id)?.text ?? '');

  return (
    <StepPage
      step={step}
      hasUnsavedText={customValueForm.hasUnsavedText}
      getDraft={() => ({ text: customValueForm.hasUnsavedText ? customValueForm.text : null })}
      beforeExit={async (reason) => {
        if (reason === 'complete') await customValueForm.savePendingText();
      }}
    >
      <Paragraphs template={step.body} />
      <Surface tintName={LESSON_TINTS[step.lessonId]}>
        <AppText variant="heading">{renderText(step.prompt)}</AppText>
      </Surface>
      <ValuePicker customValueForm={customValueForm} />
      <TitledSection title="Plan a small action">
        {hasValues ? (
          <ValueCardList stepId={step.id} />
        ) : (
          <AppText color="textMuted">Choose a word above, and you can plan one here.</AppText>
        )}
      </TitledSection>
    </StepPage>
  );
}
