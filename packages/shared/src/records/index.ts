export * from './fields';
export * from './identity';
export * from './parseRecord';
export * from './schemas';
export type * from './types';
