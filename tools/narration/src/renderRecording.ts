import { calculateGainDb, decodeAudio, encodeAudio, measureLoudness } from '../../audio/ffmpeg';
import { hashFile, hashJson } from '../../audio/hash';
import { SAMPLE_RATE } from '../../audio/pcm';
import type { ManifestEntry } from './manifest';
import type { RenderPlan } from './renderPlan';
import { readCachedSentence, synthesizeUncachedSentences } from './sentenceCache';
import { measureSpeechRatio } from './speechDetection';
import { assembleTimeline } from './timeline';
import { transcribeAudio } from './transcription';

const TARGET_LOUDNESS_LUFS = -18;

function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Renders `plan` to `outputPath` and measures the encoded file. */
export function renderRecording(plan: RenderPlan, outputPath: string): ManifestEntry {
  const sentences = plan.segments.flatMap((segment) => segment.sentences);
  synthesizeUncachedSentences(sentences, plan.speed);
  const timeline = assembleTimeline(plan, (sentence) => readCachedSentence(sentence, plan.speed));
  encodeAudio(
    timeline.samples,
    calculateGainDb(timeline.samples, TARGET_LOUDNESS_LUFS),
    outputPath
  );

  const decodedSamples = decodeAudio(outputPath);
  return {
    planHash: hashJson(plan),
    fileHash: hashFile(outputPath),
    durationSec: roundTo(timeline.samples.length / SAMPLE_RATE, 1),
    segmentStartsSec: timeline.segmentStartsSec.map((startSec) => roundTo(startSec, 1)),
    ...measureLoudness(decodedSamples),
    speechRatio: roundTo(measureSpeechRatio(decodedSamples), 3),
    transcript: transcribeAudio(decodedSamples),
  };
}
