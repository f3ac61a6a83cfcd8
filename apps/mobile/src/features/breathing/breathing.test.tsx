import { CALM_PRACTICES, EMERGENCY_SIGNS_TEXT } from '@linden/shared';
import { leaveAndReturn } from '@test/interruptions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  failNextWrite,
  launchWithRecords,
  openStep,
  pressControl,
  setAppState,
} from '@test/appDriver';
import { DEFAULT_PROFILE } from '@test/fixtures/defaultProfile';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function startFromCalmNow(optionLabels = [], profileOverrides = {}) {
  const services = await launchWithRecords({
    profile: [{ ...DEFAULT_PROFILE, ...profileOverrides }],
  });
  for (const label of ['Calm now', 'Change', ...optionLabels, 'Start']) await pressControl(label);
  return services;
}

/** React renders once per advanceTime call, and every phase lasts a multiple of two seconds. */
async function advanceThroughPhases(durationSec) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 2) await advanceTime(2000);
}

function listVibrations({ haptics }) {
  return haptics.playCue.mock.calls.flat();
}

function listPlayedRecordings({ audio }) {
  return audio.tracks.flatMap((track) => track.play.mock.calls.map(() => track.audioAsset));
}

describe('the Calm now sheet', () => {
  test('selects 2 minutes of 4-6 at first', async () => {
    await launchWithRecords();
    await pressControl('Calm now');
    await pressControl('Change');

    expect(screen.getByLabelText('2 minutes')).toBeChecked();
    expect(screen.getByLabelText(/^4-6/)).toBeChecked();
  });

  test('selects the settings last used', async () => {
    await startFromCalmNow(['5 minutes', /^4-4/, 'Vibration']);
    await pressControl('Stop');
    await pressControl('Calm now');
    await pressControl('Change');

    expect(screen.getByLabelText('5 minutes')).toBeChecked();
    expect(screen.getByLabelText(/^4-4/)).toBeChecked();
    expect(screen.getByLabelText('Vibration')).toBeChecked();
  });

  test('shows no settings until Change', async () => {
    await launchWithRecords();
    await pressControl('Calm now');

    expect(screen.getByText('Breathe gently for 2 minutes')).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  test('has no link to What helps me while locked', async () => {
    await launchWithRecords({ profile: [{ ...DEFAULT_PROFILE, lockEnabled: true }] });
    await pressControl('Calm now');

    expect(screen.queryByLabelText('What helps me')).toBeNull();
  });

  test('names the signs that need an emergency call', async () => {
    await launchWithRecords();
    await pressControl('Calm now');

    expect(screen.getByText(EMERGENCY_SIGNS_TEXT)).toBeOnTheScreen();
  });

  test.each(CALM_PRACTICES)('plays $title at once', async ({ title, audioAsset }) => {
    const services = await launchWithRecords();
    await pressControl('Calm now');
    await pressControl(title);

    expect(listPlayedRecordings(services)).toEqual([audioAsset]);
  });

  test('reaches the first inhale in two taps while a write is still pending', async () => {
    const { repository } = await launchWithRecords();
    jest.spyOn(repository, 'applyChanges').mockReturnValue(new Promise(() => {}));
    await pressControl('Calm now');
    await pressControl('Start');

    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  });
});

describe('the stored session', () => {
  test('is complete when the countdown reaches 0:00', async () => {
    const { repository } = await startFromCalmNow();
    await advanceTime(120_000);

    expect(screen.getByText('0:00')).toBeOnTheScreen();
    expect(await repository.exerciseSession.list()).toMatchObject([
      { kind: 'breathing', stepId: null, durationSec: 120, completed: true },
    ]);
    expect(await repository.stepProgress.list()).toEqual([]);
  });

  test('counts only active seconds when stopped early', async () => {
    const { repository } = await startFromCalmNow(['3 minutes']);
    await advanceTime(20_000);
    await pressControl('Pause');
    await advanceTime(60_000);
    await pressControl('Resume');
    await advanceTime(10_000);
    await pressControl('Stop');

    expect(await repository.exerciseSession.list()).toMatchObject([
      { durationSec: 30, completed: false },
    ]);
  });

  test('has the stepId when started from the lesson', async () => {
    const { repository } = await launchWithRecords();
    await openStep('L1S3');
    await pressControl('Start');
    await advanceTime(5000);
    await pressControl('Stop');

    expect(await repository.exerciseSession.list()).toMatchObject([{ stepId: 'L1S3' }]);
  });

  test('is single after a double tap on Start', async () => {
    const { repository } = await launchWithRecords();
    await pressControl('Calm now');
    const startButton = screen.getByLabelText('Start');
    act(() => {
      fireEvent.press(startButton);
      fireEvent.press(startButton);
    });
    await advanceTime(5000);
    await pressControl('Stop');

    expect(await repository.exerciseSession.list()).toHaveLength(1);
  });

  test('can be retried after a failed write', async () => {
    const services = await startFromCalmNow();
    await advanceTime(5000);
    failNextWrite(services);
    await pressControl('Stop');
    await pressControl('Try again');

    expect(await services.repository.exerciseSession.list()).toMatchObject([{ durationSec: 5 }]);
  });

  test('is not written from the lock screen, and neither are the settings', async () => {
    const { repository } = await startFromCalmNow(['3 minutes'], { lockEnabled: true });
    await advanceTime(5000);
    await pressControl('Stop');

    expect(await repository.exerciseSession.list()).toEqual([]);
    expect(await repository.preferences.list()).toEqual([]);
  });
});

describe('interruptions', () => {
  test.each(['inactive', 'background'])('app state %s at 1:10 pauses at 1:10', async (appState) => {
    const { repository } = await startFromCalmNow();
    await advanceTime(50_000);
    await setAppState(appState);
    await advanceTime(600_000);
    await setAppState('active');
    await advanceTime(5000);

    expect(screen.getByText('1:10')).toBeOnTheScreen();
    expect(screen.getByLabelText('Resume')).toBeOnTheScreen();
    expect(await repository.exerciseSession.list()).toMatchObject([
      { durationSec: 50, completed: false },
    ]);
  });

  test('opening Help now pauses', async () => {
    await startFromCalmNow();
    await advanceTime(10_000);
    await pressControl('Help now');
    await advanceTime(30_000);
    await pressControl('Back');

    expect(screen.getByText('1:50')).toBeOnTheScreen();
    expect(screen.getByLabelText('Resume')).toBeOnTheScreen();
  });

  test('a change of the system time does not move the countdown', async () => {
    await startFromCalmNow();
    jest.setSystemTime(Date.now() + 3_600_000);
    await advanceTime(1000);

    expect(screen.getByText('1:59')).toBeOnTheScreen();
  });

  test.each([
    ['finishing', () => advanceTime(120_000)],
    ['pausing', () => pressControl('Pause')],
    ['stopping', () => pressControl('Stop')],
  ])('the screen is kept awake until %s', async (_name, endExercise) => {
    const { keepAwake } = await startFromCalmNow();
    await advanceTime(20_000);
    expect(keepAwake.setEnabled).toHaveBeenLastCalledWith(true);

    await endExercise();
    expect(keepAwake.setEnabled).toHaveBeenLastCalledWith(false);
  });
});

describe('cues', () => {
  // Fake timers would otherwise run every animation frame.
  const startWithoutAnimation = (optionLabels) =>
    startFromCalmNow(optionLabels, { reduceMotion: true });

  test('two minutes of 4-6 vibrate for 24 phases and the ending, which is also spoken', async () => {
    const services = await startWithoutAnimation(['Vibration']);
    await advanceThroughPhases(124);

    const expectedPhases = Array(12).fill(['inhale', 'exhale']).flat();
    expect(listVibrations(services)).toEqual([...expectedPhases, 'finish']);
    expect(listPlayedRecordings(services)).toEqual(['cue_finish']);
  });

  test('with both options off, the only cue is the spoken ending', async () => {
    const services = await startWithoutAnimation();
    await advanceThroughPhases(124);
    await setAppState('background');
    await setAppState('active');

    expect(listVibrations(services)).toEqual([]);
    expect(listPlayedRecordings(services)).toEqual(['cue_finish']);
  });

  test('spoken cues follow the phases', async () => {
    const services = await startWithoutAnimation(['Spoken cues']);
    await advanceThroughPhases(10);

    expect(listPlayedRecordings(services)).toEqual(['cue_inhale', 'cue_exhale', 'cue_inhale']);
  });

  test('spoken cues mix with her own music', async () => {
    const { audio } = await startWithoutAnimation(['Spoken cues']);

    expect(audio.tracks).toMatchObject([{ mixesWithOthers: true }]);
  });

  test('Stop releases the recording that is playing', async () => {
    const { audio } = await startWithoutAnimation(['Spoken cues']);
    await pressControl('Stop');

    expect(audio.tracks[0].release).toHaveBeenCalled();
  });

  test('a recording that fails to load does not stop the exercise', async () => {
    const { audio } = await startWithoutAnimation(['Spoken cues']);
    audio.loadTrack.mockRejectedValue(new Error('Injected load failure.'));
    await advanceThroughPhases(10);

    expect(screen.getByText('1:50')).toBeOnTheScreen();
  });

  test('each phase is announced once', async () => {
    await startWithoutAnimation();
    await advanceThroughPhases(10);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
      'Breathe in',
      'Breathe out',
      'Breathe in',
    ]);
  });
});

describe('the visual guide', () => {
  test('is the circle by default', async () => {
    await startFromCalmNow();

    expect(screen.getByTestId('breathing-circle', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  test('is counting text under reduce motion', async () => {
    await startFromCalmNow([], { reduceMotion: true });
    await advanceTime(6000);

    expect(screen.queryByTestId('breathing-circle', INCLUDE_HIDDEN)).toBeNull();
    expect(screen.getByText('3', INCLUDE_HIDDEN)).toBeOnTheScreen();
    expect(screen.getByText('of 6', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });
});

test('breathing that is resumed on the next day counts each second once', async () => {
  const { repository } = await startFromCalmNow();
  await advanceTime(70_000);
  await leaveAndReturn(Date.now() + 86_400_000);

  await pressControl('Resume');
  await advanceTime(51_000);

  expect(await repository.exerciseSession.list()).toMatchObject([
    { durationSec: 70 },
    { durationSec: 50 },
  ]);
});
