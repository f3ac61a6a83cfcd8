import { getRecordingTiming } from '@linden/shared';
import { createFakeServices } from '@test/fakeServices';

import { createPlaybackController } from './playbackController';

const AUDIO_ASSET = 'lesson_here_in_this_room';
const { durationSec } = getRecordingTiming(AUDIO_ASSET);

let audio;
let playback;

beforeEach(() => {
  jest.useFakeTimers();
  ({ audio } = createFakeServices());
  playback = createPlaybackController(audio, AUDIO_ASSET, 0);
});

afterEach(() => playback.pause());

function advanceSeconds(elapsedSec) {
  return jest.advanceTimersByTimeAsync(elapsedSec * 1000);
}

function playForSeconds(elapsedSec) {
  playback.play();
  return advanceSeconds(elapsedSec);
}

it('loads one track when play is called twice', async () => {
  playback.play();
  await playForSeconds(1);

  expect(audio.tracks).toHaveLength(1);
});

it('releases a track that loads after a pause, without playing it', async () => {
  playback.play();
  playback.pause();
  await advanceSeconds(1);

  expect(audio.tracks[0].play).not.toHaveBeenCalled();
  expect(audio.tracks[0].release).toHaveBeenCalledTimes(1);
});

it('plays only the latest of two overlapping loads', async () => {
  playback.play();
  playback.pause();
  await playForSeconds(1);

  expect(audio.tracks.map((track) => track.isPlaying())).toEqual([false, true]);
});

it('ignores the failure of a superseded load', async () => {
  audio.loadTrack.mockImplementationOnce(
    () => new Promise((_resolve, reject) => setTimeout(reject, 500))
  );
  playback.play();
  playback.pause();
  await playForSeconds(1);

  expect(playback.store.getState().status).toBe('playing');
});

it('applies a seek made during the load', async () => {
  playback.play();
  playback.seekBy(15);
  await advanceSeconds(0);

  expect(audio.tracks[0].play).toHaveBeenCalledWith(15);
});

it('ignores a status that was requested before a seek', async () => {
  await playForSeconds(1);
  // The synchronous advance leaves the poll's promise pending.
  jest.advanceTimersByTime(250);

  playback.seekTo(60);
  await advanceSeconds(0);

  expect(playback.store.getState().positionSec).toBe(60);
});

it('keeps polling after a status request that never resolves', async () => {
  await playForSeconds(1);
  jest.spyOn(audio.tracks[0], 'getStatus').mockReturnValueOnce(new Promise(() => {}));

  await advanceSeconds(1);

  expect(playback.store.getState().positionSec).toBe(2);
});

it('clamps a seek to the start', async () => {
  await playForSeconds(5);

  playback.seekBy(-15);

  expect(await audio.tracks[0].getStatus()).toEqual({ positionSec: 0, isPlaying: true });
});

it('ends when a seek passes the duration', async () => {
  await playForSeconds(1);

  playback.seekBy(durationSec);

  expect(playback.store.getState()).toMatchObject({ status: 'ended', positionSec: durationSec });
  expect(audio.tracks[0].release).toHaveBeenCalledTimes(1);
});

it.each([
  [0.5, 'ended'],
  [3, 'paused'],
])('treats a stop %d s before the duration as %s', async (remainingSec, expectedStatus) => {
  playback.seekTo(durationSec - remainingSec);
  await playForSeconds(0);

  audio.tracks[0].interrupt();
  await advanceSeconds(1);

  expect(playback.store.getState().status).toBe(expectedStatus);
});

it('replays from the start after the end', async () => {
  playback.seekTo(durationSec - 2);
  await playForSeconds(3);

  await playForSeconds(0);

  expect(audio.tracks[1].play).toHaveBeenCalledWith(0);
});

it('starts at 0 when initialPositionSec is at the end', () => {
  const { store } = createPlaybackController(audio, AUDIO_ASSET, durationSec);

  expect(store.getState().positionSec).toBe(0);
});
