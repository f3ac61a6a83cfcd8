import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { NIGHT_SOUNDS, type NightSound } from '../../packages/shared/src/recordings/nightSounds';
import { getAudioPath } from '../audio/audioPaths';
import { decodeAudio, measureLoudness } from '../audio/ffmpeg';
import { hashFile } from '../audio/hash';
import { toSampleCount } from '../audio/pcm';
import {
  extractSeam,
  measureLevelRangeDb,
  measureMaxStepDbfs,
  measureRmsDbfs,
} from './measurements';
import { renderSound } from './renderSound';

/** Measures the encoded files. The seam figures are the worse of loop to loop and loop to ending. */
function measureSound({ loopAsset, endingAsset }: NightSound) {
  const loop = decodeAudio(getAudioPath(loopAsset));
  const ending = decodeAudio(getAudioPath(endingAsset));
  const seams = [extractSeam(loop, loop), extractSeam(loop, ending)];
  return {
    loopHash: hashFile(getAudioPath(loopAsset)),
    endingHash: hashFile(getAudioPath(endingAsset)),
    ...measureLoudness(loop),
    rmsDbfs: measureRmsDbfs(loop),
    levelRangeDb: measureLevelRangeDb(loop),
    seamRmsDbfs: Math.max(...seams.map(measureRmsDbfs)),
    seamMaxStepDbfs: Math.max(...seams.map(measureMaxStepDbfs)),
    finalSecondRmsDbfs: measureRmsDbfs(ending.subarray(-toSampleCount(1))),
  };
}

const manifest: Record<string, ReturnType<typeof measureSound>> = {};
for (const sound of NIGHT_SOUNDS) {
  renderSound(sound);
  manifest[sound.id] = measureSound(sound);
}
const manifestJson = `${JSON.stringify(manifest, null, 2)}\n`;
writeFileSync(path.join(__dirname, 'manifest.json'), manifestJson);
process.stdout.write(manifestJson);
