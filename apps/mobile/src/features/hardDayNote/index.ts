export { HardDayNoteButton, HardDayNoteCard } from './HardDayNoteOffers';
export { HardDayNoteSection } from './HardDayNoteSection';
export { useHardDayNote } from './useHardDayNote';
