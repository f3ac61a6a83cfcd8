import { createPlaybackItem } from '@linden/shared';
import { createFakeAudio } from '@test/fakeAudio';

import { createPlaybackStore, selectPlayback } from './createPlaybackStore';

const SOURCE = { id: 'first', firstItem: createPlaybackItem('lesson_here_in_this_room') };
const OTHER_SOURCE = { id: 'second', firstItem: createPlaybackItem('calm_five_senses') };
const { durationSec } = SOURCE.firstItem;

let audio;
let store;

beforeEach(() => {
  jest.useFakeTimers();
  audio = createFakeAudio();
  store = createPlaybackStore(audio);
});

afterEach(() => jest.clearAllTimers());

const getPlayback = () => selectPlayback(store.getState(), SOURCE);
const listPlayingFlags = () => audio.tracks.map((track) => track.isPlaying());
const advanceSeconds = (elapsedSec) => jest.advanceTimersByTimeAsync(elapsedSec * 1000);

function playForSeconds(elapsedSec, source = SOURCE) {
  store.play(source);
  return advanceSeconds(elapsedSec);
}

it('loads one track when play is called twice', async () => {
  store.play(SOURCE);
  await playForSeconds(1);

  expect(audio.tracks).toHaveLength(1);
});

it('pauses one playback at its position when another starts', async () => {
  await playForSeconds(5);

  await playForSeconds(1, OTHER_SOURCE);

  expect(listPlayingFlags()).toEqual([false, true]);
  expect(getPlayback()).toMatchObject({ status: 'paused', positionSec: 5 });
});

it('releases a track that loads after a pause, without playing it', async () => {
  store.play(SOURCE);
  store.pause(SOURCE);
  await advanceSeconds(1);

  expect(audio.tracks[0].play).not.toHaveBeenCalled();
  expect(audio.tracks[0].release).toHaveBeenCalledTimes(1);
});

it('plays only the latest of two overlapping loads', async () => {
  store.play(SOURCE);
  store.pause(SOURCE);
  await playForSeconds(1);

  expect(listPlayingFlags()).toEqual([false, true]);
});

it('ignores the failure of a superseded load', async () => {
  audio.loadTrack.mockImplementationOnce(
    () => new Promise((_resolve, reject) => setTimeout(reject, 500))
  );
  store.play(SOURCE);
  store.pause(SOURCE);
  await playForSeconds(1);

  expect(getPlayback().status).toBe('playing');
});

it('applies a seek made during the load', async () => {
  store.play(SOURCE);
  store.seekTo(SOURCE, 15);
  await advanceSeconds(0);

  expect(audio.tracks[0].play).toHaveBeenCalledWith(15);
});

it('ignores a status that was requested before a seek', async () => {
  await playForSeconds(1);
  // The synchronous advance leaves the poll's promise pending.
  jest.advanceTimersByTime(250);

  store.seekTo(SOURCE, 60);
  await advanceSeconds(0);

  expect(getPlayback().positionSec).toBe(60);
});

it('does not count a seek that the player applies late as active time', async () => {
  await playForSeconds(1);
  jest
    .spyOn(audio.tracks[0], 'getStatus')
    .mockResolvedValueOnce({ positionSec: 1, isPlaying: true });

  store.seekTo(SOURCE, 60);
  await advanceSeconds(1);

  expect(getPlayback().activeSec).toBe(2);
});

it('counts active time on the clock, whatever the speed', async () => {
  store.setSpeed(1.25);

  await playForSeconds(8);

  expect(getPlayback()).toMatchObject({ positionSec: 10, activeSec: 8 });
});

it('keeps polling after a status request that never resolves', async () => {
  await playForSeconds(1);
  jest.spyOn(audio.tracks[0], 'getStatus').mockReturnValueOnce(new Promise(() => {}));

  await advanceSeconds(1);

  expect(getPlayback().positionSec).toBe(2);
});

it('clamps a seek to the start', async () => {
  await playForSeconds(5);

  store.seekTo(SOURCE, -10);

  expect(await audio.tracks[0].getStatus()).toEqual({ positionSec: 0, isPlaying: true });
});

it('ends when a seek passes the duration', async () => {
  await playForSeconds(1);

  store.seekTo(SOURCE, durationSec + 1);

  expect(getPlayback()).toMatchObject({ status: 'ended', positionSec: durationSec });
  expect(audio.tracks[0].release).toHaveBeenCalledTimes(1);
});

it.each([
  [0.5, 'ended'],
  [3, 'paused'],
])(
  'treats a late completion %d s before the duration as %s',
  async (remainingSec, expectedStatus) => {
    store.seekTo(SOURCE, durationSec - remainingSec);
    await playForSeconds(0);
    const [, { onStop }] = audio.loadTrack.mock.calls[0];

    audio.tracks[0].interrupt();
    await advanceSeconds(0.3);
    onStop('completed');
    await advanceSeconds(0);

    expect(getPlayback().status).toBe(expectedStatus);
  }
);

it.each([0.5, 30])(
  'starts no next item after an interruption %d s before the end',
  async (remainingSec) => {
    store.setNextItemSelector(SOURCE, () => OTHER_SOURCE.firstItem);
    store.seekTo(SOURCE, durationSec - remainingSec);
    await playForSeconds(0);

    audio.tracks[0].interrupt();
    await advanceSeconds(5);

    expect(listPlayingFlags()).toEqual([false]);
    expect(getPlayback().status).toBe('paused');
  }
);

it('replays from the start after the end', async () => {
  store.seekTo(SOURCE, durationSec - 2);
  await playForSeconds(3);

  await playForSeconds(0);

  expect(audio.tracks[1].play).toHaveBeenCalledWith(0);
});
