import {
  SOUND_ENDING_DURATION_SEC,
  SOUND_LOOP_DURATION_SEC,
  type NightSound,
} from '../../packages/shared/src/recordings/nightSounds';
import { getAudioPath } from '../audio/audioPaths';
import { calculateGainDb, encodeAudio } from '../audio/ffmpeg';
import { SAMPLE_RATE, toAmplitude, toSampleCount } from '../audio/pcm';
import { generateHum } from './generators/hum';
import { generateRain } from './generators/rain';
import { generateSea } from './generators/sea';
import { generateWind } from './generators/wind';
import { createRandom } from './random';
import { getSmoothStep, type Envelope, type SoundGenerator } from './signal';

const GENERATORS: Record<NightSound['id'], SoundGenerator> = {
  rain: generateRain,
  sea: generateSea,
  wind: generateWind,
  hum: generateHum,
};

const SEED = 20_270_109;
// Just below the last words of a night recording, so that a sound that follows is no louder.
const TARGET_LOUDNESS_LUFS = -26;
const SEAM_GAIN = toAmplitude(-31);
const SEAM_RAMP_SEC = 11;
const EDGE_FADE_SEC = 0.25;
const FADE_OUT_START_SEC = 12;

/** The gain at `distanceSec` from a file's edge. It reaches 0 there, which prevents a click. */
function getSeamGain(distanceSec: number): number {
  const ramp = SEAM_GAIN + (1 - SEAM_GAIN) * getSmoothStep(distanceSec, 0, SEAM_RAMP_SEC);
  return ramp * getSmoothStep(distanceSec, 0, EDGE_FADE_SEC);
}

function getLoopGain(timeSec: number): number {
  return getSeamGain(Math.min(timeSec, SOUND_LOOP_DURATION_SEC - timeSec));
}

function getEndingGain(timeSec: number): number {
  const fadeOut = 1 - getSmoothStep(timeSec, FADE_OUT_START_SEC, SOUND_ENDING_DURATION_SEC);
  return getSeamGain(timeSec) * fadeOut;
}

function applyEnvelope(samples: Float32Array, getGain: Envelope): Float32Array {
  return samples.map((sample, index) => sample * getGain(index / SAMPLE_RATE));
}

/** Writes the loop and the ending of `sound`, both with the gain that normalizes the loop. */
export function renderSound(sound: NightSound): void {
  const durationSec = SOUND_LOOP_DURATION_SEC + SOUND_ENDING_DURATION_SEC;
  const samples = GENERATORS[sound.id](durationSec, createRandom(SEED));
  const loopSampleCount = toSampleCount(SOUND_LOOP_DURATION_SEC);
  const loop = applyEnvelope(samples.subarray(0, loopSampleCount), getLoopGain);
  const ending = applyEnvelope(samples.subarray(loopSampleCount), getEndingGain);

  const gainDb = calculateGainDb(loop, TARGET_LOUDNESS_LUFS);
  encodeAudio(loop, gainDb, getAudioPath(sound.loopAsset));
  encodeAudio(ending, gainDb, getAudioPath(sound.endingAsset));
}
