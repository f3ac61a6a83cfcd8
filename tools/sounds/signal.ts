import { SAMPLE_RATE, toSampleCount } from '../audio/pcm';
import type { Random } from './random';

/** A value as a function of time in seconds. */
export type Envelope = (timeSec: number) => number;

export type SoundGenerator = (durationSec: number, random: Random) => Float32Array;

/** Calls `getSample` once per sample, in time order. */
export function renderSamples(durationSec: number, getSample: Envelope): Float32Array {
  return Float32Array.from({ length: toSampleCount(durationSec) }, (_, index) =>
    getSample(index / SAMPLE_RATE)
  );
}

/** A raised-cosine step: 0 at or before `start`, and 1 at or after `end`. */
export function getSmoothStep(value: number, start: number, end: number): number {
  const progress = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return (1 - Math.cos(Math.PI * progress)) / 2;
}

/** Interpolates between random values in [0, 1) that are `intervalSec` apart. */
export function createRandomEnvelope(
  durationSec: number,
  intervalSec: number,
  random: Random
): Envelope {
  const points = Array.from({ length: durationSec / intervalSec + 2 }, () => random(0, 1));
  return (timeSec) => {
    const position = timeSec / intervalSec;
    const index = Math.floor(position);
    const start = points[index] ?? 0;
    const end = points[index + 1] ?? 0;
    return start + (end - start) * getSmoothStep(position, index, index + 1);
  };
}

/** White noise through a two-pole state-variable filter whose frequency can change every sample. */
export function createFilteredNoise(
  type: 'lowPass' | 'bandPass',
  qualityFactor: number,
  random: Random
): (frequencyHz: number) => number {
  let bandState = 0;
  let lowState = 0;
  return (frequencyHz) => {
    const gain = Math.tan((Math.PI * frequencyHz) / SAMPLE_RATE);
    const band =
      (bandState + gain * (random(-1, 1) - lowState)) / (1 + gain * (gain + 1 / qualityFactor));
    const low = lowState + gain * band;
    bandState = 2 * band - bandState;
    lowState = 2 * low - lowState;
    return type === 'lowPass' ? low : band / qualityFactor;
  };
}

/** An exponentially decaying sine: one drop, bubble or pebble. */
interface Grain {
  amplitude: number;
  frequencyHz: number;
  decaySec: number;
  /** Fractional rise in frequency per decaySec. */
  pitchRise?: number;
}

const GRAIN_ATTACK_SEC = 0.0006;
const GRAIN_DECAY_COUNT = 7;

function addGrain(samples: Float32Array, startSec: number, grain: Grain): void {
  const { amplitude, frequencyHz, decaySec, pitchRise = 0 } = grain;
  const target = samples.subarray(
    toSampleCount(startSec),
    toSampleCount(startSec + decaySec * GRAIN_DECAY_COUNT)
  );
  target.forEach((sample, index) => {
    const timeSec = index / SAMPLE_RATE;
    const cycleCount = frequencyHz * timeSec * (1 + (pitchRise * timeSec) / decaySec / 2);
    const level = Math.min(1, timeSec / GRAIN_ATTACK_SEC) * Math.exp(-timeSec / decaySec);
    target[index] = sample + amplitude * level * Math.sin(2 * Math.PI * cycleCount);
  });
}

/** Adds grains at random times, at a mean rate of `maxRateHz` times `getDensity`. */
export function addGrains(
  samples: Float32Array,
  random: Random,
  options: { maxRateHz: number; getDensity: Envelope; createGrain: () => Grain }
): void {
  const durationSec = samples.length / SAMPLE_RATE;
  for (let count = 0; count < durationSec * options.maxRateHz; count++) {
    const startSec = random(0, durationSec);
    if (random(0, 1) < options.getDensity(startSec)) {
      addGrain(samples, startSec, options.createGrain());
    }
  }
}
