import { formatDateWithWeekday, getEntryTitle } from '@linden/shared';

import { RecordLoader } from '@/components/forms';
import { AppText, Column, DeleteButton, Page } from '@/components/ui';
import { useCurrentHour } from '@/hooks';
import type { ScreenProps } from '@/types/routes';

import { EditorFooter } from './editing/EditorFooter';
import { EntryField } from './editing/EntryField';
import { useCurrentEntry } from './editing/useCurrentEntry';
import { useEntryForm, type EntryFormOptions } from './editing/useEntryForm';
import { PromptPicker } from './PromptPicker';

function EntryEditor(options: EntryFormOptions) {
  const { storedEntry } = options;
  const form = useEntryForm(options);
  const { today } = useCurrentHour();

  return (
    <Page
      background="card"
      footer={<EditorFooter form={form} onSave={() => void form.saveEntry('close')} />}
    >
      <Column gap={4}>
        <AppText variant="footnoteStrong" color="primaryText">
          {formatDateWithWeekday(storedEntry?.localDate ?? today)}
        </AppText>
        <AppText variant={form.prompt === null ? 'title' : 'subheading'} role="heading">
          {getEntryTitle(form)}
        </AppText>
      </Column>
      {form.notices}
      <EntryField form={form} />
      {!storedEntry && !form.hasText && options.prompt === null && (
        <PromptPicker
          hasPrompt={form.prompt !== null}
          onSelect={(prompt) => form.setValues({ prompt })}
        />
      )}
      {storedEntry && (
        <DeleteButton recordName="entry" variant="plain" onDelete={form.deleteEntry} />
      )}
    </Page>
  );
}

export function JournalEditorScreen({ route: { params } }: ScreenProps<'JournalEditor'>) {
  const { entryId, prompt, openCount, openEntry } = useCurrentEntry({
    entryId: params?.entryId,
    prompt: params?.prompt ?? null,
  });
  return (
    <RecordLoader key={openCount} type="journalEntry" id={entryId}>
      {(entry) => (
        <EntryEditor storedEntry={entry} stepId={null} prompt={prompt} onContinue={openEntry} />
      )}
    </RecordLoader>
  );
}
