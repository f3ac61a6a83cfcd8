export { Caption } from './Caption';
export { PLAYER_MAX_SCALE, PlayerChip } from './PlayerChip';
export { PlayerControls } from './PlayerControls';
export { Transcript } from './Transcript';
export {
  useHasStarted,
  usePlayback,
  usePlaybackSpeed,
  usePlaybackState,
  type Playback,
} from './usePlayback';
export { useRecordedPlayback, type RecordedPlayback } from './useRecordedPlayback';
