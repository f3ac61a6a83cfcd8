export * from './desk';
export * from './garden';
export * from './kitchen';
export * from './rooms';
export * from './water';
export * from './woodland';
