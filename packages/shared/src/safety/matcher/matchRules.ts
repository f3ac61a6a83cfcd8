import { EXCEPTION_RULES, RISK_RULES, WORD_CLASSES } from '../phrases/rules';
import { OWN_QUOTATIONS } from '../phrases/explicitStatements';
import { ORDINARY_CONTEXTS, STANCES, TOPICS } from '../phrases/hints';
import { createRuleMatcher, type RuleMatcher, type TextMatches } from './ruleMatcher';

// Compiled on first use, so that importing this module adds nothing to launch.
let ruleMatcher: RuleMatcher | undefined;

export function matchRules(text: string): TextMatches {
  ruleMatcher ??= createRuleMatcher(WORD_CLASSES, RISK_RULES, [
    ...EXCEPTION_RULES,
    ...OWN_QUOTATIONS,
    ...TOPICS,
    ...STANCES,
    ...ORDINARY_CONTEXTS,
  ]);
  return ruleMatcher(text);
}
