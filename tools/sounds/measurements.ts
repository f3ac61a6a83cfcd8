import { toSampleCount } from '../audio/pcm';

const SILENCE_DBFS = -120;
// Excludes the ramps at the seam, which would add range to a sound that has none.
const RANGE_MARGIN_SEC = 15;

function toDbfs(amplitude: number): number {
  return Math.max(SILENCE_DBFS, Math.round(20 * Math.log10(amplitude)));
}

export function measureRmsDbfs(samples: Float32Array): number {
  return toDbfs(Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length));
}

/** Returns the largest difference between adjacent samples. A click is a large one. */
export function measureMaxStepDbfs(samples: Float32Array): number {
  return toDbfs(
    samples.reduce(
      (maxStep, sample, index) =>
        Math.max(maxStep, Math.abs(sample - (samples[index - 1] ?? sample))),
      0
    )
  );
}

/** Returns the difference between the 95th and 5th percentiles of the level of each second. */
export function measureLevelRangeDb(samples: Float32Array): number {
  const windowSize = toSampleCount(1);
  const margin = toSampleCount(RANGE_MARGIN_SEC);
  const levels: number[] = [];
  for (let start = margin; start < samples.length - margin; start += windowSize) {
    levels.push(measureRmsDbfs(samples.subarray(start, start + windowSize)));
  }
  levels.sort((first, second) => first - second);
  const getPercentile = (fraction: number) => levels[Math.floor(levels.length * fraction)] ?? 0;
  return getPercentile(0.95) - getPercentile(0.05);
}

/** Returns the last half second of `first`, followed by the first half second of `second`. */
export function extractSeam(first: Float32Array, second: Float32Array): Float32Array {
  const sampleCount = toSampleCount(0.5);
  return Float32Array.from([...first.subarray(-sampleCount), ...second.subarray(0, sampleCount)]);
}
