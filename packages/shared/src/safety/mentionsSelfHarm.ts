import { createRuleMatcher, type RuleMatcher } from './matcher/ruleMatcher';
import { createOverlapTest, type Span } from './matcher/spans';
import { UNCERTAIN_DENIALS } from './phrases/directStatements';
import { DENIALS, EVERYDAY_MEANINGS, OTHER_SUBJECTS, REPORTED_SPEECH } from './phrases/exceptions';
import { RISK_RULES } from './phrases/riskRules';
import { WORD_CLASSES } from './phrases/wordClasses';

const FIRST_PERSON_WORDS = ['i', 'me', 'my', 'myself'];

// Compiled on first use, so that importing this module adds nothing to launch.
let matchRules: RuleMatcher | undefined;

function compileRules(): RuleMatcher {
  return createRuleMatcher(
    WORD_CLASSES,
    RISK_RULES,
    [UNCERTAIN_DENIALS, DENIALS, EVERYDAY_MEANINGS, OTHER_SUBJECTS, REPORTED_SPEECH].flat()
  );
}

/**
 * Tells whether `text` suggests that its writer has thoughts of suicide or self-harm: it holds a
 * listed phrase that no exception overlaps.
 */
export function mentionsSelfHarm(text: string): boolean {
  matchRules ??= compileRules();
  const { tokens, riskSpans, getSpans } = matchRules(text);
  if (getSpans(UNCERTAIN_DENIALS).length > 0) return true;

  // "No suicidal thoughts" is a denial; "No, suicidal thoughts again" is not.
  const isUnpunctuated = ({ start, end }: Span) =>
    tokens[start]?.segmentIndex === tokens[end - 1]?.segmentIndex;
  const isFirstPerson = ({ start, end }: Span) =>
    tokens.slice(start, end).some(({ word }) => FIRST_PERSON_WORDS.includes(word));

  const createExceptionTest = (spans: readonly Span[]) => createOverlapTest(spans, tokens.length);
  const isReported = createExceptionTest(getSpans(REPORTED_SPEECH));
  const isEveryday = createExceptionTest(getSpans(EVERYDAY_MEANINGS).filter(isUnpunctuated));
  const hasOtherSubject = createExceptionTest(getSpans(OTHER_SUBJECTS).filter(isUnpunctuated));
  // A denial must start before the phrase, or "not want to live" would be denied by its own "not".
  const isDenied = createExceptionTest(
    getSpans(DENIALS)
      .filter(isUnpunctuated)
      .map(({ start, end }) => ({ start: start + 1, end }))
  );

  return riskSpans.some(
    (span) =>
      !isReported(span) &&
      !isEveryday(span) &&
      !isDenied({ start: span.start, end: span.start + 1 }) &&
      (!hasOtherSubject(span) || isFirstPerson(span))
  );
}
