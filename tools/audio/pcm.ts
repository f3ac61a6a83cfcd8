/** The synthesizer's output rate, used throughout the pipeline. */
export const SAMPLE_RATE = 24_000;

export function toSampleCount(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE);
}

export function toAmplitude(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function parsePcm(bytes: Buffer): Float32Array {
  // Copy first: a pooled Buffer is not necessarily 4-byte aligned.
  return new Float32Array(new Uint8Array(bytes).buffer);
}

/** Multiplies `samples` in place by a linear ramp from `startGain` to `endGain`. */
export function applyGainRamp(samples: Float32Array, startGain: number, endGain: number): void {
  const gainStep = (endGain - startGain) / (samples.length - 1);
  samples.forEach((sample, index) => {
    samples[index] = sample * (startGain + gainStep * index);
  });
}
