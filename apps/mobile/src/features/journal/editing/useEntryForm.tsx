import {
  formatLocalDate,
  getDefaultReturnDate,
  getPromptKind,
  isBlank,
  readDraftFields,
  splitOverflow,
  toLocalDate,
  type JournalEntry,
} from '@linden/shared';
import { useState } from 'react';
import { useStore } from 'zustand';

import { DraftButton, DraftNotice, useDraft, useFormControls } from '@/components/forms';
import { dismissToast, presentToast } from '@/hooks';

import { createEntryWriter, ENTRY_SCHEMAS, getLastSaveKey, type EntryValues } from './entryWriter';
import { useOpenEditor } from './openEditors';
import type { EntryDefaults, EntryTarget } from './useCurrentEntry';
import { useUndoOffer } from './useUndoOffer';

export interface EntryFormOptions {
  /** Null for a new entry. */
  storedEntry: JournalEntry | null;
  /** Set when the editor is inside a lesson step. */
  stepId: string | null;
  defaults: EntryDefaults;
  /** Must replace this form with a new one for target. */
  onContinue: (target: EntryTarget) => void;
}

function getSavedMessage({ kind, returnDate }: EntryValues): string {
  return kind === 'selfLetter' && returnDate !== null && returnDate > toLocalDate(new Date())
    ? `Saved. It will come back on ${formatLocalDate(returnDate)}.`
    : 'Saved in your journal.';
}

function getInitialValues(entry: JournalEntry | null, defaults: EntryDefaults): EntryValues {
  if (entry) {
    const { text, prompt, kind, localDate, returnDate } = entry;
    return { text, prompt, kind, localDate, returnDate };
  }
  const { prompt = null, kind = getPromptKind(prompt), starter = '' } = defaults;
  const returnDate = getDefaultReturnDate(kind, toLocalDate(new Date()));
  return { text: starter, prompt, kind, localDate: null, returnDate };
}

/** The form of one entry. Its text stays in the store, so that a keystroke renders only the field. */
export function useEntryForm({ storedEntry, stepId, defaults, onContinue }: EntryFormOptions) {
  const [writer] = useState(() => createEntryWriter(storedEntry, stepId, defaults.starter ?? ''));
  const draftKey = getLastSaveKey(writer.entryId);
  const lastSave = useDraft(draftKey);
  const [offeredLastSave, setOfferedLastSave] = useState(lastSave);
  if (offeredLastSave && !lastSave) setOfferedLastSave(undefined);

  const values = getInitialValues(storedEntry, defaults);
  const { discardDialog, ...form } = useFormControls(
    {
      draftKey,
      schemas: ENTRY_SCHEMAS,
      values,
      // Changes from an earlier visit are in the entry already, so Back does not ask about them.
      cleanValues: values,
      savedValues: {
        ...values,
        text: storedEntry?.text ?? '',
        ...readDraftFields(ENTRY_SCHEMAS, offeredLastSave?.fields ?? {}),
      },
      autosave: writer.autosave,
    },
    { onDiscarded: useUndoOffer(writer) }
  );
  const { store } = form;
  useOpenEditor(writer, store, () => onContinue({ entryId: writer.entryId, defaults }));

  async function deleteEntry() {
    if (!(await form.remove(writer.buildDelete))) return;
    dismissToast(writer.entryId);
    presentToast('Entry deleted.');
  }

  /** Stores what refusedText adds to the entry as further entries, and opens the last of them. */
  async function continueInNewEntry(refusedText: string) {
    let lastEntryId: string | undefined;
    await form.finish((cache) => {
      const { values, savedValues } = store.getState();
      const { keptText, movedText } = splitOverflow(values.text, refusedText);
      const keptValues = isBlank(keptText) ? savedValues : { ...values, text: keptText };
      // The last save is still needed only if she has removed some of it.
      const lastSavedValues = keptText.includes(savedValues.text) ? keptValues : savedValues;
      const changes = writer.autosave.buildChanges(keptValues, lastSavedValues, cache);
      const newEntries = writer.createFurtherEntries({ ...values, text: movedText });
      lastEntryId = newEntries.at(-1)?.id;
      return [...changes, ...newEntries.flatMap((entry) => writer.buildRecordSave(entry, cache))];
    });
    const { prompt, kind } = store.getState().values;
    onContinue({ entryId: lastEntryId, defaults: { prompt, kind } });
  }

  function setPrompt(prompt: string | null) {
    const { kind, returnDate } = getInitialValues(null, { prompt });
    form.setValues({ prompt, kind, returnDate });
  }

  async function saveEntry(after: 'close' | 'stay') {
    const currentValues = store.getState().values;
    if (isBlank(currentValues.text) || writer.hasOwnText(currentValues.text)) {
      return form.save(writer.buildSave, { after, message: getSavedMessage(currentValues) });
    }
    presentToast('Please finish the sentence first. One word is enough.');
    return false;
  }

  return {
    ...form,
    entryId: writer.entryId,
    offersLastSave: offeredLastSave !== undefined,
    prompt: useStore(store, (state) => state.values.prompt),
    kind: useStore(store, (state) => state.values.kind),
    localDate: useStore(store, (state) => state.values.localDate ?? writer.getFirstDate()),
    returnDate: useStore(store, (state) => state.values.returnDate),
    hasText: useStore(store, (state) => writer.hasOwnText(state.values.text)),
    setPrompt,
    saveEntry,
    deleteEntry: () => void deleteEntry(),
    continueInNewEntry,
    notices: (
      <>
        {offeredLastSave && (
          <DraftNotice label="This has unsaved changes from" localDate={offeredLastSave.localDate}>
            <DraftButton label="Go back to what I last saved" onPress={() => void form.discard()} />
          </DraftNotice>
        )}
        {discardDialog}
      </>
    ),
  };
}

export type EntryForm = ReturnType<typeof useEntryForm>;
