export * from './countries';
export * from './formatTaskList';
export * from './homeOffer';
export * from './labels';
export * from './questions';
export * from './taskList';
export type * from './types';
