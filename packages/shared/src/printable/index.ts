export * from './html';
export * from './printablePage';
