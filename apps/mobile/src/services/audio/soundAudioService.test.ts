import { createDevice, PLATFORMS } from '@test/doubles/device';
import { TRACK_DURATION_SEC } from '@test/doubles/sound';

let device;
let audio;
let track;

async function loadTrackOn(os) {
  device = createDevice(os);
  audio = jest.requireActual('./soundAudioService').soundAudioService;
  track = await audio.loadTrack('body_scan');
}

async function advanceTime(durationSec) {
  await jest.advanceTimersByTimeAsync(0);
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 0.25) {
    device.sound.advancePlayback(0.25);
    await jest.advanceTimersByTimeAsync(250);
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(PLATFORMS)('on %s', (os) => {
  beforeEach(() => loadTrackOn(os));

  test('plays from startSec', async () => {
    track.play(40);
    await advanceTime(2);
    expect(await track.getStatus()).toEqual({ positionSec: 42, isPlaying: true });
  });

  test('requests exclusive playback', () => {
    expect(device.sound.state).toEqual({ category: 'Playback', mixWithOthers: false });
  });

  test('rejects a missing recording by name', async () => {
    await expect(audio.loadTrack('missing')).rejects.toThrow('audioAsset "missing"');
  });

  test.each([
    [-15, 0],
    [30, 30],
    [75, 59.9],
  ])('seek(%d) moves to %d', async (targetSec, expectedSec) => {
    track.play(10);
    await advanceTime(1);
    track.seek(targetSec);
    expect((await track.getStatus()).positionSec).toBeCloseTo(expectedSec);
  });

  test('reports the end without a completion callback', async () => {
    track.play(58);
    await advanceTime(3);
    expect(await track.getStatus()).toEqual({ positionSec: TRACK_DURATION_SEC, isPlaying: false });
  });

  test('stays stopped at its position after an interruption', async () => {
    track.play(39);
    await advanceTime(1);
    device.sound.beginInterruption();
    await advanceTime(1);
    device.sound.endInterruption();

    expect(device.sound.countPlayingPlayers()).toBe(0);
    expect(await track.getStatus()).toEqual({ positionSec: 40, isPlaying: false });
  });

  test('does not restart a finished track after an interruption', async () => {
    track.play(59);
    await advanceTime(2);
    device.sound.beginInterruption();
    device.sound.endInterruption();
    expect(device.sound.countPlayingPlayers()).toBe(0);
  });

  test('plays again after finishing', async () => {
    track.play(59);
    await advanceTime(2);
    track.play(0);
    await advanceTime(1);
    expect(await track.getStatus()).toEqual({ positionSec: 1, isPlaying: true });
  });

  test('a second play() replaces the first', async () => {
    track.play(0);
    await advanceTime(1);
    track.play(0);
    await advanceTime(1);
    expect(device.sound.countLoadedPlayers()).toBe(1);
  });

  test('stops when the app enters the background', async () => {
    track.play(0);
    await advanceTime(1);
    device.setAppState('background');
    expect(device.sound.countLoadedPlayers()).toBe(0);
  });

  test('does not start in the background', async () => {
    device.setAppState('background');
    track.play(0);
    await advanceTime(1);
    expect(device.sound.countLoadedPlayers()).toBe(0);
  });

  test('release() frees a track that never played', () => {
    track.release();
    expect(device.sound.countLoadedPlayers()).toBe(0);
  });

  test('release() during a load frees the player when it arrives', async () => {
    track.play(59);
    await advanceTime(2);
    track.play(0);
    track.release();
    await advanceTime(1);
    expect(device.sound.countLoadedPlayers()).toBe(0);
  });

  test('getStatus() keeps the last position when release() overtakes it', async () => {
    track.play(10);
    await advanceTime(1);
    const statusPromise = track.getStatus();
    track.release();
    expect(await statusPromise).toEqual({ positionSec: 11, isPlaying: false });
  });
});

test('iOS does not resume after an interruption shorter than the poll interval', async () => {
  await loadTrackOn('ios');
  track.play(0);
  await advanceTime(1);
  device.sound.beginInterruption();
  device.sound.endInterruption();
  expect(device.sound.countPlayingPlayers()).toBe(0);
});

test('Android stops when headphones are disconnected', async () => {
  await loadTrackOn('android');
  track.play(0);
  await advanceTime(1);
  device.emitEvent('audioBecomingNoisy');
  expect(device.sound.countPlayingPlayers()).toBe(0);
});
