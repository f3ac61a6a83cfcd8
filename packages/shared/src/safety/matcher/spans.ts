import { SENTENCE_END, type Token } from './tokenize';

/** The tokens from `start` (inclusive) to `end` (exclusive). */
export interface Span {
  start: number;
  end: number;
}

/** How far the conditions of a rule reach, in tokens: one or two sentences on either side. */
const CONTEXT_RADIUS = 20;
const MAX_QUOTATION_LENGTH = 40;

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

/** Returns the quotation that opens at `start`, unless it is left unclosed. */
export function findQuotationFrom(start: number, tokens: readonly Token[]): Span[] {
  const length = tokens
    .slice(start + 1, start + MAX_QUOTATION_LENGTH)
    .findIndex((token) => token.followsQuote);
  return length < 0 || !tokens[start]?.opensQuotation ? [] : [{ start, end: start + 1 + length }];
}

/** Returns the quotation that closes at `end`, unless a full stop parts it from what follows. */
export function findQuotationUntil(end: number, tokens: readonly Token[]): Span[] {
  const limit = Math.max(0, end - MAX_QUOTATION_LENGTH);
  const start = limit + tokens.slice(limit, end).findLastIndex((token) => token.followsQuote);
  const isAttached = tokens[end - 1]?.word !== SENTENCE_END && !tokens[end]?.opensQuotation;
  return isAttached && tokens[start]?.opensQuotation ? [{ start, end }] : [];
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
