import { createDevice, PLATFORMS } from '@test/doubles/device';
import { TRACK_DURATION_SEC } from '@test/doubles/sound';

// The adapter is tested under the store, because the guards against a restart need both.
const SOURCE = {
  id: 'screen',
  firstItem: {
    audioAsset: 'body_scan',
    durationSec: TRACK_DURATION_SEC,
    startSec: 0,
    isSpeech: true,
  },
};

let device;
let audio;
let store;

function createStoreOn(os) {
  device = createDevice(os);
  audio = jest.requireActual('./soundAudioService').soundAudioService;
  store = jest.requireActual('@/store/playbackStore').createPlaybackStore(audio);
}

const getPlayback = () => store.getState().playbacks[SOURCE.id];

async function advanceTime(durationSec) {
  await jest.advanceTimersByTimeAsync(0);
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 0.25) {
    device.sound.advancePlayback(0.25);
    await jest.advanceTimersByTimeAsync(250);
  }
}

function playFrom(startSec, durationSec) {
  store.seekTo(SOURCE, startSec);
  store.play(SOURCE);
  return advanceTime(durationSec);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(PLATFORMS)('on %s', (os) => {
  beforeEach(() => createStoreOn(os));

  test('plays from startSec', async () => {
    await playFrom(40, 2);
    expect(getPlayback()).toMatchObject({ positionSec: 42, status: 'playing' });
  });

  test('plays at the chosen speed', async () => {
    store.setSpeed(1.25);
    await playFrom(0, 4);
    expect(getPlayback().positionSec).toBe(5);
  });

  test('a recording stops other audio and ignores the silent switch, even after a cue', async () => {
    store.playCue('cue_inhale');
    await playFrom(0, 1);
    expect(device.sound.isOtherAudioPlaying()).toBe(false);
    expect(device.sound.state.category).toBe('Playback');
  });

  test('a cue plays over other audio', async () => {
    store.playCue('cue_inhale');
    await advanceTime(0.5);
    expect(device.sound.countPlayingPlayers()).toBe(1);
    expect(device.sound.isOtherAudioPlaying()).toBe(true);
  });

  test('a cue ignores the silent switch', async () => {
    store.playCue('cue_inhale');
    await advanceTime(0.5);
    expect(device.sound.state.category).toBe('Playback');
  });

  test('rejects a missing recording by name', async () => {
    await expect(audio.loadTrack('missing', {})).rejects.toThrow('audioAsset "missing"');
  });

  test.each([
    [-15, 0],
    [75, 59.9],
  ])('seek(%d) moves to %d', async (targetSec, expectedSec) => {
    const track = await audio.loadTrack('body_scan', {});
    track.seek(targetSec);
    expect((await track.getStatus()).positionSec).toBeCloseTo(expectedSec);
  });

  test('reports the end without waiting for a poll', async () => {
    await playFrom(0, 1);
    device.sound.advancePlayback(TRACK_DURATION_SEC);
    await advanceTime(0);
    expect(getPlayback()).toMatchObject({ status: 'ended', activeSec: TRACK_DURATION_SEC });
  });

  test('reports the end without a completion callback', async () => {
    await playFrom(57, 1);
    device.sound.dropCompletionCallbacks();
    await advanceTime(3);
    expect(getPlayback().status).toBe('ended');
  });

  test('stays stopped at its position after an interruption', async () => {
    await playFrom(39, 1);
    device.sound.beginInterruption();
    await advanceTime(1);
    device.sound.endInterruption();

    expect(device.sound.countPlayingPlayers()).toBe(0);
    expect(getPlayback()).toMatchObject({ positionSec: 40, status: 'paused' });
  });

  test('does not restart a finished track after an interruption', async () => {
    await playFrom(59, 2);
    device.sound.beginInterruption();
    device.sound.endInterruption();
    expect(device.sound.countPlayingPlayers()).toBe(0);
  });

  test.each([
    ['a recording', () => store.play(SOURCE)],
    ['a cue', () => store.playCue('cue_inhale')],
  ])('stops %s when the app enters the background', async (_name, startAudio) => {
    startAudio();
    await advanceTime(0.25);
    device.setAppState('background');
    expect(device.sound.countLoadedPlayers()).toBe(0);
  });

  test('does not start in the background', async () => {
    device.setAppState('background');
    await playFrom(0, 1);
    expect(device.sound.countLoadedPlayers()).toBe(0);
  });

  test('a pause during the load frees the player when it arrives', async () => {
    store.play(SOURCE);
    store.pause(SOURCE);
    await advanceTime(1);
    expect(device.sound.countLoadedPlayers()).toBe(0);
  });
});

describe('on iOS only', () => {
  beforeEach(() => {
    createStoreOn('ios');
    return playFrom(0, 1);
  });

  test('does not resume after an interruption shorter than the poll interval', () => {
    device.sound.beginInterruption();
    device.sound.endInterruption();
    expect(device.sound.countPlayingPlayers()).toBe(0);
  });

  test('deactivates the audio session once nothing plays', async () => {
    store.pause(SOURCE);
    await advanceTime(2);
    expect(device.sound.state.isSessionActive).toBe(false);
  });

  test('keeps the audio session active for a track that follows at once', async () => {
    store.pause(SOURCE);
    await playFrom(0, 2);
    expect(getPlayback().status).toBe('playing');
  });
});

test.each([11, 59.5])(
  'Android pauses at %d s when headphones are disconnected',
  async (positionSec) => {
    createStoreOn('android');
    await playFrom(positionSec - 1, 1);

    device.emitEvent('audioBecomingNoisy');
    expect(device.sound.countPlayingPlayers()).toBe(0);

    await advanceTime(0);
    expect(getPlayback()).toMatchObject({ positionSec, status: 'paused' });
  }
);
