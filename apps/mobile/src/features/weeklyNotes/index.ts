export { EarlierNotesScreen } from './EarlierNotesScreen';
export { WeeklyNoteCard } from './WeeklyNoteCard';
export { WeeklyNoteScreen } from './WeeklyNoteScreen';
export { WeeklyNoteSettings } from './WeeklyNoteSettings';
