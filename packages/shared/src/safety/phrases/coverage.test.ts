import { examples, exceptionPairs } from '../../../test/safety/fixtures';
import { createRuleMatcher } from '../matcher/ruleMatcher';
import { mentionsSelfHarm } from '../mentionsSelfHarm';
import { OWN_QUOTATIONS } from './explicitStatements';
import { ORDINARY_CONTEXTS, STANCES, TOPICS } from './hints';
import { EXCEPTION_RULES, RISK_RULES, WORD_CLASSES } from './rules';

const riskyLines = [
  ...examples.filter(({ flag }) => flag).map(({ text }) => text),
  ...exceptionPairs.map(({ stillNoticed }) => stillNoticed),
];

/** Splits each rule into one rule per pattern, which keeps the conditions of the whole. */
function splitRules(rules) {
  return rules.flatMap((rule) => [
    ...rule.phrases.map((pattern) => ({ ...rule, pattern, phrases: [pattern] })),
    ...(rule.near ?? []).map((pattern) => ({ ...rule, pattern, near: [pattern] })),
  ]);
}

function findUnmatchedPatterns(rules, lines) {
  const patternRules = splitRules(rules);
  const matchRules = createRuleMatcher(WORD_CLASSES, RISK_RULES, patternRules);

  return lines
    .map(matchRules)
    .reduce(
      (unmatched, { getSpans }) => unmatched.filter((rule) => getSpans([rule]).length === 0),
      patternRules
    )
    .map(({ pattern }) => pattern);
}

test('every risk pattern matches a risky example', () => {
  const rules = [...RISK_RULES, ...OWN_QUOTATIONS, ...TOPICS, ...STANCES];

  expect(findUnmatchedPatterns(rules, riskyLines)).toEqual([]);
});

test('every pattern of a word class matches an example', () => {
  const phrases = Object.values(WORD_CLASSES).flat();
  const lines = [...examples.map(({ text }) => text), ...exceptionPairs.flatMap(Object.values)];

  expect(findUnmatchedPatterns([{ phrases }], lines)).toEqual([]);
});

test('every condition that can rule out a phrase or a hint occurs in a line that is still noticed', () => {
  const phrases = RISK_RULES.flatMap((rule) => [
    ...(rule.unlessNear ?? []),
    ...(rule.unlessInSentence ?? []),
  ]);

  expect(findUnmatchedPatterns([{ phrases }, ...ORDINARY_CONTEXTS], riskyLines)).toEqual([]);
});

test('every exception has a pair of an innocent line and a line that is still noticed', () => {
  const innocentLines = exceptionPairs.map(({ innocent }) => innocent);

  expect(findUnmatchedPatterns(EXCEPTION_RULES, innocentLines)).toEqual([]);
});

test.each(exceptionPairs)(
  'passes over $innocent but notices $stillNoticed',
  ({ innocent, stillNoticed }) => {
    expect([innocent, stillNoticed].map(mentionsSelfHarm)).toEqual([false, true]);
  }
);
