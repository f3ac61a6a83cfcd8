import { getBreathingPhase } from './breathingPhase';

test.each([
  [0, { name: 'inhale', durationSec: 4, elapsedSec: 0 }],
  [3, { name: 'inhale', durationSec: 4, elapsedSec: 3 }],
  [4, { name: 'exhale', durationSec: 6, elapsedSec: 0 }],
  [9, { name: 'exhale', durationSec: 6, elapsedSec: 5 }],
  [10, { name: 'inhale', durationSec: 4, elapsedSec: 0 }],
])('second %i of 4-6 is %j', (elapsedSec, expected) => {
  expect(getBreathingPhase('4-6', { durationSec: 120, elapsedSec })).toEqual(expected);
});

test.each([180, 300])('%i seconds of 4-4 end with an exhale and four of rest', (durationSec) => {
  const lastPhaseNames = [5, 4, 3, 2, 1].map(
    (remainingSec) =>
      getBreathingPhase('4-4', { durationSec, elapsedSec: durationSec - remainingSec }).name
  );
  expect(lastPhaseNames).toEqual(['exhale', 'rest', 'rest', 'rest', 'rest']);
});

test.each([
  [120, '4-4'],
  [120, '4-6'],
  [180, '4-6'],
  [300, '4-6'],
])('%i seconds of %s end on an exhale', (durationSec, pattern) => {
  const phase = getBreathingPhase(pattern, { durationSec, elapsedSec: durationSec - 1 });
  expect(phase.name).toBe('exhale');
});
