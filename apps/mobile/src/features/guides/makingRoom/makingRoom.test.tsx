import { getRecordingTiming, getStep, parseBackup } from '@linden/shared';
import {
  enterText,
  failNextWrite,
  launchWithRecords,
  openStep,
  pressControl,
  pressControls,
  setAppState,
} from '@test/appDriver';
import { listPlayingAssets, playForSeconds, skipTime } from '@test/audioDriver';
import backupV1 from '@test/fixtures/backup-v1.json';
import { buildRecord } from '@test/fixtures/records';
import { killAndRelaunch, leaveAndReturn } from '@test/interruptions';
import { screen } from '@testing-library/react-native';

const STEP = getStep('L5S2');
const PAST_END_SEC = Math.ceil(getRecordingTiming(STEP.audioAsset).durationSec);
const ELEVEN_DAYS_MS = 11 * 86_400_000;
const FAVORITES = [buildRecord('favoritePractice', { id: 'makingRoom' })];

const reopenStep = () => pressControl(new RegExp(`^${STEP.title}`));

async function playGuide(durationSec) {
  await pressControl('Sadness');
  await pressControl('6 out of 10');
  await playForSeconds(durationSec, 'Start the guide');
}

async function enterCustomEmotion(text) {
  await pressControl('My own word');
  await enterText('Your word for it', text);
}

function expectUnratedForm() {
  expect(screen.getByLabelText('Start the guide')).toBeOnTheScreen();
  expect(screen.getByLabelText('6 out of 10')).not.toBeChecked();
}

