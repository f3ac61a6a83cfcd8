import fc from 'fast-check';

import { getRevealOffset } from './getRevealOffset';

const VIEWPORT = { top: 1000, height: 400 };

test.each([
  ['leaves a visible target alone', { top: 1350, height: 50 }, 1000],
  ['scrolls down only as far as needed', { top: 1400, height: 50 }, 1066],
  ['scrolls up past the target, to show what precedes it', { top: 500, height: 50 }, 340],
  ['shows the start of a target taller than the viewport', { top: 1200, height: 900 }, 1200],
])('%s', (_name, target, expectedOffset) => {
  expect(getRevealOffset(VIEWPORT, target)).toBe(expectedOffset);
});

test('shows every target that fits', () => {
  const span = fc.record({ top: fc.nat(3000), height: fc.nat(800) });
  fc.assert(
    fc.property(span, span, (viewport, target) => {
      fc.pre(target.height <= viewport.height);
      const offset = getRevealOffset(viewport, target);
      return offset <= target.top && target.top + target.height <= offset + viewport.height;
    }),
    { seed: 1 }
  );
});
