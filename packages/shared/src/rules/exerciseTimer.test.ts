import fc from 'fast-check';

import { advanceTimer, pauseTimer, resumeTimer, startTimer } from './exerciseTimer';

test('counts whole seconds from the start', () => {
  expect(advanceTimer(startTimer(120, 500), 31_499)).toMatchObject({
    status: 'running',
    elapsedSec: 30,
  });
});

test('returns the same object within one second', () => {
  const timer = startTimer(120, 0);
  expect(advanceTimer(timer, 999)).toBe(timer);
});

test('a late tick finishes at exactly durationSec', () => {
  expect(advanceTimer(startTimer(120, 0), 125_000)).toMatchObject({
    status: 'finished',
    elapsedSec: 120,
  });
});

test('a finished timer cannot be restarted by pausing and resuming', () => {
  const timer = advanceTimer(startTimer(120, 0), 120_000);
  expect(resumeTimer(pauseTimer(timer), 130_000)).toBe(timer);
});

test('paused time never counts', () => {
  const anyInterval = fc.record({ activeSec: fc.nat(20), pausedMs: fc.nat() });
  fc.assert(
    fc.property(fc.array(anyInterval, { maxLength: 10 }), (intervals) => {
      let nowMs = 0;
      let timer = startTimer(300, nowMs);
      for (const { activeSec, pausedMs } of intervals) {
        nowMs += activeSec * 1000;
        timer = pauseTimer(advanceTimer(timer, nowMs));
        nowMs += pausedMs;
        timer = resumeTimer(advanceTimer(timer, nowMs), nowMs);
      }
      expect(timer.elapsedSec).toBe(intervals.reduce((sum, { activeSec }) => sum + activeSec, 0));
    }),
    { seed: 1 }
  );
});
