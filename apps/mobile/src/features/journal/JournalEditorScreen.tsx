import { formatDateWithWeekday, getEntryTitle, type JournalEntry } from '@linden/shared';

import { AppText, Column, DeleteButton, Page, useUnsavedChangesGuard } from '@/components/ui';
import { DELETE_FAILED_MESSAGE, presentToast, useAsyncAction } from '@/hooks';
import type { ScreenProps } from '@/types/routes';

import { EditorFooter } from './editing/EditorFooter';
import { EntryField } from './editing/EntryField';
import { EntryLoader } from './editing/EntryLoader';
import { useEditorLayout } from './editing/useEditorLayout';
import { ENTRY_SAVED_MESSAGE, useEntryEditor } from './editing/useEntryEditor';
import { PromptPicker } from './PromptPicker';

interface EntryFormProps {
  storedEntry: JournalEntry | null;
  initialPrompt: string | null;
}

function EntryForm({ storedEntry, initialPrompt }: EntryFormProps) {
  const editor = useEntryEditor(storedEntry, {
    stepId: null,
    prompt: initialPrompt,
  });
  const { isCompact, pageProps, fieldProps } = useEditorLayout(editor.hasValidationError);
  const { discardDialog, closeScreen } = useUnsavedChangesGuard(
    editor.hasUnsavedChanges,
    editor.discardChanges
  );

  const saveAndClose = useAsyncAction(async () => {
    if (!(await editor.saveEntry())) return;
    presentToast(ENTRY_SAVED_MESSAGE);
    closeScreen();
  });

  const deleteAndClose = useAsyncAction(async () => {
    await editor.deleteEntry();
    presentToast('Entry deleted.');
    closeScreen();
  }, DELETE_FAILED_MESSAGE);

  return (
    <Page
      {...pageProps}
      background="card"
      footer={<EditorFooter store={editor.store} isCompact={isCompact} onSave={saveAndClose} />}
    >
      <Column gap={4}>
        <AppText variant="footnoteStrong" color="primaryText">
          {formatDateWithWeekday(editor.localDate)}
        </AppText>
        <AppText variant={editor.prompt === null ? 'title' : 'subheading'} role="heading">
          {getEntryTitle(editor)}
        </AppText>
      </Column>
      <EntryField store={editor.store} {...fieldProps} />
      {editor.isNew && !editor.hasText && initialPrompt === null && (
        <PromptPicker hasPrompt={editor.prompt !== null} onSelect={editor.setPrompt} />
      )}
      {!editor.isNew && (
        <DeleteButton recordName="entry" variant="plain" onDelete={deleteAndClose} />
      )}
      {discardDialog}
    </Page>
  );
}

export function JournalEditorScreen({ route }: ScreenProps<'JournalEditor'>) {
  const { entryId = null, prompt = null } = route.params ?? {};
  return (
    <EntryLoader key={entryId} entryId={entryId} background="card">
      {(storedEntry) => <EntryForm storedEntry={storedEntry} initialPrompt={prompt} />}
    </EntryLoader>
  );
}
