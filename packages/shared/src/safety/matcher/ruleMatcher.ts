import type { Rule } from '../phrases/types';
import { findSpans, type Span } from './findSpans';
import { buildLexicon } from './lexicon';
import { createPhraseTrie, type PhraseList } from './phraseTrie';
import { tokenize, type Token } from './tokenize';

interface TextMatches {
  tokens: readonly Token[];
  riskSpans: readonly Span[];
  /** Returns the matches of `rules` that meet their `near` and `unlessNear` conditions. */
  getSpans: (rules: readonly Rule[]) => Span[];
}

export type RuleMatcher = (text: string) => TextMatches;

/** How far `near` and `unlessNear` reach, in tokens: about one sentence on either side. */
const CONTEXT_RADIUS = 16;

/** Returns a predicate that tells whether a span comes within `radius` tokens of any of `spans`. */
export function createOverlapTest(
  spans: readonly Span[],
  tokenCount: number,
  radius = 0
): (span: Span) => boolean {
  const coverage = new Uint8Array(tokenCount);
  for (const { start, end } of spans) coverage.fill(1, Math.max(0, start - radius), end + radius);
  return ({ start, end }) => {
    for (let index = start; index < end; index += 1) {
      if (coverage[index]) return true;
    }
    return false;
  };
}

/** Compiles the rules. In `otherRules`, `<risk>` stands for any phrase of `riskRules`. */
export function createRuleMatcher(
  wordClasses: Readonly<Record<string, readonly string[]>>,
  riskRules: readonly Rule[],
  otherRules: readonly Rule[]
): RuleMatcher {
  const labels = new Map([...riskRules, ...otherRules].map((rule, index) => [rule, `#${index}`]));
  const lists: PhraseList[] = Object.entries(wordClasses);
  for (const [rule, label] of labels) {
    lists.push([label, rule.phrases]);
    if (rule.near) lists.push([`${label}:near`, rule.near]);
    if (rule.unlessNear) lists.push([`${label}:unlessNear`, rule.unlessNear]);
  }
  lists.push(['<risk>', riskRules.flatMap((rule) => rule.phrases)]);
  const lexicon = buildLexicon();
  const trie = createPhraseTrie(lists);

  return (text) => {
    const tokens = tokenize(text, lexicon);
    const spansByLabel = findSpans(tokens, trie, lexicon);

    function createProximityTest(label: string): (span: Span) => boolean {
      return createOverlapTest(spansByLabel.get(label) ?? [], tokens.length, CONTEXT_RADIUS);
    }

    function getRuleSpans(rule: Rule): Span[] {
      const label = labels.get(rule);
      if (!label) throw new Error(`Rule "${rule.meaning}" was not compiled`);
      const spans = spansByLabel.get(label);
      if (!spans) return [];
      const isSupported = createProximityTest(`${label}:near`);
      const isExcluded = createProximityTest(`${label}:unlessNear`);
      return spans.filter((span) => (!rule.near || isSupported(span)) && !isExcluded(span));
    }

    return {
      tokens,
      riskSpans: riskRules.flatMap(getRuleSpans),
      getSpans: (rules) => rules.flatMap(getRuleSpans),
    };
  };
}
