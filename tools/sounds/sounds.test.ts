import { NIGHT_SOUNDS } from '../../packages/shared/src/recordings';
import { getAudioPath } from '../audio/audioPaths';
import { hashFile } from '../audio/hash';
import manifest from './manifest.json';

describe.each(NIGHT_SOUNDS)('sound $id', ({ id, loopAsset, endingAsset }) => {
  const entry = manifest[id];

  it('has the files that were measured', () => {
    const fileHashes = [loopAsset, endingAsset].map(getAudioPath).map(hashFile);
    expect(fileHashes).toEqual([entry.loopHash, entry.endingHash]);
  });

  it('is within 1 LU of -26 LUFS', () => {
    expect(Math.abs(entry.loudnessLufs + 26)).toBeLessThanOrEqual(1);
  });

  it('varies in level by 6 dB or more away from its seam', () => {
    expect(entry.levelRangeDb).toBeGreaterThanOrEqual(6);
  });

  it('is 24 dB or more below its mean level at the seam', () => {
    expect(entry.rmsDbfs - entry.seamRmsDbfs).toBeGreaterThanOrEqual(24);
  });

  it('has no sample step above -45 dBFS at the seam', () => {
    expect(entry.seamMaxStepDbfs).toBeLessThanOrEqual(-45);
  });

  it('ends below -70 dBFS', () => {
    expect(entry.finalSecondRmsDbfs).toBeLessThan(-70);
  });
});
