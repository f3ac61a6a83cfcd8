export interface AudioTrack {
  play(startSec: number): void;
  seek(positionSec: number): void;
  getStatus(): Promise<{ positionSec: number; isPlaying: boolean }>;
  /** Stops playback and frees the player. There is no pause: iOS restarts paused players. */
  release(): void;
}

export interface AudioService {
  loadTrack(audioAsset: string): Promise<AudioTrack>;
}
