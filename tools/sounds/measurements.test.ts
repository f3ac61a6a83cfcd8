import { extractSeam, measureLevelRangeDb, measureMaxStepDbfs } from './measurements';
import { createRandom } from './random';
import { renderSamples } from './signal';

it('measures no level range in steady noise', () => {
  const random = createRandom(1);
  expect(measureLevelRangeDb(renderSamples(40, () => random(-1, 1)))).toBe(0);
});

it('measures a 20 dB range when the amplitude changes tenfold', () => {
  expect(measureLevelRangeDb(renderSamples(40, (timeSec) => (timeSec < 20 ? 1 : 0.1)))).toBe(20);
});

it('measures a discontinuity between two files', () => {
  const seam = extractSeam(
    renderSamples(1, () => 0.1),
    renderSamples(1, () => 0)
  );
  expect(measureMaxStepDbfs(seam)).toBe(-20);
});
