import { toAmplitude, toSampleCount } from '../../audio/pcm';

/** A half-open range of sample indices. */
interface SampleRange {
  start: number;
  end: number;
}

const SILENCE_THRESHOLD = toAmplitude(-50);

// Shorter gaps are stop consonants and word boundaries.
const MIN_PAUSE_SEC = 0.25;

/** Finds the non-silent ranges of `samples`, merging those less than `minGapSec` apart. */
export function findSpeechRanges(samples: Float32Array, minGapSec: number): SampleRange[] {
  const minGapSampleCount = toSampleCount(minGapSec);
  const ranges: SampleRange[] = [];
  samples.forEach((sample, index) => {
    if (Math.abs(sample) < SILENCE_THRESHOLD) return;
    const lastRange = ranges.at(-1);
    if (lastRange && index - lastRange.end < minGapSampleCount) {
      lastRange.end = index + 1;
    } else {
      ranges.push({ start: index, end: index + 1 });
    }
  });
  return ranges;
}

export function measureSpeechRatio(samples: Float32Array): number {
  const speechSampleCount = findSpeechRanges(samples, MIN_PAUSE_SEC).reduce(
    (total, { start, end }) => total + end - start,
    0
  );
  return speechSampleCount / samples.length;
}
