import { isBlank } from '@linden/shared';

import { presentToast, useCommit } from '@/hooks';
import { useServices } from '@/store';

import { areTextsEqual, type EntryValues, type EntryWriter } from './entryWriter';
import { findOpenEditor } from './openEditors';

/** Returns a function that offers Undo for discarded values. It works after the editor has closed. */
export function useUndoOffer(writer: EntryWriter) {
  const { repository } = useServices();
  const commit = useCommit();

  /** Resolves to the message to show. */
  async function restoreValues(values: EntryValues, savedValues: EntryValues): Promise<string> {
    const editor = findOpenEditor(writer, savedValues)?.getState();
    if (editor && areTextsEqual(editor.values, savedValues)) {
      editor.setValues(values);
      // The editor reports a failure itself.
      await Promise.allSettled([editor.autosave()]);
      return 'Your words are back.';
    }

    let message = 'Your words are back in your journal.';
    await commit(async (cache) => {
      const storedEntry = await repository.journalEntry.get(writer.entryId);
      if (!editor && areTextsEqual(storedEntry ?? { text: '' }, savedValues)) {
        return writer.autosave.buildChanges(values, savedValues, cache);
      }
      message = 'That entry has changed, so your words are back as a separate entry.';
      return writer
        .createFurtherEntries(values)
        .map((record) => ({ operation: 'save', type: 'journalEntry', record }));
    });
    return message;
  }

  return (values: EntryValues, savedValues: EntryValues) => {
    function offerUndo(message: string) {
      const onPress = () =>
        void restoreValues(values, savedValues).then(presentToast, () =>
          offerUndo('That could not be undone. Please try again.')
        );
      presentToast(message, { id: writer.entryId, label: 'Undo', onPress });
    }

    offerUndo(isBlank(savedValues.text) ? 'Entry discarded.' : 'Changes discarded.');
  };
}
