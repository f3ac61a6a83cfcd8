export { appendNoteHistoryEntry, hasNoteHistoryEntry } from './noteHistory';
export * from './suggestion';
export * from './upcomingDate';
export * from './weeklyNote';
