import type { Rule, WordClasses } from '../phrases/types';
import { findSpans } from './findSpans';
import { buildLexicon } from './lexicon';
import { createPhraseTrie } from './phraseTrie';
import { createOverlapTest, expandToContext, expandToSentence, type Span } from './spans';
import { tokenize, type Token } from './tokenize';

export interface TextMatches {
  tokens: readonly Token[];
  /** Returns the matches of `rules` that meet their conditions. */
  getSpans: (rules: readonly Rule[]) => Span[];
}

export type RuleMatcher = (text: string) => TextMatches;

/** Compiles the rules. In `otherRules`, `<risk>` stands for any phrase of `riskRules`. */
export function createRuleMatcher(
  wordClasses: WordClasses,
  riskRules: readonly Rule[],
  otherRules: readonly Rule[]
): RuleMatcher {
  const riskPatterns = new Set(riskRules.flatMap((rule) => rule.phrases));
  const rulePatterns = new Set(
    [...riskRules, ...otherRules]
      .flatMap((rule) => [rule.phrases, rule.near, rule.unlessNear, rule.unlessInSentence])
      .flatMap((patterns) => patterns ?? [])
  );
  const lexicon = buildLexicon();
  const trie = createPhraseTrie([
    ...Object.entries(wordClasses).flatMap(([className, patterns]) =>
      patterns.map((pattern) => ({ pattern, className, isInternal: true }))
    ),
    ...[...rulePatterns].map((pattern) =>
      riskPatterns.has(pattern) ? { pattern, className: '<risk>' } : { pattern }
    ),
  ]);

  return (text) => {
    const tokens = tokenize(text, lexicon);
    const spansByPattern = findSpans(tokens, trie, lexicon);
    const getPatternSpans = (pattern: string) => spansByPattern.get(pattern) ?? [];

    function createContextTest(
      patterns: readonly string[] = [],
      expandSpan: typeof expandToSentence = expandToContext
    ): (span: Span) => boolean {
      const contexts = patterns.flatMap(getPatternSpans).map((span) => expandSpan(span, tokens));
      return createOverlapTest(contexts, tokens.length);
    }

    function getRuleSpans(rule: Rule): Span[] {
      const { phrases, near } = rule;
      if (!phrases.some((pattern) => spansByPattern.has(pattern))) return [];
      let spans = phrases.flatMap(getPatternSpans);
      if (near) spans = spans.filter(createContextTest(near));
      if (spans.length === 0) return spans;
      const isExcludedNearby = createContextTest(rule.unlessNear);
      const isExcludedInSentence = createContextTest(rule.unlessInSentence, expandToSentence);
      return spans.filter((span) => !isExcludedNearby(span) && !isExcludedInSentence(span));
    }

    return { tokens, getSpans: (rules) => rules.flatMap(getRuleSpans) };
  };
}
