import type { BodyRegion, ScriptSegment } from '../content';
import type { RecordingTiming } from '../recordings';

/** A player can report a position slightly before the target of a seek. */
const CUE_LOOKAHEAD_SEC = 0.2;
/** The approximate silence between two sentences of a segment. */
const SENTENCE_PAUSE_SEC = 1.6;
const SENTENCE_BOUNDARY = /(?<=[.?!]"?)\s+(?="?[A-Z])/;

interface Cue {
  startSec: number;
}

interface CaptionCue extends Cue {
  text: string;
}

interface RegionCue extends Cue {
  /** Null during the introduction and the closing. */
  region: BodyRegion | null;
  endSec: number;
}

/** Halves text at a word boundary, preferring a comma, until every part fits maxLength. */
function splitToFit(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) return [text];
  const getCost = (index: number) =>
    Math.abs(index - text.length / 2) - (text[index - 1] === ',' ? text.length / 4 : 0);
  const [splitIndex] = Array.from(text.matchAll(/ /g), ({ index }) => index).sort(
    (first, second) => getCost(first) - getCost(second)
  );
  if (splitIndex === undefined) return [text];
  return [text.slice(0, splitIndex), text.slice(splitIndex + 1)].flatMap((part) =>
    splitToFit(part, maxLength)
  );
}

/**
 * Returns one cue per sentence, or several for a sentence longer than maxLength. Only segments are
 * timed, so a segment's speech time is divided in proportion to the length of its text.
 */
export function createCaptionCues(
  segments: readonly ScriptSegment[],
  { segmentStartsSec, durationSec }: RecordingTiming,
  maxLength = Infinity
): CaptionCue[] {
  return segments.flatMap((segment, segmentIndex) => {
    const startSec = segmentStartsSec[segmentIndex] ?? durationSec;
    const endSec = segmentStartsSec[segmentIndex + 1] ?? durationSec;
    const sentences = segment.text.split(SENTENCE_BOUNDARY);
    const silenceSec = segment.pauseSec + (sentences.length - 1) * SENTENCE_PAUSE_SEC;
    const secPerCharacter = Math.max(0, endSec - startSec - silenceSec) / sentences.join('').length;

    return sentences.flatMap((sentence, sentenceIndex) => {
      const precedingSpeechSec =
        sentences.slice(0, sentenceIndex).join('').length * secPerCharacter;
      // A cue starts halfway through the preceding pause, which absorbs the estimate's error.
      const precedingSilenceSec = Math.max(0, sentenceIndex - 0.5) * SENTENCE_PAUSE_SEC;
      const sentenceStartSec = startSec + precedingSpeechSec + precedingSilenceSec;
      return splitToFit(sentence, maxLength).map((text, partIndex, parts) => ({
        text,
        startSec: sentenceStartSec + parts.slice(0, partIndex).join(' ').length * secPerCharacter,
      }));
    });
  });
}

/** Returns one cue per run of consecutive segments with the same region. */
export function createRegionCues(
  segments: readonly ScriptSegment[],
  { segmentStartsSec, durationSec }: RecordingTiming
): RegionCue[] {
  return segments
    .map(({ region = null }, index) => ({
      region,
      startSec: segmentStartsSec[index] ?? durationSec,
    }))
    .filter((cue, index, cues) => cue.region !== cues[index - 1]?.region)
    .map((cue, index, cues) => ({ ...cue, endSec: cues[index + 1]?.startSec ?? durationSec }));
}

/** `cues` must be in ascending order of startSec. */
export function findActiveCue<CueType extends Cue>(
  cues: readonly CueType[],
  positionSec: number
): CueType {
  const activeCue = cues.findLast((cue) => cue.startSec <= positionSec + CUE_LOOKAHEAD_SEC);
  if (!activeCue) throw new Error(`No cue starts at or before positionSec ${positionSec}.`);
  return activeCue;
}
