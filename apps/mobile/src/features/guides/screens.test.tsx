import { getPractice, getRecordingTiming } from '@linden/shared';
import {
  advanceTime,
  failNextWrite,
  launchWithRecords,
  pressControl,
  setAppState,
} from '@test/appDriver';
import { skipTime } from '@test/audioDriver';
import { DEFAULT_PROFILE } from '@test/fixtures/defaultProfile';
import { buildRecord } from '@test/fixtures/records';
import { screen } from '@testing-library/react-native';

const ENTRY_CONTROLS = {
  hardMoment: [/^Hard moments/],
  calm: ['Calm now'],
};
const LOCKED_RECORDS = { profile: [{ ...DEFAULT_PROFILE, lockEnabled: true }] };

/** A calm practice starts playing at once. */
async function launchAtPractice(practiceId, recordLists) {
  const { category, title } = getPractice(practiceId);
  const services = await launchWithRecords(recordLists);
  for (const name of ENTRY_CONTROLS[category]) await pressControl(name);
  await pressControl(new RegExp(`^${title}`));
  return services;
}

function advanceToEnd(practiceId) {
  return skipTime(
    Math.ceil(getRecordingTiming(getPractice(practiceId).audioAsset).durationSec) * 1000
  );
}

describe('hard moment', () => {
  it('stores a guided session with both ratings', async () => {
    const { repository } = await launchAtPractice('emptyHouse');
    await pressControl('Note how you feel first');
    await pressControl('7 out of 10');
    await pressControl('Play');
    await advanceToEnd('emptyHouse');

    await pressControl('5 out of 10');

    expect(await repository.exerciseSession.list()).toMatchObject([
      {
        kind: 'guided',
        practiceId: 'emptyHouse',
        stepId: null,
        intensityBefore: 7,
        intensityAfter: 5,
        completed: true,
      },
    ]);
  });

  it('offers a retry when the write on Back fails', async () => {
    const services = await launchAtPractice('emptyHouse');
    await pressControl('Play');
    await advanceTime(20_000);
    failNextWrite(services);
    await pressControl('Back');

    await pressControl('Try again');

    expect(await services.repository.exerciseSession.list()).toMatchObject([
      { durationSec: 20, completed: false },
    ]);
  });

  it('plays the grounding practice after a rating of 8 or more', async () => {
    const { audio } = await launchAtPractice('emptyHouse');
    await pressControl('Play');
    await advanceToEnd('emptyHouse');
    await pressControl('9 out of 10');

    await pressControl('Try grounding');

    expect(audio.tracks.filter((track) => track.isPlaying())).toMatchObject([
      { audioAsset: getPractice('fiveSenses').audioAsset },
    ]);
  });

  it('withholds the content until its warning is accepted', async () => {
    await launchAtPractice('askingWhy');
    expect(screen.queryByText(/the mind can search/)).toBeNull();

    await pressControl('Continue');

    expect(screen.getByText(/the mind can search/)).toBeOnTheScreen();
  });

  it('returns to the list when the content is skipped', async () => {
    await launchAtPractice('askingWhy');

    await pressControl('Skip this');

    expect(screen.getByRole('heading', { name: 'Hard moments' })).toBeOnTheScreen();
  });

  it("opens a journal follow-up with the partner's name", async () => {
    await launchAtPractice('sharingNews', { lossDetails: [buildRecord('lossDetails')] });

    await pressControl('Write down the news');

    expect(screen.getByText(/What did you want to tell José\?/)).toBeOnTheScreen();
  });

  it('opens an action follow-up with its text', async () => {
    const { followUp } = getPractice('emptyHouse');
    await launchAtPractice('emptyHouse');

    await pressControl(followUp.label);

    expect(screen.getByDisplayValue(followUp.actionText)).toBeOnTheScreen();
  });

  it('opens a lesson follow-up', async () => {
    await launchAtPractice('yearsLater');

    await pressControl('Open Making Room');

    expect(screen.getByRole('heading', { name: 'Making Room' })).toBeOnTheScreen();
  });
});

describe('This helps me', () => {
  it('stores a favorite', async () => {
    const { repository } = await launchAtPractice('emptyHouse');

    await pressControl('This helps me');

    expect(await repository.favoritePractice.list()).toMatchObject([{ id: 'emptyHouse' }]);
  });

  it('deletes a stored favorite', async () => {
    const favoritePractice = [buildRecord('favoritePractice', { id: 'emptyHouse' })];
    const { repository } = await launchAtPractice('emptyHouse', { favoritePractice });

    await pressControl('This helps me');

    expect(await repository.favoritePractice.list()).toEqual([]);
  });

  it('stays off after a failed write', async () => {
    failNextWrite(await launchAtPractice('emptyHouse'));

    await pressControl('This helps me');

    expect(screen.getByLabelText('This helps me')).not.toBeChecked();
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });
});

describe('calm practice', () => {
  it.each([
    ['fiveSenses', 'quickCalm'],
    ['shortBodyScan', 'bodyScan'],
  ])('autoplays %s and stores it as %s', async (practiceId, kind) => {
    const { repository } = await launchAtPractice(practiceId);

    await advanceToEnd(practiceId);

    expect(await repository.exerciseSession.list()).toMatchObject([
      { kind, practiceId, completed: true },
    ]);
  });

  it('does not autoplay again on return from Help now', async () => {
    const { audio } = await launchAtPractice('fiveSenses');

    await pressControl('Help now');
    await pressControl('Back');

    expect(screen.getByLabelText('Play')).toBeOnTheScreen();
    expect(audio.tracks).toHaveLength(1);
  });

  it('does not autoplay again on return from the background', async () => {
    const { audio } = await launchAtPractice('fiveSenses');

    await setAppState('background');
    await setAppState('active');

    expect(screen.getByLabelText('Play')).toBeOnTheScreen();
    expect(audio.tracks).toHaveLength(1);
  });

  it('stores no session while locked', async () => {
    const { repository } = await launchAtPractice('fiveSenses', LOCKED_RECORDS);

    await advanceToEnd('fiveSenses');

    expect(screen.getByLabelText('Replay')).toBeOnTheScreen();
    expect(await repository.exerciseSession.list()).toEqual([]);
  });

  it('hides the rating and the favorite while locked', async () => {
    await launchAtPractice('fiveSenses', LOCKED_RECORDS);

    await pressControl('Pause');

    expect(screen.queryByLabelText('5 out of 10')).toBeNull();
    expect(screen.queryByLabelText('This helps me')).toBeNull();
  });
});

describe('safety reading', () => {
  beforeEach(async () => {
    await launchWithRecords();
    await pressControl('Help now');
    await pressControl(/^If you have thoughts of suicide/);
  });

  it('withholds the text until its warning is accepted', async () => {
    expect(screen.queryByText(/Please tell one person today/)).toBeNull();

    await pressControl('Continue');

    expect(screen.getByText(/Please tell one person today/)).toBeOnTheScreen();
  });

  it('ends with a link to Help now', async () => {
    await pressControl('Continue');

    await pressControl('Open Help now');

    expect(screen.getByRole('heading', { name: 'Help now' })).toBeOnTheScreen();
  });
});
