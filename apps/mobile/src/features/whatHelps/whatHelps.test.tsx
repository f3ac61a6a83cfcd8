import { createExerciseSession, getPractice, getStep } from '@linden/shared';
import {
  advanceTime,
  launchWithRecords,
  openStep,
  pressControl,
  pressControls,
} from '@test/appDriver';
import { finishTrack, listPlayingAssets, playForSeconds } from '@test/audioDriver';
import { DEFAULT_PROFILE } from '@test/fixtures/defaultProfile';
import { fireEvent, screen, within } from '@testing-library/react-native';

const CLAIM = /helped you before/;

const openWhatHelps = () => pressControls('Calm now', 'What helps me');
const openEmptyHouse = () => pressControls(/^Hard moments/, /^The empty house/);

function createSessionOnDay(dayOfYear, fields) {
  return createExerciseSession({ kind: 'guided', ...fields }, new Date(2026, 0, dayOfYear));
}

it('makes no claim for a practice that was skipped through twice and rated 10', async () => {
  await launchWithRecords();
  for (let visitIndex = 0; visitIndex < 2; visitIndex += 1) {
    await pressControls('Calm now', 'Short body scan');
    while (screen.queryByLabelText('Skip this part')) await pressControl('Skip this part');
    await pressControls('10 out of 10', 'Back');
  }
  expect(screen.queryByText(CLAIM)).toBeNull();

  await openWhatHelps();

  expect(screen.getAllByText(/After: 10\./)).toHaveLength(2);
  expect(screen.queryByLabelText(/^Short body scan/)).toBeNull();
});

it('keeps a rating, and what it shows, after 100 other sessions', async () => {
  const exerciseSession = [
    createSessionOnDay(1, { practiceId: 'emptyHouse', intensityBefore: 7, intensityAfter: 3 }),
    ...Array.from({ length: 100 }, (_, index) =>
      createSessionOnDay(index + 2, { kind: 'breathing' })
    ),
  ];
  await launchWithRecords({ exerciseSession });

  await openWhatHelps();

  expect(screen.getByText(/Before: 7\. After: 3\./)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^The empty house/)).toBeOnTheScreen();
});

describe('a hard moment', () => {
  let services;
  const listSessions = () => services.repository.exerciseSession.list();

  beforeEach(async () => {
    services = await launchWithRecords();
    await openEmptyHouse();
  });

  it('stores a replay as a second session, with its rating unselected', async () => {
    await pressControl('Play');
    await finishTrack(services);
    await pressControls('9 out of 10', 'Replay');
    await finishTrack(services);
    expect(screen.getByLabelText('9 out of 10')).not.toBeChecked();

    await pressControl('5 out of 10');

    expect(await listSessions()).toMatchObject([{ intensityAfter: 9 }, { intensityAfter: 5 }]);
  });

  it('keeps both ratings when she only reads the transcript', async () => {
    await pressControls('Note how you feel first', '7 out of 10', 'Show transcript');

    const afterScale = screen.getByLabelText('How strong is the feeling now?');
    fireEvent.press(within(afterScale).getByLabelText('4 out of 10'));
    await advanceTime(0);

    expect(await listSessions()).toMatchObject([
      { intensityBefore: 7, intensityAfter: 4, durationSec: 0 },
    ]);
  });

  it('continues a rated session when she comes back to it that day', async () => {
    await pressControls('Note how you feel first', '7 out of 10');
    await playForSeconds(30);
    await pressControls('Back', /^The empty house/);
    await playForSeconds(10);

    await pressControls('Pause', '4 out of 10');

    expect(await listSessions()).toMatchObject([
      { intensityBefore: 7, intensityAfter: 4, durationSec: 40 },
    ]);
  });

  it('is where she paused it after Try grounding and Back', async () => {
    await playForSeconds(30);

    await pressControls('Pause', '8 out of 10', 'Try grounding', 'Back');

    expect(screen.getByRole('heading', { name: 'The empty house' })).toBeOnTheScreen();
    expect(screen.getByText('0:30')).toBeOnTheScreen();
  });
});

it('offers a different practice after a high rating in Five senses', async () => {
  const services = await launchWithRecords();

  await pressControls('Calm now', 'Five senses', 'Pause', '8 out of 10', 'Try grounding');

  expect(listPlayingAssets(services)).toEqual([getPractice('shortBodyScan').audioAsset]);
});

describe('This helps me', () => {
  it('keeps breathing, which then starts from the page', async () => {
    await launchWithRecords({ profile: [{ ...DEFAULT_PROFILE, reduceMotion: true }] });
    await pressControls('Calm now', 'Start');
    await advanceTime(120_000);
    await pressControls('This helps me', 'Done');

    await openWhatHelps();
    await pressControl(/^Easy breathing/);

    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  });

  it("keeps a lesson's recording", async () => {
    await launchWithRecords();
    await openStep('L1S2');
    await pressControls('This helps me', 'Back', 'Back', 'Home');

    await openWhatHelps();
    await pressControl(new RegExp(`^${getStep('L1S2').title}`));

    expect(screen.getByLabelText('This helps me')).toBeChecked();
  });
});
