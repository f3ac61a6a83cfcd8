export type { CachedRecordType, ChangeFactory, RecordCache } from './recordStore';
export { StoreProvider, useRecordStore, useServices, useTransientStore } from './StoreContext';
