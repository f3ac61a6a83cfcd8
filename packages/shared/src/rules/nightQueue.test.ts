import fc from 'fast-check';

import { NIGHT_PRACTICES } from '../content';
import { NIGHT_SOUNDS } from '../recordings';
import { planNightQueue } from './nightQueue';
import { createPlaybackItem, getPlayingTimeSec } from './playbackItem';

const RECORDING_ASSETS = NIGHT_PRACTICES.map(({ audioAsset }) => audioAsset);
const LOOP_ASSETS = NIGHT_SOUNDS.map(({ loopAsset }) => loopAsset);
const [SOUND] = NIGHT_SOUNDS;

const requests = fc.record({
  playedAssets: fc.tuple(fc.constantFrom(...RECORDING_ASSETS, ...LOOP_ASSETS)),
  remainingSec: fc.integer({ min: 0, max: 90 * 60 }),
  soundId: fc.constantFrom(null, null, null, ...NIGHT_SOUNDS.map(({ id }) => id)),
  speed: fc.constantFrom(0.8, 1, 1.25),
});

function assertForEveryPlan(assertPlan) {
  const property = fc.property(requests, (request) => assertPlan(planNightQueue(request), request));
  fc.assert(property, { seed: 1, numRuns: 500 });
}

it('ends within three minutes of the time to fill', () => {
  assertForEveryPlan((queue, { remainingSec, speed }) => {
    const totalSec = queue.reduce((sum, item) => sum + getPlayingTimeSec(item, speed), 0);
    expect(Math.abs(totalSec - remainingSec)).toBeLessThanOrEqual(180);
  });
});

it('never ends on a loop, which has no fade', () => {
  assertForEveryPlan((queue, { playedAssets }) => {
    expect(LOOP_ASSETS).not.toContain(queue.at(-1)?.audioAsset ?? playedAssets[0]);
  });
});

it('gives the same remainder when it is planned again after an item', () => {
  assertForEveryPlan(([first, ...rest], request) => {
    fc.pre(first !== undefined);
    const playedAssets = [...request.playedAssets, first.audioAsset];
    const remainingSec = request.remainingSec - getPlayingTimeSec(first, request.speed);
    expect(planNightQueue({ ...request, playedAssets, remainingSec })).toEqual(rest);
  });
});

it.each(RECORDING_ASSETS)('after %s, repeats no recording until all have played', (firstAsset) => {
  const remainingSec = 90 * 60 - createPlaybackItem(firstAsset).durationSec;
  const queue = planNightQueue({
    playedAssets: [firstAsset],
    remainingSec,
    soundId: null,
    speed: 1,
  });

  const assets = [firstAsset, ...queue.map(({ audioAsset }) => audioAsset)].slice(
    0,
    RECORDING_ASSETS.length
  );
  expect(assets).toEqual([...new Set(assets)]);
});

it('follows a loop with its ending even when the time has run out', () => {
  const request = { playedAssets: [SOUND.loopAsset], remainingSec: -600, soundId: null, speed: 1 };

  expect(planNightQueue(request)).toMatchObject([{ audioAsset: SOUND.endingAsset }]);
});
