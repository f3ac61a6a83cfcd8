import { getNarrationScript, getRecordingTiming, getStep } from '@linden/shared';
import {
  advanceTime,
  failNextWrite,
  launchWithRecords,
  openStep,
  pressControl,
  setAppState,
} from '@test/appDriver';
import { playForSeconds } from '@test/audioDriver';
import { buildRecord } from '@test/fixtures/records';
import { screen } from '@testing-library/react-native';

const READ_STEP = getStep('L1S1');
const AUDIO_STEP = getStep('L1S2');
const BODY_SCAN_STEP = getStep('L1S4');

async function launchAtStep(step, recordLists) {
  const services = await launchWithRecords(recordLists);
  await openStep(step.id);
  return services;
}

function reopenStep(step) {
  return pressControl(new RegExp(`^${step.title}`));
}

function getDurationSec(step) {
  return getRecordingTiming(step.audioAsset).durationSec;
}

function getRegionStartSec(region) {
  const { audioAsset } = BODY_SCAN_STEP;
  const index = getNarrationScript(audioAsset).segments.findIndex(
    (segment) => segment.region === region
  );
  return getRecordingTiming(audioAsset).segmentStartsSec[index];
}

function countPlayingTracks({ audio }) {
  return audio.tracks.filter((track) => track.isPlaying()).length;
}

