import { readdirSync, statSync } from 'node:fs';
import {
  HARD_MOMENTS,
  LESSONS,
  NIGHT_PRACTICES,
  getStep,
  listNarrationScripts,
} from '../../../packages/shared/src/content';
import { getRecordingTiming, NIGHT_SOUNDS } from '../../../packages/shared/src/recordings';
import { AUDIO_DIRECTORY, getAudioPath } from '../../audio/audioPaths';
import { hashFile, hashJson } from '../../audio/hash';
import manifest from '../manifest.json';
import { createRenderPlan } from './renderPlan';
import { measureWordErrors } from './wordErrors';

const TARGET_MINUTES_BY_STEP_ID = {
  L1S2: 3,
  L1S4: 5,
  L2S2: 3,
  L3S2: 3,
  L4S2: 4,
  L5S2: 3,
  L5S4: 5,
  L5S5: 3,
};

const TARGET_MINUTES_BY_NIGHT_PRACTICE_ID = {
  canalBoat: 20,
  nightTrain: 20,
  walledGarden: 20,
  eveningWalk: 12,
  restingBody: 12,
  companyUntilMorning: 12,
};

const NARRATION_SCRIPTS = listNarrationScripts();

const audioAssets = [
  ...NARRATION_SCRIPTS.map((script) => script.audioAsset),
  ...NIGHT_SOUNDS.flatMap((sound) => [sound.loopAsset, sound.endingAsset]),
];

const getDurationMinutes = (audioAsset) => manifest[audioAsset].durationSec / 60;
const sumValues = (values) => values.reduce((total, value) => total + value, 0);

describe.each(NARRATION_SCRIPTS)('recording $audioAsset', (script) => {
  const entry = manifest[script.audioAsset];

  it('was rendered from the current script', () => {
    expect(entry.planHash).toBe(hashJson(createRenderPlan(script)));
  });

  it('is the file that was measured', () => {
    expect(hashFile(getAudioPath(script.audioAsset))).toBe(entry.fileHash);
  });

  it('has the same timing in the app as in the manifest', () => {
    const { durationSec, segmentStartsSec } = entry;
    expect(getRecordingTiming(script.audioAsset)).toEqual({ durationSec, segmentStartsSec });
  });

  it('is within 1.5 LU of -18 LUFS', () => {
    expect(entry.loudnessLufs).toBeGreaterThanOrEqual(-19.5);
    expect(entry.loudnessLufs).toBeLessThanOrEqual(-16.5);
  });

  it('has a true peak of at most -1 dBTP', () => {
    expect(entry.truePeakDbtp).toBeLessThanOrEqual(-1);
  });

  it('is at least one third speech', () => {
    expect(entry.speechRatio).toBeGreaterThanOrEqual(1 / 3);
  });

  it('has a word error rate of at most 5%', () => {
    const scriptText = script.segments.map((segment) => segment.text).join(' ');
    expect(measureWordErrors(scriptText, entry.transcript).wordErrorRate).toBeLessThanOrEqual(0.05);
  });
});

describe('recording durations', () => {
  it('has a target for every lesson guide', () => {
    const guideSteps = LESSONS.flatMap((lesson) => lesson.steps).filter(
      (step) => step.type !== 'read' && 'audioAsset' in step
    );
    expect(guideSteps.map((step) => step.id)).toEqual(Object.keys(TARGET_MINUTES_BY_STEP_ID));
  });

  it.each(Object.entries(TARGET_MINUTES_BY_STEP_ID))(
    'lesson guide %s is within a tenth of %d minutes',
    (stepId, targetMinutes) => {
      const actualMinutes = getDurationMinutes(getStep(stepId).audioAsset);
      expect(Math.abs(actualMinutes - targetMinutes)).toBeLessThanOrEqual(targetMinutes / 10);
    }
  );

  it.each(HARD_MOMENTS)('hard moment $id lasts 3 to 5 minutes', ({ audioAsset }) => {
    expect(getDurationMinutes(audioAsset)).toBeGreaterThanOrEqual(3);
    expect(getDurationMinutes(audioAsset)).toBeLessThanOrEqual(5);
  });

  it.each(NIGHT_PRACTICES)('night practice $id is within a tenth of its target', (practice) => {
    const targetMinutes = TARGET_MINUTES_BY_NIGHT_PRACTICE_ID[practice.id];
    const actualMinutes = getDurationMinutes(practice.audioAsset);
    expect(Math.abs(actualMinutes - targetMinutes)).toBeLessThanOrEqual(targetMinutes / 10);
  });
});

describe('audio directory', () => {
  it('contains one file per script, two per sound and no others', () => {
    const fileNames = readdirSync(AUDIO_DIRECTORY).filter((fileName) => !fileName.startsWith('.'));
    expect(fileNames.sort()).toEqual(audioAssets.map((audioAsset) => `${audioAsset}.m4a`).sort());
  });

  it('is at most 120 MB', () => {
    const fileSizes = audioAssets.map((audioAsset) => statSync(getAudioPath(audioAsset)).size);
    expect(sumValues(fileSizes)).toBeLessThanOrEqual(120_000_000);
  });
});
