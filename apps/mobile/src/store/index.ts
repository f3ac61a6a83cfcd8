export type { RecordCache } from './recordCache';
export type { ChangeFactory } from './recordStore';
export { StoreProvider, useRecordStore, useServices, useTransientStore } from './StoreContext';