describe('audio step', () => {
  const STOP_TRIGGERS = [
    ['Pause', () => pressControl('Pause')],
    ['backgrounding', () => setAppState('background')],
    ['an inactive app', () => setAppState('inactive')],
    ['Help now', () => pressControl('Help now')],
    ['Back', () => pressControl('Back')],
  ];
  let services;

  beforeEach(async () => {
    services = await launchAtStep(AUDIO_STEP);
  });

  it.each(STOP_TRIGGERS)('releases the track on %s', async (_name, triggerStop) => {
    await playForSeconds(5);

    await triggerStop();

    expect(services.audio.tracks[0].release).toHaveBeenCalledTimes(1);
  });

  it('stays paused at 1:10 after the phone is locked and unlocked', async () => {
    await playForSeconds(70);

    await setAppState('background');
    await advanceTime(600_000);
    await setAppState('active');

    expect(screen.getByText('1:10')).toBeOnTheScreen();
    expect(countPlayingTracks(services)).toBe(0);
  });

  it.each([
    ['Skip 15 seconds', 20, '0:36'],
    ['Rewind 15 seconds', 20, '0:06'],
  ])('continues after %s at %i s', async (controlName, positionSec, expectedTime) => {
    await playForSeconds(positionSec);

    await pressControl(controlName);
    await advanceTime(1000);

    expect(screen.getByText(expectedTime)).toBeOnTheScreen();
  });

  it('reports a load failure until a retry succeeds', async () => {
    services.audio.loadTrack.mockRejectedValueOnce(new Error('Injected load failure.'));
    await pressControl('Play');
    expect(screen.getByText(/would not start/)).toBeOnTheScreen();

    await pressControl('Play');

    expect(screen.queryByText(/would not start/)).toBeNull();
    expect(countPlayingTracks(services)).toBe(1);
  });

  it('captions the sentence being spoken', async () => {
    await playForSeconds(getRecordingTiming(AUDIO_STEP.audioAsset).segmentStartsSec[2] + 0.5);

    expect(screen.getByText('See if you can tell what is with you now.')).toBeOnTheScreen();
  });

  it('shows the transcript on request', async () => {
    const { text } = getNarrationScript(AUDIO_STEP.audioAsset).segments.at(-1);
    expect(screen.queryByText(text)).toBeNull();

    await pressControl('Show transcript');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each(['Leave', 'Back'])('resumes at the same position after %s', async (controlName) => {
    await playForSeconds(42);
    await pressControl(controlName);

    await reopenStep(AUDIO_STEP);
    await pressControl('Play');

    expect(services.audio.tracks[1].play).toHaveBeenCalledWith(42);
  });

  it('stores no session', async () => {
    await playForSeconds(10);

    await pressControl('Mark complete');

    expect(await services.repository.exerciseSession.list()).toEqual([]);
  });
});

describe('read step', () => {
  it("inserts the partner's name", async () => {
    await launchAtStep(READ_STEP, { lossDetails: [buildRecord('lossDetails')] });

    expect(screen.getByText(/that José has died/)).toBeOnTheScreen();
  });

  it('resumes listening at the same position after Leave', async () => {
    const { audio } = await launchAtStep(READ_STEP);
    await playForSeconds(12, 'Listen');
    await pressControl('Leave');

    await reopenStep(READ_STEP);
    await pressControl('Listen');

    expect(audio.tracks[1].play).toHaveBeenCalledWith(12);
  });

  it('closes the player on Stop listening', async () => {
    const services = await launchAtStep(READ_STEP);
    await playForSeconds(3, 'Listen');

    await pressControl('Stop listening');

    expect(screen.queryByLabelText('Skip 15 seconds')).toBeNull();
    expect(countPlayingTracks(services)).toBe(0);
  });
});

describe('body scan step', () => {
  let services;

  beforeEach(async () => {
    services = await launchAtStep(BODY_SCAN_STEP);
  });

  it('keeps the screen awake until the recording ends', async () => {
    await playForSeconds(getDurationSec(BODY_SCAN_STEP) - 1);
    expect(services.keepAwake.setEnabled.mock.calls).toEqual([[true]]);

    await advanceTime(2000);

    expect(services.keepAwake.setEnabled).toHaveBeenLastCalledWith(false);
  });

  it('disables keep-awake on Leave', async () => {
    await playForSeconds(5);

    await pressControl('Leave');

    expect(services.keepAwake.setEnabled).toHaveBeenLastCalledWith(false);
  });

  it('waits for Play after a call interrupts at 0:40, then resumes there', async () => {
    await playForSeconds(40);
    services.audio.tracks[0].interrupt();
    await advanceTime(60_000);
    expect(countPlayingTracks(services)).toBe(0);

    await pressControl('Play');

    expect(services.audio.tracks[1].play).toHaveBeenCalledWith(40);
  });

  it('resumes on the same region after an interruption', async () => {
    await playForSeconds(getRegionStartSec('legs') + 1);
    services.audio.tracks[0].interrupt();
    await advanceTime(60_000);

    await playForSeconds(1);

    expect(screen.getByText('Your legs')).toBeOnTheScreen();
  });

  it('names the previous region after a rewind', async () => {
    await playForSeconds(getRegionStartSec('legs') + 1);

    await pressControl('Rewind 15 seconds');

    expect(screen.getByText('Your feet')).toBeOnTheScreen();
  });

  it('seeks to the next region on Skip this part', async () => {
    await playForSeconds(getRegionStartSec('feet') + 1);

    await pressControl('Skip this part');

    expect(screen.getByText('Your legs')).toBeOnTheScreen();
    expect(await services.audio.tracks[0].getStatus()).toEqual({
      positionSec: getRegionStartSec('legs'),
      isPlaying: true,
    });
  });

  it('stores a completed session when the recording ends', async () => {
    await playForSeconds(getDurationSec(BODY_SCAN_STEP) + 1);

    expect(await services.repository.exerciseSession.list()).toMatchObject([
      {
        kind: 'bodyScan',
        stepId: 'L1S4',
        completed: true,
        durationSec: Math.round(getDurationSec(BODY_SCAN_STEP)),
      },
    ]);
  });

  it.each(['Leave', 'Back', 'Mark complete', 'Help now'])(
    'stores an incomplete session on %s',
    async (controlName) => {
      await playForSeconds(30);

      await pressControl(controlName);

      expect(await services.repository.exerciseSession.list()).toMatchObject([
        { durationSec: 30, completed: false },
      ]);
    }
  );

  it('stores an incomplete session when the phone is locked', async () => {
    await playForSeconds(70);

    await setAppState('background');
    await advanceTime(600_000);

    expect(await services.repository.exerciseSession.list()).toMatchObject([
      { durationSec: 70, completed: false },
    ]);
  });

  it('excludes pauses and skips from the duration', async () => {
    await playForSeconds(10);
    await pressControl('Skip 15 seconds');
    await pressControl('Pause');
    await advanceTime(60_000);
    await playForSeconds(5);

    await pressControl('Leave');

    expect(await services.repository.exerciseSession.list()).toMatchObject([{ durationSec: 15 }]);
  });

  it('stores no session when nothing was played', async () => {
    await pressControl('Mark complete');

    expect(await services.repository.exerciseSession.list()).toEqual([]);
  });

  it('stores one session when Mark complete is retried after a failed write', async () => {
    await playForSeconds(10);
    failNextWrite(services);
    await pressControl('Mark complete');

    await pressControl('Mark complete');

    expect(await services.repository.exerciseSession.list()).toHaveLength(1);
  });
});
