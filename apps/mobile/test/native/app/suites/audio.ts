import { advanceTime, openStep, pressControl, setAppState } from '@test/appDriver';
import { screen } from '@testing-library/react-native';

import { device, emitEvent, isAndroid, launchPhone, leaveApp } from '../phoneDriver';

const { sound } = device;

async function playForSeconds(durationSec) {
  await pressControl('Play');
  sound.advancePlayback(durationSec);
  await advanceTime(500);
}

async function ignoreCall() {
  sound.beginInterruption();
  await advanceTime(2000);
  sound.endInterruption();
}

async function answerCall() {
  sound.beginInterruption();
  await leaveApp();
  sound.endInterruption();
  await setAppState('active');
}

async function unplugHeadphones() {
  if (isAndroid) {
    await emitEvent('audioBecomingNoisy');
  } else {
    // iOS pauses the player, and the library takes the route change for an interruption's end.
    sound.beginInterruption();
    sound.endInterruption();
  }
}

test.each([
  ['an unanswered call', ignoreCall],
  ['an answered call', answerCall],
  ['unplugging headphones', unplugHeadphones],
])('after %s, a recording stays silent until Play resumes it', async (_name, interrupt) => {
  await launchPhone();
  await openStep('L1S2');
  await playForSeconds(40);
  expect(sound.countPlayingPlayers()).toBe(1);

  await interrupt();
  await advanceTime(2000);
  expect(sound.countPlayingPlayers()).toBe(0);

  await playForSeconds(5);
  expect(screen.getByText('0:45')).toBeVisible();
});

test('the screen can sleep again after an unanswered call', async () => {
  await launchPhone();
  await openStep('L1S2');
  await playForSeconds(40);
  device.keepAwake.deactivateKeepAwake.mockClear();

  await ignoreCall();

  expect(device.keepAwake.deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
