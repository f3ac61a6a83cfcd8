import { EMERGENCY_SIGNS_TEXT, NIGHT_PRACTICES, NIGHT_SOUNDS } from '@linden/shared';
import { launchWithRecords, pressControl, setAppState } from '@test/appDriver';
import { finishTrack, listPlayingAssets, skipTime } from '@test/audioDriver';
import { DEFAULT_PROFILE } from '@test/fixtures/defaultProfile';
import { leaveAndReturn } from '@test/interruptions';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

const [RECORDING] = NIGHT_PRACTICES;
const [SOUND] = NIGHT_SOUNDS;

async function launchAtNight({ title }, controlNames = [], { lockEnabled = false } = {}) {
  const services = await launchWithRecords({ profile: [{ ...DEFAULT_PROFILE, lockEnabled }] });
  if (lockEnabled) await pressControl('Unlock');
  for (const name of [/^Hard moments/, /^Nights/, new RegExp(`^${title},`), ...controlNames]) {
    await pressControl(name);
  }
  return services;
}

/** Returns the minutes that passed until nothing was playing. */
async function playUntilSilent(services) {
  const startMs = Date.now();
  while (listPlayingAssets(services).length > 0) await finishTrack(services);
  return (Date.now() - startMs) / 60_000;
}

const listLoadedAssets = ({ audio }) => audio.tracks.map((track) => track.audioAsset);

it.each([RECORDING, SOUND, { title: 'Awake at 3 a.m.' }])(
  'shows the emergency signs on the page of $title',
  async (choice) => {
    await launchAtNight(choice);

    expect(screen.getByLabelText('Play')).toBeOnTheScreen();
    expect(screen.getByText(EMERGENCY_SIGNS_TEXT)).toBeOnTheScreen();
  }
);

it.each([30, 60, 90])(
  'plays one recording after another for about %i minutes',
  async (durationMin) => {
    const services = await launchAtNight(RECORDING, [`${durationMin} minutes`, 'Play']);

    const elapsedMin = await playUntilSilent(services);

    expect(Math.abs(elapsedMin - durationMin)).toBeLessThanOrEqual(3);
  }
);

it('gives way to the chosen sound, and stops on its ending', async () => {
  const services = await launchAtNight(RECORDING, ['Change', SOUND.title, 'Play']);

  await playUntilSilent(services);

  expect([...new Set(listLoadedAssets(services))]).toEqual([
    RECORDING.audioAsset,
    SOUND.loopAsset,
    SOUND.endingAsset,
  ]);
});

it('follows a duration that is changed midway', async () => {
  const services = await launchAtNight(SOUND, ['Play', '90 minutes']);

  expect(Math.abs((await playUntilSilent(services)) - 90)).toBeLessThanOrEqual(3);
});

it('stays paused after the phone is locked and unlocked', async () => {
  const services = await launchAtNight(SOUND, ['Play']);

  await setAppState('background');
  await skipTime(600_000);
  await setAppState('active');

  expect(listPlayingAssets(services)).toEqual([]);
});

it('plays her last choice again in one tap', async () => {
  const services = await launchAtNight(SOUND, ['60 minutes', 'Play', 'Back']);

  await pressControl(`Play for 60 minutes, ${SOUND.title}`);

  expect(listPlayingAssets(services)).toEqual([SOUND.loopAsset]);
});

describe('when the night has faded out', () => {
  let services;
  let elapsedMin;

  beforeEach(async () => {
    services = await launchAtNight(RECORDING, ['Play']);
    elapsedMin = await playUntilSilent(services);
  });

  it('releases keep-awake for the first time', () => {
    expect(services.keepAwake.setEnabled.mock.calls).toEqual([[true], [false]]);
  });

  it('gives no cue and asks for no rating', () => {
    expect(listLoadedAssets(services)).not.toContain('cue_finish');
    expect(services.haptics.playCue).not.toHaveBeenCalled();
    expect(screen.queryByLabelText('5 out of 10')).toBeNull();
  });

  it('has stored one session', async () => {
    expect(await services.repository.exerciseSession.list()).toMatchObject([
      {
        kind: 'guided',
        practiceId: RECORDING.id,
        completed: true,
        durationSec: expect.closeTo(elapsedMin * 60, -1),
      },
    ]);
  });
});

describe('Dark screen', () => {
  const DARKEN = ['Play', 'Dark screen', 'Go dark'];

  async function pressFaintHelpNow() {
    const helpButton = within(screen.getByTestId('dark-screen')).getByLabelText('Help now');
    await act(async () => fireEvent.press(helpButton));
  }

  it('says beforehand not to lock the phone', async () => {
    await launchAtNight(SOUND, ['Play', 'Dark screen']);

    expect(screen.getByText(/Do not lock your phone/)).toBeOnTheScreen();
    expect(screen.queryByTestId('dark-screen')).toBeNull();
  });

  it('brings back the controls on a touch, and keeps playing', async () => {
    const services = await launchAtNight(SOUND, [...DARKEN, 'Show the controls']);

    expect(screen.queryByTestId('dark-screen')).toBeNull();
    expect(listPlayingAssets(services)).toEqual([SOUND.loopAsset]);
  });

  it('stays dark when the night ends', async () => {
    await playUntilSilent(await launchAtNight(SOUND, DARKEN));

    expect(screen.getByTestId('dark-screen')).toBeOnTheScreen();
  });

  it('opens Help now', async () => {
    await launchAtNight(SOUND, DARKEN);

    await pressFaintHelpNow();

    expect(screen.queryByTestId('dark-screen', { includeHiddenElements: true })).toBeNull();
    expect(screen.getByRole('heading', { name: 'Help now' })).toBeOnTheScreen();
  });

  describe('with the lock on', () => {
    let services;

    beforeEach(async () => {
      services = await launchAtNight(SOUND, DARKEN, { lockEnabled: true });
    });

    it('keeps playing, and shows nothing of hers with the controls', async () => {
      await pressControl('Show the controls');

      expect(listPlayingAssets(services)).toEqual([SOUND.loopAsset]);
      expect(screen.queryByLabelText('This helps me')).toBeNull();
    });

    it('asks her to unlock on Back', async () => {
      await pressControl('Show the controls');

      await pressControl('Back');

      expect(screen.getByText('Linden is locked')).toBeOnTheScreen();
    });

    it('does not ask twice when the phone has slept meanwhile', async () => {
      await setAppState('background');
      await setAppState('active');
      await pressControl('Unlock');

      await pressControl('Back');

      expect(screen.getByRole('heading', { name: 'Nights' })).toBeOnTheScreen();
    });

    it('opens Help now above the lock screen', async () => {
      await pressFaintHelpNow();
      expect(screen.getByRole('heading', { name: 'Help now' })).toBeOnTheScreen();

      await pressControl('Back');

      expect(screen.getByText('Linden is locked')).toBeOnTheScreen();
    });
  });
});

test.each([SOUND, RECORDING])(
  '$title, still open on a later night, plays for the whole duration',
  async (choice) => {
    const services = await launchAtNight(choice, ['30 minutes', 'Play']);
    const firstStartMs = Date.now();
    while (Date.now() - firstStartMs < 10 * 60_000) await finishTrack(services);
    await leaveAndReturn(Date.now() + 86_400_000);

    await pressControl('Play');

    expect(screen.getByText('About 30 minutes left')).toBeVisible();
  }
);
