import {
  createJournalEntry,
  getFieldError,
  getInsertedText,
  isBlank,
  MAX_LENGTH,
  normalizeText,
  splitIntoChunks,
  toLocalDate,
  type JournalEntry,
} from '@linden/shared';
import { createStore, type StoreApi } from 'zustand';

import type { DiscardedEdit, EntryWriter } from './entryWriter';

interface EditorState {
  /** The entry as shown. Its text may be blank. */
  draft: JournalEntry;
  /** The entry as opened or last explicitly saved, which Discard restores. Null for a new entry. */
  savedEntry: JournalEntry | null;
  /** The last draft that autosave enqueued since savedEntry. */
  autosavedDraft: JournalEntry | null;
  hasAutosaveFailed: boolean;
  /** Input that was refused for exceeding the length limit. */
  overflowText: string | null;
  validationError: string | null;
  /** Stops input and autosave while the entry is being removed or replaced, and after a delete. */
  isSuspended: boolean;
  setText: (text: string) => void;
  setPrompt: (prompt: string | null) => void;
  clearOverflow: () => void;
  /** Never rejects. A failure sets hasAutosaveFailed. */
  autosaveDraft: () => Promise<void>;
  /** Resolves to false, and sets validationError, when the text is blank. */
  saveEntry: () => Promise<boolean>;
  /** Resolves to null when no text was removed. */
  discardChanges: () => Promise<DiscardedEdit | null>;
  deleteEntry: () => Promise<void>;
  /** Saves the draft, saves text as one or more new entries, and opens the last of them. */
  continueInNewEntry: (text: string) => Promise<void>;
}

export type EditorStore = StoreApi<EditorState>;

export function selectHasText({ draft }: EditorState): boolean {
  return !isBlank(draft.text);
}

export function selectHasUnsavedChanges(state: EditorState): boolean {
  const { draft, savedEntry, autosavedDraft } = state;
  if (autosavedDraft && autosavedDraft.text !== savedEntry?.text) return true;
  return savedEntry ? draft.text !== savedEntry.text : selectHasText(state);
}

export function selectIsEmptyNewEntry(state: EditorState): boolean {
  return state.savedEntry === null && !selectHasUnsavedChanges(state);
}

/** entry must be stored already, unless its text is blank. */
function getOpenedState(entry: JournalEntry) {
  return {
    draft: entry,
    savedEntry: isBlank(entry.text) ? null : entry,
    autosavedDraft: null,
    hasAutosaveFailed: false,
  };
}

export function createEditorStore(initialEntry: JournalEntry, writer: EntryWriter): EditorStore {
  return createStore<EditorState>((set, get) => {
    function updateDraft(changes: Partial<JournalEntry>) {
      const now = new Date();
      const draft = { ...get().draft, ...changes, updatedAt: now.toISOString() };
      // A new entry is dated from its first word, because an empty editor can stay open for days.
      if (selectIsEmptyNewEntry(get())) {
        draft.createdAt = draft.updatedAt;
        draft.localDate = toLocalDate(now);
      }
      set({ draft, validationError: null });
    }

    /** Leaves the editor suspended when write succeeds. */
    async function suspendAndWrite(write: () => Promise<void>) {
      set({ isSuspended: true });
      try {
        await write();
      } catch (error) {
        set({ isSuspended: false });
        throw error;
      }
    }

    return {
      ...getOpenedState(initialEntry),
      overflowText: null,
      validationError: null,
      isSuspended: false,

      setText(input) {
        const text = normalizeText(input);
        if (text.length <= MAX_LENGTH.journalText) updateDraft({ text });
        else set({ overflowText: getInsertedText(get().draft.text, text).trimStart() });
      },

      setPrompt: (prompt) => updateDraft({ prompt }),

      clearOverflow: () => set({ overflowText: null }),

      async autosaveDraft() {
        const { draft, savedEntry, autosavedDraft, hasAutosaveFailed, isSuspended } = get();
        const isStored = !hasAutosaveFailed && draft === (autosavedDraft ?? savedEntry);
        if (isSuspended || isStored || isBlank(draft.text)) return;
        set({ autosavedDraft: draft });
        await writer.saveEntries([draft]).then(
          () => set({ hasAutosaveFailed: false }),
          () => set({ hasAutosaveFailed: true })
        );
      },

      async saveEntry() {
        const { draft, savedEntry, isSuspended } = get();
        const validationError = getFieldError('journalText', draft.text);
        set({ validationError });
        if (isSuspended || validationError !== null) return false;
        if (draft === savedEntry) return true;

        await writer.saveEntries([draft]);
        if (get().draft === draft) {
          set(getOpenedState(draft));
          return true;
        }
        // The text changed during the write.
        set({ savedEntry: draft });
        return get().saveEntry();
      },

      async discardChanges() {
        const { draft, savedEntry, autosavedDraft } = get();
        await suspendAndWrite(() => writer.revertEntry(draft.id, savedEntry));
        // Marking the draft as autosaved stops the final autosave on unmount.
        set({ autosavedDraft: draft, hasAutosaveFailed: false, isSuspended: false });
        const entry = isBlank(draft.text) ? autosavedDraft : draft;
        return entry && { entry, savedEntry };
      },

      deleteEntry: () => suspendAndWrite(() => writer.deleteEntry(get().draft.id)),

      async continueInNewEntry(text) {
        const { draft } = get();
        // Distinct timestamps keep the entries in reading order.
        const newEntries = splitIntoChunks(text, MAX_LENGTH.journalText).map((chunk, index) =>
          createJournalEntry({ ...draft, text: chunk }, new Date(Date.now() + index + 1))
        );
        await suspendAndWrite(() => writer.saveEntries([draft, ...newEntries]));
        set({ ...getOpenedState(newEntries.at(-1) ?? draft), isSuspended: false });
      },
    };
  });
}
