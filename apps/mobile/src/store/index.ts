export {
  isPlaybackActive,
  selectPlayback,
  type PlaybackSource,
  type PlaybackState,
} from './playbackStore';
export type { RecordCache } from './recordCache';
export type { ChangeFactory } from './recordStore';
export {
  StoreProvider,
  usePhraseChecker,
  usePlaybackStore,
  useRecordStore,
  useServices,
  useTransientStore,
} from './StoreContext';
export { createWriteQueue } from './writeQueue';
