export { ExportJournalRow } from './ExportJournalRow';
export { JournalEditorScreen } from './JournalEditorScreen';
export { JournalScreen } from './JournalScreen';
export { JournalStep } from './JournalStep';
