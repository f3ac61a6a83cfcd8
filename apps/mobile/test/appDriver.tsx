import { getLesson, getStep } from '@linden/shared';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/App';

import { createFakeServices } from './fakeServices';
import { DEFAULT_PROFILE } from './fixtures/defaultProfile';
import { buildSaveChanges } from './fixtures/records';

/** Friday 8 January 2027, 10:00 local time. */
const START_TIME = new Date(2027, 0, 8, 10);

const appStateListeners = new Set();

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: START_TIME });
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the app on the given services: a fresh install by default, or a relaunch. */
export async function launchApp(services = createFakeServices()) {
  render(<App services={services} />);
  await advanceTime(0);
  return services;
}

/** Renders the app at Home, with a profile and the given lists of records already stored. */
export async function launchWithRecords(recordLists = {}, services = createFakeServices()) {
  await services.repository.applyChanges(
    buildSaveChanges({ profile: [DEFAULT_PROFILE], ...recordLists })
  );
  return launchApp(services);
}

/** Presses the visible control whose accessible name matches. */
export async function pressControl(name) {
  fireEvent.press(screen.getByLabelText(name));
  await advanceTime(0);
}

export async function pressControls(...names) {
  for (const name of names) await pressControl(name);
}

let touchTimestamp = 0;

/** Taps one screen position twice, intervalMs apart. The second tap lands on secondName. */
export async function doubleTap(firstName, secondName, intervalMs = 200) {
  touchTimestamp += 1000;
  for (const name of [firstName, secondName]) {
    touchTimestamp += intervalMs;
    fireEvent.press(screen.getByLabelText(name), {
      timeStamp: touchTimestamp,
      nativeEvent: { pageX: 100, pageY: 400 },
    });
    await advanceTime(0);
  }
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  act(() => [...appStateListeners].forEach((listener) => listener(appState)));
  await advanceTime(0);
}

export async function openStep(stepId) {
  const step = getStep(stepId);
  await pressControl('Lessons');
  await pressControl(new RegExp(`^Lesson ${getLesson(step.lessonId).order},`));
  fireEvent.press(screen.getByText(step.title));
  await advanceTime(0);
}

export function failNextWrite({ repository }) {
  jest
    .spyOn(repository, 'applyChanges')
    .mockRejectedValueOnce(new Error('Injected write failure.'));
}
