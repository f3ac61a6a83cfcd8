import { SAMPLE_RATE } from '../../audio/pcm';
import { runPython } from './python';
import { findSpeechRanges } from './speechDetection';

// Longer than a pause at a comma and shorter than a pause between sentences.
const UTTERANCE_GAP_SEC = 0.9;

/** Transcribes `samples` one utterance at a time. The recognizer never receives the script. */
export function transcribeAudio(samples: Float32Array): string {
  const ranges = findSpeechRanges(samples, UTTERANCE_GAP_SEC);
  const output = runPython('transcribe.py', [String(SAMPLE_RATE), JSON.stringify(ranges)], samples);
  return (JSON.parse(output) as string[]).join(' ');
}
