import type { JournalEntry, StepOfType } from '@linden/shared';
import { useState } from 'react';

import { AppText, Paragraphs, Surface } from '@/components/ui';
import { StepPage, useStepDraft } from '@/features/lessons';
import { LESSON_TINTS } from '@/theme';

import { EditorFooter } from './editing/EditorFooter';
import { EntryField } from './editing/EntryField';
import { EntryLoader } from './editing/EntryLoader';
import { useEditorLayout } from './editing/useEditorLayout';
import { useJournalStep } from './useJournalStep';

interface JournalStepProps {
  step: StepOfType<'journal'>;
}

function StepForm({ step, storedEntry }: JournalStepProps & { storedEntry: JournalEntry | null }) {
  const { editor, exitOptions, saveEntry } = useJournalStep(step, storedEntry);
  const { isCompact, pageProps, fieldProps } = useEditorLayout(editor.hasValidationError);

  return (
    <StepPage
      {...pageProps}
      {...exitOptions}
      step={step}
      hasPrimaryAction={editor.hasUnsavedChanges}
      footer={
        <EditorFooter
          store={editor.store}
          isCompact={isCompact}
          saveVariant={editor.hasUnsavedChanges ? 'primary' : 'secondary'}
          onSave={saveEntry}
        />
      }
    >
      <Paragraphs template={step.body} />
      <Surface tintName={LESSON_TINTS[step.lessonId]}>
        <AppText variant="subheading">{editor.prompt}</AppText>
      </Surface>
      <EntryField store={editor.store} {...fieldProps} />
    </StepPage>
  );
}

export function JournalStep({ step }: JournalStepProps) {
  // Read once, because the open editor rewrites the step's draft.
  const [entryId] = useState(useStepDraft(step.id)?.recordId ?? null);
  return (
    <EntryLoader entryId={entryId} background="page">
      {(storedEntry) => <StepForm step={step} storedEntry={storedEntry} />}
    </EntryLoader>
  );
}
