import { SAMPLE_RATE, toAmplitude, toSampleCount } from '../../audio/pcm';
import { assembleTimeline } from './timeline';

const AMPLITUDE = 0.5;

const plan = {
  speed: 1,
  leadInSec: 1,
  sentencePauseSec: 0.5,
  fadeOutSec: 0,
  segments: [
    { sentences: ['One.', 'Two.'], pauseSec: 2 },
    { sentences: ['Three.'], pauseSec: 1 },
  ],
};

const createOneSecondClip = () => new Float32Array(SAMPLE_RATE).fill(AMPLITUDE);

describe('assembleTimeline', () => {
  it('starts each segment after the preceding lead-in, sentences and pauses', () => {
    expect(assembleTimeline(plan, createOneSecondClip).segmentStartsSec).toEqual([0, 5.5]);
  });

  it('ends after the pause of the last segment', () => {
    expect(assembleTimeline(plan, createOneSecondClip).samples.length).toBe(toSampleCount(7.5));
  });

  it('trims the silence around each sentence to 50 ms', () => {
    const createPaddedClip = () =>
      new Float32Array(toSampleCount(3)).fill(AMPLITUDE, toSampleCount(1), toSampleCount(2));
    expect(assembleTimeline(plan, createPaddedClip).segmentStartsSec).toEqual([0, 5.7]);
  });

  it('has no discontinuity at clip boundaries', () => {
    const { samples } = assembleTimeline(plan, createOneSecondClip);
    const maxStep = samples
      .subarray(1)
      .reduce((max, sample, index) => Math.max(max, Math.abs(sample - samples[index])), 0);
    expect(maxStep).toBeLessThan(0.001);
  });

  it('attenuates the end of the last sentence by 7 dB when fadeOutSec is set', () => {
    const { samples } = assembleTimeline({ ...plan, fadeOutSec: 5 }, createOneSecondClip);
    expect(samples[toSampleCount(6.45)]).toBeCloseTo(AMPLITUDE * toAmplitude(-7));
  });

  it('throws when a sentence is silent', () => {
    expect(() => assembleTimeline(plan, () => new Float32Array(100))).toThrow('no speech');
  });
});
