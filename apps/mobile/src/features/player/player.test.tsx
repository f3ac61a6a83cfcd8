import { launchWithRecords, pressControl } from '@test/appDriver';
import { finishTrack, playForSeconds, skipTime } from '@test/audioDriver';
import { DEFAULT_PROFILE } from '@test/fixtures/defaultProfile';
import { buildRecord } from '@test/fixtures/records';
import { killAndRelaunch } from '@test/interruptions';
import { screen } from '@testing-library/react-native';

const FIVE_SENSES_POSITION = {
  playbackPosition: [
    buildRecord('playbackPosition', { id: 'calm_five_senses', positionSec: 70, sessionId: null }),
  ],
};

async function openEmptyHouse() {
  await pressControl(/^Hard moments/);
  await pressControl(/^The empty house/);
}

async function startFiveSenses() {
  await pressControl('Calm now');
  await pressControl('Five senses');
}

describe('a recording left at 2:00', () => {
  let services;

  beforeEach(async () => {
    services = await launchWithRecords();
    await openEmptyHouse();
    await playForSeconds(120);
  });

  async function reopenRecording() {
    await pressControl('Back');
    await pressControl(/^The empty house/);
  }

  it('goes on from there after the app is killed', async () => {
    const { audio } = await killAndRelaunch(services);
    await openEmptyHouse();
    expect(screen.getByText('Going on from 2:00')).toBeOnTheScreen();

    await pressControl('Play');

    expect(audio.tracks[0].play).toHaveBeenCalledWith(120);
  });

  it('can be started again', async () => {
    await reopenRecording();

    await pressControl('Start again');

    expect(services.audio.tracks[1].play).toHaveBeenCalledWith(0);
  });

  it('forgets its position once it has ended', async () => {
    await finishTrack(services);

    expect(await services.repository.playbackPosition.list()).toEqual([]);
  });
});

describe('a recording that starts by itself', () => {
  it('plays from the start, and offers the earlier position', async () => {
    const { audio } = await launchWithRecords(FIVE_SENSES_POSITION);
    await startFiveSenses();
    expect(audio.tracks[0].play).toHaveBeenCalledWith(0);

    await pressControl('Go on from there');

    expect(await audio.tracks[0].getStatus()).toEqual({ positionSec: 70, isPlaying: true });
  });

  it('neither shows nor changes the position while locked', async () => {
    const profile = [{ ...DEFAULT_PROFILE, lockEnabled: true }];
    const { repository } = await launchWithRecords({ ...FIVE_SENSES_POSITION, profile });
    await startFiveSenses();
    expect(screen.queryByLabelText('Go on from there')).toBeNull();

    await skipTime(20_000);

    expect(await repository.playbackPosition.list()).toMatchObject([{ positionSec: 70 }]);
  });
});

it('starts at 0 when the stored position is past the end', async () => {
  const position = buildRecord('playbackPosition', { id: 'moment_empty_house', positionSec: 9999 });
  const { audio } = await launchWithRecords({ playbackPosition: [position] });
  await openEmptyHouse();

  await pressControl('Play');

  expect(audio.tracks[0].play).toHaveBeenCalledWith(0);
});

describe('the speed of the voice', () => {
  async function chooseSpeed(label) {
    for (const name of [/^Speed,/, label, 'Done']) await pressControl(name);
  }

  it('changes while the recording plays', async () => {
    await launchWithRecords();
    await startFiveSenses();

    await chooseSpeed('Slower');
    await skipTime(10_000);

    expect(screen.getByText('0:08')).toBeOnTheScreen();
  });

  it('applies to another recording after a relaunch', async () => {
    const services = await launchWithRecords();
    await startFiveSenses();
    await chooseSpeed('Faster');

    await killAndRelaunch(services);
    await openEmptyHouse();
    await playForSeconds(8);

    expect(screen.getByText('0:10')).toBeOnTheScreen();
  });
});
