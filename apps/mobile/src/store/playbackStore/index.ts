export { createPlaybackStore, selectPlayback, type PlaybackStore } from './createPlaybackStore';
export { isPlaybackActive, type PlaybackSource, type PlaybackState } from './playbackState';
