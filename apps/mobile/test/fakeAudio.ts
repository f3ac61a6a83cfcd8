import { getRecordingTiming } from '@linden/shared';

/** Plays against the clock, so fake timers advance it. */
function createFakeTrack(audioAsset) {
  const { durationSec } = getRecordingTiming(audioAsset);
  let offsetSec = 0;
  let startedAtMs = null;

  const getPositionSec = () =>
    Math.min(
      durationSec,
      offsetSec + (startedAtMs === null ? 0 : (Date.now() - startedAtMs) / 1000)
    );
  const isPlaying = () => startedAtMs !== null && getPositionSec() < durationSec;

  function stopPlayback() {
    offsetSec = getPositionSec();
    startedAtMs = null;
  }

  return {
    audioAsset,
    play: jest.fn((startSec) => {
      offsetSec = startSec;
      startedAtMs = Date.now();
    }),
    seek(positionSec) {
      offsetSec = positionSec;
      startedAtMs &&= Date.now();
    },
    getStatus: async () => ({ positionSec: getPositionSec(), isPlaying: isPlaying() }),
    release: jest.fn(stopPlayback),
    isPlaying,
    /** Simulates an incoming call. */
    interrupt: stopPlayback,
  };
}

export function createFakeAudio() {
  const tracks = [];
  return {
    tracks,
    loadTrack: jest.fn(async (audioAsset) => {
      tracks.push(createFakeTrack(audioAsset));
      return tracks.at(-1);
    }),
  };
}
