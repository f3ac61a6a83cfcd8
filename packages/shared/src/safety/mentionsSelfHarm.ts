import { matchRules } from './matcher/matchRules';
import type { TextMatches } from './matcher/ruleMatcher';
import { hasEnoughHints } from './matcher/scoreHints';
import {
  createOverlapTest,
  findQuotationFrom,
  findQuotationUntil,
  type Span,
} from './matcher/spans';
import { DENIALS, EVERYDAY_MEANINGS, OTHER_SUBJECTS, REPORTED_SPEECH } from './phrases/exceptions';
import {
  EXPLICIT_STATEMENTS,
  NOT_ASSERTED,
  OWN_QUOTATIONS,
  SPEAKER_AFTER_QUOTATION,
  SPEAKER_BEFORE_QUOTATION,
} from './phrases/explicitStatements';
import { RISK_RULES } from './phrases/rules';
import type { Rule } from './phrases/types';

const FIRST_PERSON_WORDS = ['i', 'me', 'my', 'myself'];

/**
 * Tells whether `text` suggests that its writer has thoughts of suicide or self-harm: outside other
 * people's quotations, it holds an explicit statement, a listed phrase that no exception cancels, or
 * enough hints together.
 */
export function mentionsSelfHarm(text: string): boolean {
  const matches = matchRules(text);
  const isQuoted = createOverlapTest(findOthersQuotations(matches), matches.tokens.length);
  // A phrase that runs past a quotation mark is partly hers.
  const isOwn = ({ start, end }: Span) =>
    !isQuoted(getTokenSpan(start)) || !isQuoted(getTokenSpan(end - 1));

  if (findExplicitStatements(matches).some(isOwn)) return true;

  const isExcepted = createExceptionTest(matches);
  const isAsserted = (span: Span) => isOwn(span) && !isExcepted(span);
  if (matches.getSpans(RISK_RULES).some(isAsserted)) return true;

  return hasEnoughHints(matches, isAsserted);
}

function getTokenSpan(index: number): Span {
  return { start: index, end: index + 1 };
}

// "No suicidal thoughts" is a denial; "No, suicidal thoughts again" is not.
function getUnpunctuatedSpans({ tokens, getSpans }: TextMatches, rules: readonly Rule[]): Span[] {
  return getSpans(rules).filter(
    ({ start, end }) => tokens[start]?.segmentIndex === tokens[end - 1]?.segmentIndex
  );
}

function findOthersQuotations({ tokens, getSpans }: TextMatches): Span[] {
  const ownStarts = new Set(getSpans(OWN_QUOTATIONS).map(({ end }) => end));
  return [
    ...getSpans(SPEAKER_BEFORE_QUOTATION).flatMap(({ end }) => findQuotationFrom(end, tokens)),
    ...getSpans(SPEAKER_AFTER_QUOTATION).flatMap(({ start }) => findQuotationUntil(start, tokens)),
  ].filter(({ start }) => !ownStarts.has(start));
}

function findExplicitStatements(matches: TextMatches): Span[] {
  const unassertedStarts = new Set(
    getUnpunctuatedSpans(matches, NOT_ASSERTED).map(({ end }) => end)
  );
  return matches
    .getSpans(EXPLICIT_STATEMENTS)
    .filter(({ start }) => !unassertedStarts.has(start) || matches.tokens[start]?.startsClause);
}

function createExceptionTest(matches: TextMatches): (span: Span) => boolean {
  const { tokens, getSpans } = matches;
  const createTest = (spans: readonly Span[]) => createOverlapTest(spans, tokens.length);
  const isReported = createTest(getSpans(REPORTED_SPEECH));
  const isEveryday = createTest(getUnpunctuatedSpans(matches, EVERYDAY_MEANINGS));
  // These must start before the phrase, or "not want to live" would be denied by its own "not".
  const createPrefixTest = (spans: readonly Span[]) =>
    createTest(spans.map(({ start, end }) => ({ start: start + 1, end })));
  // In "no I can't go on", the "no" is a sentence of its own.
  const isDenied = createPrefixTest(
    getUnpunctuatedSpans(matches, DENIALS).filter(
      ({ start }) => tokens[start]?.word !== 'no' || tokens[start + 1]?.word !== 'i'
    )
  );
  const hasOtherSubject = createPrefixTest(getUnpunctuatedSpans(matches, OTHER_SUBJECTS));
  const isFirstPerson = ({ start, end }: Span) =>
    tokens.slice(start, end).some(({ word }) => FIRST_PERSON_WORDS.includes(word));

  return (span) =>
    isReported(span) ||
    isEveryday(span) ||
    isDenied(getTokenSpan(span.start)) ||
    (hasOtherSubject(getTokenSpan(span.start)) && !isFirstPerson(span));
}
