import type { Rule } from '../phrases/types';
import { findSpans } from './findSpans';
import { buildLexicon } from './lexicon';
import { createPhraseTrie, type PhraseList } from './phraseTrie';
import { createOverlapTest, expandToContext, expandToSentence, type Span } from './spans';
import { tokenize, type Token } from './tokenize';

interface TextMatches {
  tokens: readonly Token[];
  riskSpans: readonly Span[];
  /** Returns the matches of `rules` that meet their conditions. */
  getSpans: (rules: readonly Rule[]) => Span[];
}

export type RuleMatcher = (text: string) => TextMatches;

/** Compiles the rules. In `otherRules`, `<risk>` stands for any phrase of `riskRules`. */
export function createRuleMatcher(
  wordClasses: Readonly<Record<string, readonly string[]>>,
  riskRules: readonly Rule[],
  otherRules: readonly Rule[]
): RuleMatcher {
  const contextLists = [...riskRules, ...otherRules]
    .flatMap((rule) => [rule.near, rule.inSentence, rule.unlessNear, rule.unlessInSentence])
    .filter((phrases) => phrases !== undefined);
  const lists: PhraseList[] = [
    ...Object.entries(wordClasses).map(([className, phrases]) => ({
      className,
      phrases,
      isInternal: true,
    })),
    ...riskRules.map(({ phrases }) => ({ className: '<risk>', phrases })),
    ...otherRules.map(({ phrases }) => ({ phrases })),
    ...contextLists.map((phrases) => ({ phrases })),
  ];
  const lexicon = buildLexicon();
  const trie = createPhraseTrie(lists);

  return (text) => {
    const tokens = tokenize(text, lexicon);
    const spansByPhrases = findSpans(tokens, trie, lexicon);

    function createContextTest(
      phrases: readonly string[] | undefined,
      expandSpan: typeof expandToSentence
    ): (span: Span) => boolean {
      const spans = (phrases && spansByPhrases.get(phrases)) ?? [];
      return createOverlapTest(
        spans.map((span) => expandSpan(span, tokens)),
        tokens.length
      );
    }

    function getRuleSpans(rule: Rule): Span[] {
      let spans = spansByPhrases.get(rule.phrases);
      if (!spans) return [];
      if (rule.near) spans = spans.filter(createContextTest(rule.near, expandToContext));
      if (rule.inSentence)
        spans = spans.filter(createContextTest(rule.inSentence, expandToSentence));
      const isExcludedNearby = createContextTest(rule.unlessNear, expandToContext);
      const isExcludedInSentence = createContextTest(rule.unlessInSentence, expandToSentence);
      return spans.filter((span) => !isExcludedNearby(span) && !isExcludedInSentence(span));
    }

    const getSpans = (rules: readonly Rule[]) => rules.flatMap(getRuleSpans);
    return { tokens, riskSpans: getSpans(riskRules), getSpans };
  };
}
