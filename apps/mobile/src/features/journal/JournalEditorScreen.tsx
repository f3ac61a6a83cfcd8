import {
  getEntryTitle,
  getPromptKind,
  SELF_LETTER_PROMPT,
  type JournalEntry,
} from '@linden/shared';

import { RecordLoader } from '@/components/forms';
import {
  AppButton,
  AppText,
  Column,
  DeleteButton,
  Page,
  RowGroup,
  SwitchRow,
} from '@/components/ui';
import { useSettings } from '@/hooks';
import type { ScreenProps } from '@/types/routes';

import { EditorFooter } from './editing/EditorFooter';
import { EntryDayField, ReturnDayField } from './editing/EntryDays';
import { EntrySheet } from './editing/EntrySheet';
import { useCurrentEntry } from './editing/useCurrentEntry';
import { useEntryForm, type EntryForm, type EntryFormOptions } from './editing/useEntryForm';
import { PromptPicker } from './PromptPicker';

/** Adds an entry to Remembering, or takes it off that page without deleting it. */
function RememberingSwitch({ form, storedEntry }: { form: EntryForm; storedEntry: JournalEntry }) {
  const [{ isShown }] = useSettings('rememberingSettings');
  if (!isShown || form.kind === 'selfLetter' || form.kind === 'hardDayNote') return null;

  const isLetter = [storedEntry.kind, getPromptKind(storedEntry.prompt)].includes('partnerLetter');
  const rememberedKind = isLetter ? 'partnerLetter' : 'memory';
  return (
    <RowGroup>
      <SwitchRow
        label="Show in Remembering"
        isOn={form.kind !== 'entry'}
        onChange={(isOn) => form.setValues({ kind: isOn ? rememberedKind : 'entry' })}
      />
    </RowGroup>
  );
}

function EntryEditor(options: EntryFormOptions) {
  const { storedEntry, defaults } = options;
  const form = useEntryForm(options);
  const hasTitle = form.prompt !== null || form.kind !== 'entry';
  const offersIdeas = !storedEntry && !form.hasText && !defaults.prompt && !defaults.kind;

  return (
    <Page footer={<EditorFooter form={form} onSave={() => void form.saveEntry('close')} />}>
      {form.notices}
      <EntrySheet form={form}>
        {form.kind !== 'selfLetter' && <EntryDayField form={form} />}
        {hasTitle && (
          <AppText variant="bodyStrong" role="heading">
            {defaults.starter ? 'Tap below to finish the sentence' : getEntryTitle(form)}
          </AppText>
        )}
        {form.kind === 'selfLetter' && <ReturnDayField form={form} />}
      </EntrySheet>
      {offersIdeas && (
        <Column gap={4}>
          <PromptPicker hasPrompt={form.prompt !== null} onSelect={form.setPrompt} />
          {form.prompt === null && (
            <AppButton
              label={SELF_LETTER_PROMPT}
              icon="email-outline"
              variant="plain"
              onPress={() => form.setPrompt(SELF_LETTER_PROMPT)}
            />
          )}
        </Column>
      )}
      {storedEntry && (
        <Column gap={8}>
          <RememberingSwitch form={form} storedEntry={storedEntry} />
          <DeleteButton recordName="entry" variant="plain" onDelete={form.deleteEntry} />
        </Column>
      )}
    </Page>
  );
}

export function JournalEditorScreen({ route: { params = {} } }: ScreenProps<'JournalEditor'>) {
  const { entryId, defaults, openCount, openEntry } = useCurrentEntry({
    entryId: params.entryId,
    defaults: params,
  });
  return (
    <RecordLoader key={openCount} type="journalEntry" id={entryId}>
      {(entry) => (
        <EntryEditor storedEntry={entry} stepId={null} defaults={defaults} onContinue={openEntry} />
      )}
    </RecordLoader>
  );
}
