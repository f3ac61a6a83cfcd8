import { ORDINARY_CONTEXTS, STANCES, TOPICS } from '../phrases/hints';
import type { Sign } from '../phrases/types';
import type { TextMatches } from './ruleMatcher';
import type { Span } from './spans';

/** Hints add up within this many tokens: two or three sentences. */
const PASSAGE_LENGTH = 30;
/** An ordinary context explains a passage from this many tokens away. */
const EXPLANATION_RADIUS = 30;

const MIN_THRESHOLD = 5;
const MAX_THRESHOLD = 13;
const SHORT_TEXT_LENGTH = 40;
const TOKENS_PER_EXTRA_POINT = 12;

interface SignMatch extends Span {
  sign: Sign;
}

function findSigns({ getSpans }: TextMatches, signs: readonly Sign[]): SignMatch[] {
  return signs.flatMap((sign) => getSpans([sign]).map(({ start, end }) => ({ start, end, sign })));
}

/** Returns a function that lists the signs which start from `start` up to `end`. */
function createSignLookup(matches: readonly SignMatch[]): (start: number, end: number) => Sign[] {
  const signsByIndex: Sign[][] = [];
  for (const { start, sign } of matches) (signsByIndex[start] ??= []).push(sign);
  return (start, end) => signsByIndex.slice(Math.max(0, start), end).flat();
}

/** Keeps the first and longest of overlapping matches, so that no word counts twice. */
function dropOverlaps(matches: SignMatch[]): SignMatch[] {
  let coveredEnd = 0;
  return matches
    .sort((a, b) => a.start - b.start || b.end - a.end || b.sign.weight - a.sign.weight)
    .filter(({ start, end }) => {
      // Neighbors may share a linking word, as in "ready to" and "to go".
      if (start + 1 < coveredEnd || end <= coveredEnd) return false;
      coveredEnd = end;
      return true;
    });
}

/** Returns the different signs of each passage that starts with a hint and holds a stance. */
function findPassageSigns(matches: TextMatches, isAsserted: (span: Span) => boolean): Sign[][] {
  const found = dropOverlaps([
    ...findSigns(matches, [...TOPICS, ...STANCES]).filter(isAsserted),
    ...findSigns(matches, ORDINARY_CONTEXTS),
  ]);
  const hints = found.filter(({ sign }) => sign.weight > 0);
  const getHints = createSignLookup(hints);
  const getContexts = createSignLookup(found.filter(({ sign }) => sign.weight < 0));
  return hints
    .map(({ start }) => {
      const end = start + PASSAGE_LENGTH;
      const contexts = getContexts(start - EXPLANATION_RADIUS, end + EXPLANATION_RADIUS);
      return [...new Set([...getHints(start, end), ...contexts])];
    })
    .filter((signs) => signs.some((sign) => STANCES.includes(sign)));
}

/** The longer the text, the likelier it is that unrelated hints stand together. */
function getThreshold(tokenCount: number): number {
  const extraPoints = Math.ceil(
    Math.max(0, tokenCount - SHORT_TEXT_LENGTH) / TOKENS_PER_EXTRA_POINT
  );
  return Math.min(MIN_THRESHOLD + extraPoints, MAX_THRESHOLD);
}

/** Tells whether the weights in some passage reach the threshold. Only asserted hints count. */
export function hasEnoughHints(matches: TextMatches, isAsserted: (span: Span) => boolean): boolean {
  const threshold = getThreshold(matches.tokens.length);
  return findPassageSigns(matches, isAsserted).some(
    (signs) => signs.reduce((total, { weight }) => total + weight, 0) >= threshold
  );
}
