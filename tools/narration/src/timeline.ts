import { SAMPLE_RATE, applyGainRamp, toAmplitude, toSampleCount } from '../../audio/pcm';
import type { RenderPlan } from './renderPlan';
import { findSpeechRanges } from './speechDetection';

interface Timeline {
  samples: Float32Array;
  segmentStartsSec: number[];
}

const EDGE_SAMPLE_COUNT = toSampleCount(0.05);
const FADE_OUT_GAIN = toAmplitude(-7);

/** Trims the silence around a sentence to a short margin, faded to zero to prevent clicks. */
function trimSilence(samples: Float32Array): Float32Array {
  const [speech] = findSpeechRanges(samples, Infinity);
  if (!speech) throw new Error('Synthesized sentence contains no speech');
  const clip = samples.slice(
    Math.max(0, speech.start - EDGE_SAMPLE_COUNT),
    speech.end + EDGE_SAMPLE_COUNT
  );
  applyGainRamp(clip.subarray(0, EDGE_SAMPLE_COUNT), 0, 1);
  applyGainRamp(clip.subarray(-EDGE_SAMPLE_COUNT), 1, 0);
  return clip;
}

export function assembleTimeline(
  plan: RenderPlan,
  getSentenceSamples: (sentence: string) => Float32Array
): Timeline {
  const clips: { offset: number; samples: Float32Array }[] = [];
  const segmentStartsSec: number[] = [];
  let offset = toSampleCount(plan.leadInSec);
  let speechEnd = 0;

  plan.segments.forEach(({ sentences, pauseSec }, segmentIndex) => {
    // The lead-in belongs to the first segment, so every playback position has a segment.
    segmentStartsSec.push(segmentIndex === 0 ? 0 : offset / SAMPLE_RATE);
    for (const sentence of sentences) {
      const samples = trimSilence(getSentenceSamples(sentence));
      clips.push({ offset, samples });
      speechEnd = offset + samples.length;
      offset = speechEnd + toSampleCount(plan.sentencePauseSec);
    }
    offset = speechEnd + toSampleCount(pauseSec);
  });

  const samples = new Float32Array(offset);
  for (const clip of clips) samples.set(clip.samples, clip.offset);
  const fadeOutStart = Math.max(0, speechEnd - toSampleCount(plan.fadeOutSec));
  applyGainRamp(samples.subarray(fadeOutStart, speechEnd), 1, FADE_OUT_GAIN);
  return { samples, segmentStartsSec };
}