describe('making room step', () => {
  let services;

  beforeEach(async () => {
    services = await launchWithRecords();
    await openStep(STEP.id);
  });

  it('requires an emotion', async () => {
    await enterCustomEmotion('  ');
    await pressControl('6 out of 10');

    await pressControl('Start the guide');

    expect(screen.getByText(/Please choose a feeling/)).toBeOnTheScreen();
    expect(services.audio.tracks).toEqual([]);
  });

  it('requires the before rating', async () => {
    await pressControl('Numb');

    await pressControl('Start the guide');

    expect(screen.getByText(/Please choose a number/)).toBeOnTheScreen();
    expect(services.audio.tracks).toEqual([]);
  });

  it('stores the emotion and both ratings', async () => {
    await playGuide(PAST_END_SEC);
    await pressControl('4 out of 10');

    await pressControl('Mark complete');

    expect(await services.repository.exerciseSession.list()).toMatchObject([
      {
        kind: 'makingRoom',
        stepId: 'L5S2',
        emotion: 'Sadness',
        intensityBefore: 6,
        intensityAfter: 4,
        completed: true,
      },
    ]);
  });

  it('completes without the after rating', async () => {
    await playGuide(PAST_END_SEC);

    await pressControl('Mark complete');

    expect(await services.repository.exerciseSession.list()).toMatchObject([
      { intensityAfter: null, completed: true },
    ]);
  });

  it('accepts a custom emotion with a rating of 0', async () => {
    await enterCustomEmotion(' Homesick ');
    await pressControl('0 out of 10');
    await playForSeconds(5, 'Start the guide');

    await pressControl('Leave');

    expect(await services.repository.exerciseSession.list()).toMatchObject([
      { emotion: 'Homesick', intensityBefore: 0, completed: false },
    ]);
  });

  it('keeps the safety banner for a custom emotion during the guide', async () => {
    await enterCustomEmotion('I want to die');
    await pressControl('9 out of 10');

    await pressControl('Start the guide');

    expect(screen.getByText('Find someone to talk to')).toBeOnTheScreen();
  });

  it.each([
    [7, 0],
    [8, 1],
  ])('follows an after rating of %i with %i grounding offers', async (intensity, expectedCount) => {
    await playGuide(5);
    await pressControl('Pause');

    await pressControl(`${intensity} out of 10`);

    expect(screen.queryAllByLabelText('Try grounding')).toHaveLength(expectedCount);
  });

  it('restores the form after Leave', async () => {
    await enterCustomEmotion('Homesick');
    await pressControl('3 out of 10');
    await pressControl('Leave');

    await reopenStep();

    expect(screen.getByDisplayValue('Homesick')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 out of 10')).toBeChecked();
  });

  it('restores the paused guide after Leave', async () => {
    await playGuide(25);
    await pressControl('Leave');

    await reopenStep();

    expect(screen.getByText('Sadness, 6 at the start')).toBeOnTheScreen();
    expect(screen.getByText('0:25')).toBeOnTheScreen();
    expect(listPlayingAssets(services)).toEqual([]);
  });

  it('updates the same session when the emotion is changed', async () => {
    await playGuide(5);
    await pressControl('Change the feeling');
    await pressControl('Anger');

    await pressControl('Start the guide');

    expect(await services.repository.exerciseSession.list()).toMatchObject([{ emotion: 'Anger' }]);
  });

  it('starts another session when the emotion is changed after the end', async () => {
    await playGuide(PAST_END_SEC);

    await pressControls(
      '4 out of 10',
      'Change the feeling',
      'Anger',
      '9 out of 10',
      'Start the guide'
    );

    expect(await services.repository.exerciseSession.list()).toMatchObject([
      { emotion: 'Sadness', intensityBefore: 6, intensityAfter: 4 },
      { emotion: 'Anger', intensityBefore: 9, intensityAfter: null },
    ]);
  });

  it('is one session after reading the transcript, leaving and resuming', async () => {
    await pressControls('Sadness', '6 out of 10', 'Read the transcript instead', 'Leave');
    await reopenStep();

    await pressControl('4 out of 10');

    expect(await services.repository.exerciseSession.list()).toMatchObject([
      { intensityBefore: 6, intensityAfter: 4 },
    ]);
  });

  it('starts another session when the emotion is changed after reading and rating', async () => {
    await pressControls('Sadness', '3 out of 10', 'Read the transcript instead', '6 out of 10');
    await skipTime(1000);

    await pressControls(
      'Change the feeling',
      'Anger',
      '9 out of 10',
      'Read the transcript instead'
    );

    expect(await services.repository.exerciseSession.list()).toMatchObject([
      { emotion: 'Sadness', intensityBefore: 3, intensityAfter: 6 },
      { emotion: 'Anger', intensityBefore: 9, intensityAfter: null },
    ]);
  });

  it('can be paused when Play follows reading, 11 days after the end', async () => {
    await playGuide(PAST_END_SEC);
    await leaveAndReturn(Date.now() + ELEVEN_DAYS_MS);
    await pressControls('Anger', '9 out of 10', 'Read the transcript instead');

    await playForSeconds(5);

    expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
  });

  it('is still finished after Leave', async () => {
    await playGuide(PAST_END_SEC);
    await pressControl('Leave');

    await reopenStep();

    expect(screen.getByLabelText('Replay')).toBeOnTheScreen();
  });

  it('is still finished when Mark complete fails', async () => {
    await playGuide(PAST_END_SEC);
    failNextWrite(services);

    await pressControl('Mark complete');

    expect(screen.getByLabelText('Replay')).toBeOnTheScreen();
  });

  it('is one session after leaving and resuming twice', async () => {
    await playGuide(10);
    for (const exitName of ['Leave', 'Back']) {
      await pressControl(exitName);
      await reopenStep();
      await playForSeconds(10);
    }
    await pressControl('Pause');

    await pressControl('4 out of 10');

    expect(await services.repository.exerciseSession.list()).toMatchObject([
      { intensityBefore: 6, intensityAfter: 4, durationSec: 30 },
    ]);
  });

  it('continues its session after a kill', async () => {
    await playGuide(25);

    await killAndRelaunch(services);
    await openStep(STEP.id);

    expect(screen.getByText('Sadness, 6 at the start')).toBeOnTheScreen();
  });

  it('keeps both ratings when she only reads the transcript', async () => {
    for (const name of ['Sadness', '6 out of 10', 'Read the transcript instead', '4 out of 10']) {
      await pressControl(name);
    }

    expect(await services.repository.exerciseSession.list()).toMatchObject([
      { intensityBefore: 6, intensityAfter: 4, durationSec: 0 },
    ]);
  });

  it.each([
    ['finishing', () => playGuide(PAST_END_SEC)],
    ['stopping midway', () => playGuide(25)],
    ['only rating', () => pressControl('6 out of 10')],
  ])('asks for a fresh rating 11 days after %s', async (_name, beginExercise) => {
    await beginExercise();
    await pressControl('Back');
    await skipTime(ELEVEN_DAYS_MS);

    await reopenStep();

    expectUnratedForm();
  });

  it('asks for a fresh rating when it has stayed open for 11 days', async () => {
    await playGuide(25);

    await setAppState('background');
    await skipTime(ELEVEN_DAYS_MS);
    await setAppState('active');

    expectUnratedForm();
  });

  it('starts another session when it has stayed open for 11 days after the end', async () => {
    await playGuide(PAST_END_SEC);
    await setAppState('background');
    await skipTime(ELEVEN_DAYS_MS);
    await setAppState('active');

    await playGuide(5);

    expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
  });

  it('asks for a fresh rating on Replay', async () => {
    await playGuide(PAST_END_SEC);

    await pressControl('Replay');

    expectUnratedForm();
  });

  it('asks for a fresh rating after Mark complete midway', async () => {
    await playGuide(25);
    await pressControl('Mark complete');

    await reopenStep();

    expectUnratedForm();
  });
});

it('stores a session outside the lesson, and no progress', async () => {
  const { repository } = await launchWithRecords({ favoritePractice: FAVORITES });
  for (const name of ['Calm now', 'What helps me', 'Make room for a feeling'])
    await pressControl(name);
  await playGuide(PAST_END_SEC);

  await pressControl('Done');

  expect(await repository.exerciseSession.list()).toMatchObject([
    { kind: 'makingRoom', stepId: null, emotion: 'Sadness', completed: true },
  ]);
  expect(await repository.stepProgress.list()).toEqual([]);
});

it('a step keeps its session when the same guide is played outside the lesson', async () => {
  await launchWithRecords({ favoritePractice: FAVORITES });
  await openStep(STEP.id);
  await playGuide(25);
  await pressControls('Pause', '4 out of 10', 'Leave', 'Back', 'Home', 'Calm now', 'What helps me');
  await pressControls('Make room for a feeling', 'Anger', '5 out of 10');
  await playForSeconds(10, 'Start the guide');
  await pressControls('Back', 'Back');

  await openStep(STEP.id);

  expect(screen.getByText('Sadness, 6 at the start')).toBeOnTheScreen();
});

describe('a step left in version 1', () => {
  beforeEach(async () => {
    const draft = {
      ...backupV1.records.stepDraft[0],
      stepId: STEP.id,
      audioPositionSec: 40,
      intensityBefore: 6,
      updatedAt: new Date().toISOString(),
    };
    const records = { ...backupV1.records, stepDraft: [draft] };
    const upgrade = parseBackup(JSON.stringify({ ...backupV1, records }));
    await skipTime(1000);
    const { draft: drafts, playbackPosition } = (await upgrade).backup.records;
    await launchWithRecords({ draft: drafts, playbackPosition });
    await openStep(STEP.id);
  });

  it('keeps its rating', () => {
    expect(screen.getByLabelText('6 out of 10')).toBeChecked();
  });

  it('offers its position', async () => {
    await pressControl('Start the guide');

    expect(screen.getByText('You stopped at 0:40')).toBeOnTheScreen();
  });
});
