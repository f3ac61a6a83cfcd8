export * from './dayPlan';
export * from './dueAction';
export * from './importantDateLabels';
export * from './invitation';
export { appendNoteHistoryEntry, hasNoteHistoryEntry } from './noteHistory';
export * from './suggestion';
export * from './timelyCard';
export * from './upcomingDate';
export * from './weeklyNote';
