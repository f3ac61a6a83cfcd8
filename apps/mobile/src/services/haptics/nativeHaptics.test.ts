import { createDevice } from '@test/doubles/device';

const CUES = ['inhale', 'exhale', 'finish'];

function playCues(os, cues) {
  const device = createDevice(os);
  const { nativeHaptics } = jest.requireActual('./nativeHaptics');
  for (const cue of cues) nativeHaptics.playCue(cue);
  return {
    androidPatterns: device.vibration.vibrate.mock.calls.map(([pattern]) => pattern),
    libraryPatterns: device.haptics.triggerPattern.mock.calls.map(([events]) => events),
  };
}

test('Android plays a distinct pattern for each cue', () => {
  expect(new Set(playCues('android', CUES).androidPatterns.map(String)).size).toBe(3);
});

test.each(CUES)('Android cannot classify the %s cue as touch feedback', (cue) => {
  const { androidPatterns, libraryPatterns } = playCues('android', [cue]);

  expect(libraryPatterns).toEqual([]);
  expect(androidPatterns[0].reduce((sum, durationMs) => sum + durationMs)).toBeGreaterThan(1000);
});

test('iOS starts each pulse after the previous one and its delay', () => {
  expect(playCues('ios', ['finish']).libraryPatterns[0]).toMatchObject([
    { type: 'continuous', time: 0, duration: 400 },
    { type: 'continuous', time: 700, duration: 400 },
    { type: 'continuous', time: 1400, duration: 400 },
  ]);
});
