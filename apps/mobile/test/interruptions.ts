import { RECORD_TYPES } from '@linden/shared';
import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime, launchApp, setAppState } from './appDriver';
import { createFakeServices } from './fakeServices';

/** Relaunches on a snapshot taken before unmounting, because a killed process runs no cleanup. */
export async function killAndRelaunch({ repository }, relaunchTime = new Date()) {
  const services = createFakeServices();
  for (const type of RECORD_TYPES) {
    const records = await repository[type].list();
    await services.repository.applyChanges(
      records.map((record) => ({ operation: 'save', type, record }))
    );
  }
  screen.unmount();
  await advanceTime(0);
  jest.setSystemTime(relaunchTime);
  AppState.currentState = 'active';
  return launchApp(services);
}

/** Sends the app to the background, kills it there, and launches it again. */
export async function closeAndRelaunch(services, relaunchTime) {
  await setAppState('background');
  return killAndRelaunch(services, relaunchTime);
}

export function delayNextWrite({ repository }, delayMs) {
  const { applyChanges } = repository;
  jest.spyOn(repository, 'applyChanges').mockImplementationOnce(async (changes) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    await applyChanges(changes);
  });
}

/** Leaves the app in the background until returnTime. */
export async function leaveAndReturn(returnTime) {
  await setAppState('background');
  jest.setSystemTime(returnTime);
  await setAppState('active');
}
