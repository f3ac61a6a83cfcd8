import { buildDraftDelete, getStepStatus, type StepOfType } from '@linden/shared';
import { Keyboard } from 'react-native';

import { DraftButton, DraftNotice, RecordLoader, useDraft } from '@/components/forms';
import { AppText, Paragraphs } from '@/components/ui';
import { getStepDraftKey, StepPage } from '@/features/lessons';
import { useAsyncAction, useCommit, useRecords, useTemplateRenderer } from '@/hooks';

import { EarlierAnswers } from './EarlierAnswers';
import { EditorFooter } from './editing/EditorFooter';
import { EntrySheet } from './editing/EntrySheet';
import { useCurrentEntry } from './editing/useCurrentEntry';
import { useEntryForm, type EntryFormOptions } from './editing/useEntryForm';
import { PlannedActions } from './PlannedActions';

const ACTION_REVIEW_STEP_ID = 'L3S6';

interface StepEditorProps extends Omit<EntryFormOptions, 'stepId'> {
  step: StepOfType<'journal'>;
  /** True while the editor is the one that the step opened with. */
  isFirstEditor: boolean;
}

function StepEditor({ step, isFirstEditor, ...options }: StepEditorProps) {
  const { storedEntry, defaults, onContinue } = options;
  const commit = useCommit();
  const form = useEntryForm({ ...options, stepId: step.id });

  const saveEntry = useAsyncAction(async () => {
    if (await form.saveEntry('stay')) Keyboard.dismiss();
  });

  async function prepareExit(reason: 'complete' | 'leave') {
    // An emptied field cannot be saved, and its last autosave may be a half-deleted fragment.
    if (!form.hasText) return form.discard();
    return reason === 'leave' || form.saveEntry('stay');
  }

  const startNewEntry = useAsyncAction(async () => {
    if (!(await prepareExit('leave'))) return;
    await form.saveDraft();
    await commit([buildDraftDelete(getStepDraftKey(step.id))]);
    onContinue({ entryId: undefined, defaults });
  });

  return (
    <StepPage
      step={step}
      form={form}
      beforeExit={prepareExit}
      isWorkDone={form.hasText && !form.isDirty && !form.offersLastSave}
      footer={<EditorFooter form={form} onSave={saveEntry} />}
    >
      {isFirstEditor && storedEntry && !form.offersLastSave && (
        <DraftNotice label="This goes on with your entry from" localDate={storedEntry.localDate}>
          <DraftButton label="Start a new entry" onPress={startNewEntry} />
        </DraftNotice>
      )}
      {step.id === ACTION_REVIEW_STEP_ID && <PlannedActions />}
      <Paragraphs template={step.body} />
      <EntrySheet form={form}>
        <AppText variant="bodyStrong">{form.prompt}</AppText>
      </EntrySheet>
      <EarlierAnswers step={step} currentEntryId={form.entryId} />
    </StepPage>
  );
}

export function JournalStep({ step }: { step: StepOfType<'journal'> }) {
  const renderText = useTemplateRenderer();
  const isComplete = getStepStatus(step.id, useRecords('stepProgress')) === 'complete';
  const linkedId = useDraft(getStepDraftKey(step.id))?.fields['entryId'];
  const { entryId, defaults, openCount, openEntry } = useCurrentEntry({
    entryId: typeof linkedId === 'string' && !isComplete ? linkedId : undefined,
    defaults: { prompt: renderText(step.prompt) },
  });

  return (
    <RecordLoader key={openCount} type="journalEntry" id={entryId} isOptional>
      {(entry) => (
        <StepEditor
          step={step}
          isFirstEditor={openCount === 0}
          storedEntry={entry}
          defaults={defaults}
          onContinue={openEntry}
        />
      )}
    </RecordLoader>
  );
}
