export type * from './content/types';
export * from './records';
export * from './rules/localDate';
export * from './rules/reminders';
export * from './rules/search';
export * from './backup';
