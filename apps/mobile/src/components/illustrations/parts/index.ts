export * from './primitives';
export * from './sky';
export * from './trees';
