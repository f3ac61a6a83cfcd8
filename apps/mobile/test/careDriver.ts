import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { advanceTime, pressControls } from './appDriver';

const openTopic = () => pressControls(/^Find support/, 'Anxiety and depression');

export async function openDoctorNotes(...names) {
  await openTopic();
  await pressControls(/^A note for my doctor/, ...names);
}

export async function openNotEased(...names) {
  await openTopic();
  await pressControls(/^When it has not eased/, ...names);
}

export function skipQuestions(count) {
  return pressControls(...Array(count).fill('Skip'));
}

/** Call before launching. Returns a function that presses Android's Back. */
export function simulateSystemBack() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return async () => {
    act(() => void [...listeners].reverse().some((listener) => listener()));
    await advanceTime(0);
  };
}
