export { ExportJournalRow } from './ExportJournalRow';
export { JournalEditorScreen } from './JournalEditorScreen';
export { JournalScreen } from './JournalScreen';
export { JournalStep } from './JournalStep';
export { EntryRow } from './list/EntryRow';
export { PromptChoices } from './PromptChoices';
