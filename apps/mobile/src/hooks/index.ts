export {
  DELETE_FAILED_MESSAGE,
  dismissToast,
  presentSaveFailure,
  presentSessionRetry,
  presentToast,
  SAVE_FAILED_MESSAGE,
} from './toast';
export { AccessModeContext, useAccessMode } from './useAccessMode';
export { useAnnouncement } from './useAnnouncement';
export { useAppStateListener } from './useAppStateListener';
export { useAsyncAction } from './useAsyncAction';
export { useCloseScreen } from './useCloseScreen';
export { useCommit } from './useCommit';
export { useCurrentHour } from './useCurrentHour';
export { useDebouncedValue } from './useDebouncedValue';
export { useIsAfterFirstFrame } from './useIsAfterFirstFrame';
export { useIsLocked } from './useIsLocked';
export { useIsScreenVisible } from './useIsScreenVisible';
export { useIsKeptAwake, useKeepAwake } from './useKeepAwake';
export { useOpenHelpNow } from './useOpenHelpNow';
export { useLockApp } from './useLockApp';
export { usePageBack } from './usePageBack';
export { usePagedQuery, type PageLoader } from './usePagedQuery';
export { usePendingShortcut } from './usePendingShortcut';
export { usePreferences } from './usePreferences';
export { useProfile } from './useProfile';
export { useRecords } from './useRecords';
export { useRepositoryQuery } from './useRepositoryQuery';
export { useSelfHarmCheck } from './useSelfHarmCheck';
export { FILE_FAILURE_MESSAGE, useSharing } from './useSharing';
export { useSettings } from './useSettings';
export { useTemplateRenderer } from './useTemplateRenderer';
