export interface TrackStatus {
  /** iOS returns to 0 at the end. An interrupted track keeps its position. */
  positionSec: number;
  isPlaying: boolean;
}

/** Plays once. There is no pause, because both platforms restart a paused player by themselves. */
export interface AudioTrack {
  play(startSec: number): void;
  seek(positionSec: number): void;
  /** Call it after play(): on Android it starts a player that is not playing. */
  setSpeed(speed: number): void;
  getStatus(): Promise<TrackStatus>;
  /** Stops playback and frees the player. */
  release(): void;
}

/** Android also reports a playback error as 'completed'. */
export type StopReason = 'completed' | 'interrupted';

export interface TrackOptions {
  /** True to play over other apps' audio, false to stop it. */
  mixesWithOthers: boolean;
  /** Called when the track stops by itself. Not every stop is reported, so poll getStatus too. */
  onStop: (reason: StopReason) => void;
}

export interface AudioService {
  loadTrack(audioAsset: string, options: TrackOptions): Promise<AudioTrack>;
}
