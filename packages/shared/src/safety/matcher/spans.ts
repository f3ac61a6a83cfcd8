import { SENTENCE_END, type Token } from './tokenize';

/** The tokens from `start` (inclusive) to `end` (exclusive). */
export interface Span {
  start: number;
  end: number;
}

/** How far the conditions of a rule reach, in tokens: about one sentence on either side. */
const CONTEXT_RADIUS = 16;

export function expandToContext({ start, end }: Span): Span {
  return { start: Math.max(0, start - CONTEXT_RADIUS), end: end + CONTEXT_RADIUS };
}

/** Expands `span` to its sentence, up to `CONTEXT_RADIUS`, since dictation has no full stops. */
export function expandToSentence(span: Span, tokens: readonly Token[]): Span {
  const limit = expandToContext(span);
  let { start, end } = span;
  while (start > limit.start && tokens[start - 1]?.word !== SENTENCE_END) start -= 1;
  while (end < limit.end && tokens[end]?.word !== SENTENCE_END) end += 1;
  return { start, end };
}

/** Returns a predicate that tells whether a span shares a token with any of `spans`. */
export function createOverlapTest(
  spans: readonly Span[],
  tokenCount: number
): (span: Span) => boolean {
  if (spans.length === 0) return () => false;
  const coverage = new Uint8Array(tokenCount);
  for (const { start, end } of spans) coverage.fill(1, start, end);
  return ({ start, end }) => {
    for (let index = start; index < end; index += 1) {
      if (coverage[index]) return true;
    }
    return false;
  };
}
