export * from './flowers';
export * from './objects';
export * from './outdoors';
export * from './plants';
export * from './primitives';
export * from './room';
export * from './sky';
export * from './trees';
