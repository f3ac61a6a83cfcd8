import { toSampleCount } from '../../audio/pcm';
import { measureSpeechRatio } from './speechDetection';

function createTwoSecondSignal({ gapSec }) {
  return new Float32Array(toSampleCount(2))
    .fill(0.5)
    .fill(0, toSampleCount(0.5), toSampleCount(0.5 + gapSec));
}

describe('measureSpeechRatio', () => {
  it('excludes a pause', () => {
    expect(measureSpeechRatio(createTwoSecondSignal({ gapSec: 0.5 }))).toBe(0.75);
  });

  it('includes a gap shorter than 250 ms', () => {
    expect(measureSpeechRatio(createTwoSecondSignal({ gapSec: 0.1 }))).toBe(1);
  });
});
