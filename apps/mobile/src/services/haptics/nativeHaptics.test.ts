import { createDevice } from '@test/doubles/device';

test('each cue triggers a distinct feedback type', () => {
  const { haptics } = createDevice('android');
  const { nativeHaptics } = jest.requireActual('./nativeHaptics');
  for (const cue of ['inhale', 'exhale', 'finish']) nativeHaptics.playCue(cue);

  const feedbackTypes = haptics.trigger.mock.calls.map(([type]) => type);
  expect(feedbackTypes).toEqual(['impactMedium', 'impactLight', 'notificationSuccess']);
});
