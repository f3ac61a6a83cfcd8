import { getRecordingTiming } from '@linden/shared';

/** Plays against the clock, so fake timers advance it. Its end shows only in getStatus. */
function createFakeTrack(audioAsset, { mixesWithOthers }) {
  const { durationSec } = getRecordingTiming(audioAsset);
  let offsetSec = 0;
  let startedAtMs = null;
  let speed = 1;

  const getPositionSec = () =>
    Math.min(
      durationSec,
      offsetSec + (startedAtMs === null ? 0 : ((Date.now() - startedAtMs) / 1000) * speed)
    );
  const isPlaying = () => startedAtMs !== null && getPositionSec() < durationSec;

  function seek(positionSec) {
    offsetSec = positionSec;
    startedAtMs &&= Date.now();
  }

  function stopPlayback() {
    offsetSec = getPositionSec();
    startedAtMs = null;
  }

  return {
    audioAsset,
    mixesWithOthers,
    play: jest.fn((startSec) => {
      offsetSec = startSec;
      startedAtMs = Date.now();
    }),
    seek,
    setSpeed(nextSpeed) {
      seek(getPositionSec());
      speed = nextSpeed;
    },
    getStatus: async () => ({ positionSec: getPositionSec(), isPlaying: isPlaying() }),
    release: jest.fn(stopPlayback),
    isPlaying,
    getRemainingMs: () => Math.ceil(((durationSec - getPositionSec()) / speed) * 1000),
    /** Simulates an incoming call. */
    interrupt: stopPlayback,
  };
}

export function createFakeAudio() {
  const tracks = [];
  return {
    tracks,
    loadTrack: jest.fn(async (audioAsset, options) => {
      tracks.push(createFakeTrack(audioAsset, options));
      return tracks.at(-1);
    }),
  };
}
